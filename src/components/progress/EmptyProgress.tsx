import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useHomeState } from '@/hooks/useHomeState';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { usePlanDraft } from '@/hooks/useWorkoutDraft';

export function EmptyProgress(): ReactElement {
  const draft = usePlanDraft();
  const isRestDay = useHomeState().kind === 'restDay';
  const hasEntitlement = useEntitlement().active;
  const startWorkout = useStartWorkout();
  return (
    <EmptyState
      title="It starts with one tick"
      text="Finish a workout to see your active days and how each exercise grows."
      pictureExerciseId="spine-twist"
    >
      <Button
        title={isRestDay ? 'Start a workout' : "Start today's workout"}
        icon="play"
        // Without an entitlement, Home shows the paywall.
        onPress={() => (hasEntitlement ? startWorkout(draft) : router.navigate('/'))}
      />
    </EmptyState>
  );
}
