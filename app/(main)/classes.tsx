import type { ReactElement } from 'react';

import { ClassesScreen } from '@/components/classes/ClassesScreen';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';

export default function ClassesRoute(): ReactElement {
  return (
    <EntitlementGate>
      <ClassesScreen />
    </EntitlementGate>
  );
}
