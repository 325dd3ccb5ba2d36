import type { ReactElement } from 'react';

import { CheckInsScreen } from '@/components/checkIns/CheckInsScreen';

export default function CheckInsRoute(): ReactElement {
  return <CheckInsScreen />;
}
