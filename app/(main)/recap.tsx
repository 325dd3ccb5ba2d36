import type { ReactElement } from 'react';

import { RecapScreen } from '@/components/recap/RecapScreen';

export default function RecapRoute(): ReactElement {
  return <RecapScreen />;
}
