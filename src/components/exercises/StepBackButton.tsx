import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { showToast } from '@/components/ui/Toast';
import { getCurrentAmount } from '@/engines/training/amounts';
import { findStepBack, isUnlocked } from '@/engines/training/steps';
import { useRuntime } from '@/hooks/useRuntime';
import { useUser } from '@/hooks/useUser';
import { stepBack } from '@/stores/exercises/preferenceActions';
import type { Exercise } from '@/types/catalog';

import { WorkoutExerciseList } from './WorkoutExerciseList';

interface StepBackButtonProps {
  exercise: Exercise;
  /** A challenge day can hold an exercise that she has not unlocked. */
  isInWorkout: boolean;
  onSteppedBack?: () => void;
}

export function StepBackButton({
  exercise,
  isInWorkout,
  onSteppedBack,
}: StepBackButtonProps): ReactElement | null {
  const runtime = useRuntime();
  const user = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previousStep = findStepBack(exercise, user);
  if (!previousStep || !(isInWorkout || isUnlocked(exercise, user))) return null;
  const amount = getCurrentAmount(user.training, previousStep);

  const handleConfirm = (): void => {
    setIsSheetOpen(false);
    stepBack(runtime, exercise.id);
    showToast(`${exercise.name} waits for now`, "It returns when you're ready.");
    onSteppedBack?.();
  };

  return (
    <>
      <Button
        title="Too hard? Take a step back"
        icon="trending-down"
        variant="tonal"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title="Take a step back?"
          text={`${exercise.name} and the steps after it wait until this one has felt right for a few workouts.`}
          confirmTitle={`Switch to ${previousStep.name}`}
          cancelTitle={`Keep ${exercise.name}`}
          onConfirm={handleConfirm}
          onCancel={() => setIsSheetOpen(false)}
        >
          <WorkoutExerciseList exercises={[{ exerciseId: previousStep.id, amount, sets: 1 }]} />
        </ConfirmationSheet>
      )}
    </>
  );
}
