import type { ReactElement } from 'react';

import { HomeScreen } from '@/components/home/HomeScreen';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';
import { useRatingPrompt } from '@/hooks/useRatingPrompt';

export default function HomeRoute(): ReactElement | null {
  const isRatingPending = useRatingPrompt();

  if (isRatingPending) return null;
  return (
    <EntitlementGate>
      <HomeScreen />
    </EntitlementGate>
  );
}
