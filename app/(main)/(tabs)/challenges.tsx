import type { ReactElement } from 'react';

import { ChallengesScreen } from '@/components/challenges/ChallengesScreen';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';

export default function ChallengesRoute(): ReactElement {
  return (
    <EntitlementGate>
      <ChallengesScreen />
    </EntitlementGate>
  );
}
