import type { ReactElement } from 'react';

import { CheckInResultScreen } from '@/components/checkIns/CheckInResultScreen';

export default function CheckInResultRoute(): ReactElement {
  return <CheckInResultScreen />;
}
