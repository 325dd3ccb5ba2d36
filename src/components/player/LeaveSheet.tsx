import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { hasReachedCompletion } from '@/engines/workout/workout';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/text/format';
import type { CalendarDate } from '@/types/calendar';
import type { Workout } from '@/types/workout';

import { usePlayerController, usePlayerState } from './usePlayer';

function formatConsequence(workout: Workout, today: CalendarDate): string {
  const finishedCount = workout.finishedExerciseIds.length;
  const progress = `You've finished ${finishedCount} of ${formatCount(workout.exercises.length, 'exercise')}.`;
  if (hasReachedCompletion(workout)) return `${progress} That's enough to count as a full workout.`;
  if (workout.date < today) return `${progress} It's a new day, so you can't come back to it.`;
  return finishedCount === 0
    ? 'You can come back to it any time today.'
    : `${progress} We'll keep your place until the end of today.`;
}

export function LeaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const controller = usePlayerController();
  const today = useToday();
  const workout = usePlayerState((state) => state.workout);
  const isComplete = hasReachedCompletion(workout);

  function resumeWorkout(): void {
    onClose();
    controller.play();
  }

  function leaveWorkout(): void {
    onClose();
    controller.leave();
  }

  return (
    <Sheet
      title={isComplete ? 'Finish here?' : 'Leave this workout?'}
      text={formatConsequence(workout, today)}
      onClose={onClose}
      actions={
        <>
          <Button title="Keep going" onPress={resumeWorkout} />
          <Button
            title={isComplete ? 'Finish workout' : 'Leave workout'}
            variant="link"
            onPress={leaveWorkout}
          />
        </>
      }
    />
  );
}
