import { useMemo, useState } from 'react';

import { findFinishedEnrollment } from '@/engines/challenges/finishedChallenges';
import { getChallengeDraft } from '@/stores/workout/workoutDrafts';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { WorkoutDraft } from '@/types/workout';

import { usePlanRecords, useRecords } from './useRecords';
import { useToday } from './useToday';

interface ShownEnrollment {
  /** Undefined when the challenge is not joined. */
  enrollment?: ChallengeEnrollment;
  /** Stops showing a finished enrollment, in favour of the active one. */
  showActive: () => void;
}

/**
 * Returns the finished enrollment `finishedId`, or else the challenge's active enrollment, which
 * stays shown after its last tick has moved it to the past enrollments.
 */
export function useShownEnrollment(challengeId: string, finishedId?: string): ShownEnrollment {
  const [shownId, setShownId] = useState(finishedId);
  const enrollment = useRecords(({ activeEnrollments, history }) => {
    const active = activeEnrollments.find((other) => other.challengeId === challengeId);
    if (shownId === undefined || shownId === active?.id) return active;
    const finished = findFinishedEnrollment(history, shownId);
    return finished?.challengeId === challengeId ? finished : active;
  });
  if (enrollment && enrollment.id !== shownId) setShownId(enrollment.id);
  return { enrollment, showActive: () => setShownId(undefined) };
}

/** Returns a challenge day as it would be played today. */
export function useChallengeDraft(
  { id, challengeId }: ChallengeEnrollment,
  dayNumber: number,
): WorkoutDraft {
  const records = usePlanRecords();
  const today = useToday();
  return useMemo(
    () => getChallengeDraft(records, { id, challengeId }, dayNumber, today),
    [records, id, challengeId, dayNumber, today],
  );
}
