import type { ReactElement } from 'react';

import { HomeScreen } from '@/components/home/HomeScreen';
import { useRatingPrompt } from '@/components/rating/useRatingPrompt';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';

export default function HomeRoute(): ReactElement | null {
  const isRatingPending = useRatingPrompt();

  if (isRatingPending) return null;
  return (
    <EntitlementGate>
      <HomeScreen />
    </EntitlementGate>
  );
}
