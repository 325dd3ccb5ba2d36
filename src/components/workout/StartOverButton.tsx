import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/hooks/useRuntime';
import { openPlayer } from '@/hooks/useStartWorkout';
import { restartWorkout } from '@/stores/workout/workoutActions';
import type { Workout } from '@/types/workout';

interface StartOverButtonProps {
  /** A part-done workout. */
  workout: Workout;
  /** Runs before the player opens. */
  onNavigate?: () => void;
}

export function StartOverButton({ workout, onNavigate }: StartOverButtonProps): ReactElement {
  const runtime = useRuntime();

  function startOver(): void {
    onNavigate?.();
    openPlayer(runtime, () => restartWorkout(runtime, workout));
  }

  return <Button title="Start over" variant="link" onPress={startOver} />;
}
