import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { WorkoutFacts } from '@/components/workout/WorkoutFacts';
import { getQuickDraft } from '@/engines/workout/workoutDrafts';
import { usePlanRecords } from '@/hooks/useRecords';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useUser } from '@/hooks/useUser';
import type { WorkoutDraft } from '@/types/workout';

import { WorkoutExerciseList } from './WorkoutExerciseList';

interface QuickWorkoutSheetProps {
  /** The full workout. */
  draft: WorkoutDraft;
  onClose: () => void;
}

export function QuickWorkoutSheet({ draft, onClose }: QuickWorkoutSheetProps): ReactElement {
  const startWorkout = useStartWorkout();
  const quickDraft = getQuickDraft(draft, usePlanRecords().plan, useUser());

  function handleStart(): void {
    onClose();
    startWorkout(quickDraft);
  }

  return (
    <ConfirmationSheet
      title="Short on time?"
      text="A few exercises, one set of each. It counts as your workout."
      confirmTitle="Start short workout"
      cancelTitle="Not now"
      onConfirm={handleStart}
      onCancel={onClose}
    >
      <WorkoutFacts exercises={quickDraft.exercises} />
      <WorkoutExerciseList exercises={quickDraft.exercises} />
    </ConfirmationSheet>
  );
}
