import { useMemo } from 'react';

import { openWorkoutOverview } from '@/components/exercises/exerciseNavigation';
import { getClassWorkout } from '@/engines/classes/classWorkout';
import { READY_MADE_CLASSES } from '@/engines/classes/readyMadeClasses';
import { isAllowed, type User } from '@/engines/training/user';
import { getCoverExerciseId } from '@/engines/workout/coverExercise';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { useUser } from '@/hooks/useUser';
import { formatMinutes } from '@/text/format';
import { READY_MADE_IDS, type ReadyMadeId } from '@/types/classes';

import { EFFORT_LABELS, READY_MADE_TEXTS } from './classText';

export interface ReadyMadeCard {
  title: string;
  description: string;
  /** "7 min · Gentle", at her amounts and without what she excludes. */
  facts: string;
  coverExerciseId: string;
  open: () => void;
}

function createCard(id: ReadyMadeId, user: User): ReadyMadeCard {
  const { catalog, pace, preferences } = user;
  const { effort, coverExerciseId, stillnessSeconds = 0 } = READY_MADE_CLASSES[id];
  const selection = { kind: 'readyMade', id } as const;
  const { exercises } = getClassWorkout(selection, user);
  const seconds = getWorkoutSeconds(exercises, catalog, pace) + stillnessSeconds;
  const isCoverAllowed = isAllowed(catalog.getExercise(coverExerciseId), preferences);
  return {
    ...READY_MADE_TEXTS[id],
    facts: `${formatMinutes(seconds)} · ${EFFORT_LABELS[effort]}`,
    coverExerciseId: isCoverAllowed ? coverExerciseId : getCoverExerciseId(exercises, catalog),
    open: () => openWorkoutOverview({ kind: 'class', selection }),
  };
}

export function useReadyMadeCards(): ReadyMadeCard[] {
  const user = useUser();
  return useMemo(() => READY_MADE_IDS.map((id) => createCard(id, user)), [user]);
}
