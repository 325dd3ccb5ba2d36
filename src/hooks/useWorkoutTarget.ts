import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { catalog } from '@/catalog/catalog';
import { DAY_NUMBERS } from '@/engines/challenges/enrollment';
import { READY_MADE_IDS, type ClassChoices } from '@/types/classes';
import type { WorkoutTarget } from '@/types/plan';

import { useRecords } from './useRecords';

/** The `classId` of the class that her stored choices describe. */
const CUSTOM_CLASS_ID = 'custom';

type TargetParameters = Partial<Record<'challengeId' | 'day' | 'classId', string>>;

export function getTargetParameters(target: WorkoutTarget): TargetParameters {
  switch (target.kind) {
    case 'plan':
      return {};
    case 'challenge':
      return { challengeId: target.challengeId, day: String(target.dayNumber) };
    case 'class':
      return {
        classId: target.selection.kind === 'custom' ? CUSTOM_CLASS_ID : target.selection.id,
      };
  }
}

function findClassTarget(classId: string, choices: ClassChoices): WorkoutTarget | undefined {
  if (classId === CUSTOM_CLASS_ID)
    return { kind: 'class', selection: { kind: 'custom', ...choices } };
  const id = READY_MADE_IDS.find((candidate) => candidate === classId);
  return id && { kind: 'class', selection: { kind: 'readyMade', id } };
}

/**
 * Returns the class or the challenge day that the route's parameters name, the plan when all are
 * absent, and undefined when one is invalid.
 */
export function useWorkoutTarget(): WorkoutTarget | undefined {
  const { challengeId, day, classId } = useLocalSearchParams<TargetParameters>();
  const classChoices = useRecords((records) => records.classChoices);
  return useMemo(() => {
    if (classId !== undefined) return findClassTarget(classId, classChoices);
    if (challengeId === undefined && day === undefined) return { kind: 'plan' };
    const challenge = catalog.findChallenge(challengeId ?? '');
    const dayNumber = DAY_NUMBERS.find((candidate) => String(candidate) === day);
    if (challenge === undefined || dayNumber === undefined) return undefined;
    return { kind: 'challenge', challengeId: challenge.id, dayNumber };
  }, [challengeId, day, classId, classChoices]);
}
