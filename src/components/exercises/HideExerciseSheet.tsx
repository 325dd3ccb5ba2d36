import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { canRemoveExercise } from '@/engines/exercises/preferenceChanges';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { hideExercise } from '@/stores/exercises/preferenceActions';
import type { Exercise } from '@/types/catalog';

interface HideExerciseSheetProps {
  exercise: Exercise;
  /** Says why hiding is offered, when the user asked for something else. */
  reason?: { title: string; text: string };
  onClose: () => void;
  onHidden?: () => void;
}

export function HideExerciseSheet({
  exercise,
  reason,
  onClose,
  onHidden,
}: HideExerciseSheetProps): ReactElement {
  const runtime = useRuntime();
  const canHide = useRecords(({ preferences }) =>
    canRemoveExercise(preferences, exercise.id, catalog),
  );
  const isTarget = useRecords(({ plan }) => plan?.targetExerciseId === exercise.id);
  const prefix = reason ? `${reason.text} ` : '';
  const suffix = isTarget ? " It's your target move, so your programme's target changes too." : '';

  function handleHide(): void {
    onClose();
    hideExercise(runtime, exercise.id);
    showToast(`${exercise.name} is hidden`, 'You can bring it back in Settings.');
    onHidden?.();
  }

  if (!canHide) {
    return (
      <Sheet
        title={reason?.title ?? 'Your workouts need this one'}
        text={`${prefix}This is one of the last exercises that suit any workout, so it can't be hidden. Bring another back in Settings first, or skip it as you go.`}
        onClose={onClose}
        actions={<Button title="OK" onPress={onClose} />}
      />
    );
  }
  return (
    <ConfirmationSheet
      title={reason?.title ?? `Hide ${exercise.name}?`}
      text={`${prefix}If you hide it, it leaves your workouts and challenges, and the rest of any workout you've started.${suffix}`}
      confirmTitle="Hide exercise"
      cancelTitle="Keep it"
      onConfirm={handleHide}
      onCancel={onClose}
    />
  );
}
