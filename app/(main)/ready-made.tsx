import type { ReactElement } from 'react';

import { ReadyMadeScreen } from '@/components/classes/ReadyMadeScreen';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';

export default function ReadyMadeRoute(): ReactElement {
  return (
    <EntitlementGate>
      <ReadyMadeScreen />
    </EntitlementGate>
  );
}
