import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Player } from '@/components/player/Player';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { findOpenWorkout } from '@/engines/workout/openWorkouts';
import { useRuntime } from '@/hooks/useRuntime';

function WorkoutPlayer({ workoutId }: { workoutId: string }): ReactElement {
  const { records } = useRuntime();
  // Read once, because the workout is saved as completed while its closing words still play.
  const [workout] = useState(() => findOpenWorkout(records.getState(), workoutId));
  if (workout?.status !== 'inProgress') return <NotFoundScreen subject="workout" />;
  return <Player workout={workout} />;
}

export default function PlayerRoute(): ReactElement {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  return (
    <EntitlementGate>
      <WorkoutPlayer key={workoutId} workoutId={workoutId} />
    </EntitlementGate>
  );
}
