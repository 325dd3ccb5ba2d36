import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/engines/text/format';
import { hasReachedCompletion } from '@/engines/workout/workout';
import { usePlayerController, usePlayerState } from '@/hooks/usePlayer';
import type { Workout } from '@/types/workout';

function formatConsequence(workout: Workout): string {
  const finishedCount = workout.finishedExerciseIds.length;
  if (finishedCount === 0) return 'You can come back to it any time today.';
  const progress = `You've finished ${finishedCount} of ${formatCount(workout.exercises.length, 'exercise')}.`;
  return hasReachedCompletion(workout)
    ? `${progress} That's enough to count as a full workout.`
    : `${progress} We'll keep your place until the end of today.`;
}

export function LeaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const controller = usePlayerController();
  const finishedExerciseIds = usePlayerState((state) => state.finishedExerciseIds);
  const workout = { ...controller.workout, finishedExerciseIds };
  const isComplete = hasReachedCompletion(workout);

  function keepGoing(): void {
    onClose();
    controller.play();
  }

  function leave(): void {
    onClose();
    controller.leave();
  }

  return (
    <Sheet
      title={isComplete ? 'Finish here?' : 'Leave this workout?'}
      text={formatConsequence(workout)}
      onClose={onClose}
      actions={
        <>
          <Button title="Keep going" onPress={keepGoing} />
          <Button
            title={isComplete ? 'Finish workout' : 'Leave workout'}
            variant="link"
            onPress={leave}
          />
        </>
      }
    />
  );
}
