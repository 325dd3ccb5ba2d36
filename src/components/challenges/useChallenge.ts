import { useMemo, useState } from 'react';

import { catalog } from '@/catalog/catalog';
import { getCreditedDate, loadTicks } from '@/engines/challenges/enrollmentHistory';
import { getChallengeDraft } from '@/engines/workout/workoutDrafts';
import { usePlanRecords, useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';
import type { ChallengeEnrollment } from '@/types/challenge';
import type { WorkoutDraft } from '@/types/workout';

interface ShownEnrollment {
  /** Undefined when the challenge is not joined. */
  enrollment?: ChallengeEnrollment;
  /** Stops showing a finished enrollment, in favour of the active one. */
  showActive: () => void;
}

/**
 * Returns the finished enrollment `finishedId`, or else the challenge's active enrollment, which
 * stays shown after its last tick has completed it.
 */
export function useShownEnrollment(challengeId: string, finishedId?: string): ShownEnrollment {
  const [shownId, setShownId] = useState(finishedId);
  const { records } = useRuntime();
  const active = useRecords(({ activeEnrollments }) =>
    activeEnrollments.find((other) => other.challengeId === challengeId),
  );
  const finished = useRecords(({ enrollments }) =>
    enrollments.find(
      (other) =>
        other.id === shownId && other.challengeId === challengeId && other.status === 'completed',
    ),
  );
  // The ticks of a finished enrollment change only together with its status.
  const enrollment = finished ? loadTicks(records.getState(), finished) : active;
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
    () => getChallengeDraft(records, { id, challengeId }, dayNumber, today, catalog),
    [records, id, challengeId, dayNumber, today],
  );
}

/** Returns the date that ticking the day by hand would credit. */
export function useCreditedDate(enrollment: ChallengeEnrollment, dayNumber: number): CalendarDate {
  const today = useToday();
  return useRecords((records) => getCreditedDate(records, enrollment, dayNumber, today));
}
