import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { HomeScreen } from '@/components/home/HomeScreen';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';
import { useRecords } from '@/hooks/useRecords';
import { findWorkoutToRate } from '@/stores/workout/workoutSelectors';

export default function HomeRoute(): ReactElement {
  const isRatingPending = useRecords((records) => findWorkoutToRate(records) !== undefined);

  if (isRatingPending) return <Redirect href="/rate" />;
  return (
    <EntitlementGate>
      <HomeScreen />
    </EntitlementGate>
  );
}
