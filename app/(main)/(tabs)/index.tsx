import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { HomeScreen } from '@/components/home/HomeScreen';
import { useRatingPrompt } from '@/components/rating/useRatingPrompt';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';

export default function HomeRoute(): ReactElement | null {
  const isRatingPending = useRatingPrompt();
  const isFocused = useIsFocused();

  // Home must not flash before the rating. Once covered, it renders, so that the answer is quick.
  if (isRatingPending && isFocused) return null;
  return (
    <EntitlementGate>
      <HomeScreen />
    </EntitlementGate>
  );
}
