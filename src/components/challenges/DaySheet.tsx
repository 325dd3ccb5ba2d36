import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StartOverButton } from '@/components/workout/StartOverButton';
import { findTick } from '@/engines/challenges/enrollment';
import { useToday } from '@/hooks/useToday';
import { useResumableWorkout } from '@/hooks/useWorkoutDraft';
import { formatPastDate } from '@/text/formatDate';
import type { ChallengeEnrollment } from '@/types/challenge';

import { DayExercisesCard, StartDayButton } from './DayControls';
import { useCreditedDate } from './useChallenge';
import { useChallengeActions } from './useChallengeActions';

interface DaySheetProps {
  enrollment: ChallengeEnrollment;
  dayNumber: number;
  onClose: () => void;
}

/** The choices for an unlocked day: to play or tick it, or to undo its tick. */
export function DaySheet({ enrollment, dayNumber, onClose }: DaySheetProps): ReactElement {
  const today = useToday();
  const actions = useChallengeActions();
  const tick = findTick(enrollment, dayNumber);
  const creditedDate = useCreditedDate(enrollment, dayNumber);
  const date = tick?.date ?? creditedDate;
  const dateText = date === today ? 'today' : formatPastDate(date, today, 'weekdayDayMonth');
  const { id: enrollmentId, challengeId } = enrollment;
  const startedWorkout = useResumableWorkout({
    kind: 'challenge',
    enrollmentId,
    challengeId,
    dayNumber,
  });
  const dayProps = { enrollment, dayNumber, onNavigate: onClose };

  function toggleTick(): void {
    onClose();
    if (tick) actions.undoTick(enrollment.id, dayNumber);
    else actions.tickDay(enrollment.id, dayNumber);
  }

  return (
    <Sheet
      title={`Day ${dayNumber}`}
      text={tick ? `Ticked for ${dateText}.` : `Do the workout now, or tick it for ${dateText}.`}
      onClose={onClose}
      actions={
        <>
          {(!tick || startedWorkout) && <StartDayButton {...dayProps} />}
          {startedWorkout && <StartOverButton workout={startedWorkout} onNavigate={onClose} />}
          <Button
            title={tick ? 'Undo tick' : `Tick day ${dayNumber}`}
            variant="secondary"
            icon={tick ? 'arrow-undo-outline' : 'checkmark'}
            onPress={toggleTick}
          />
          <Button title="Close" variant="link" onPress={onClose} />
        </>
      }
    >
      {enrollment.status === 'active' && <DayExercisesCard {...dayProps} />}
    </Sheet>
  );
}
