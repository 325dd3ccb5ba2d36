import type { ReactElement } from 'react';

import { ProgressScreen } from '@/components/progress/ProgressScreen';

export default function ProgressRoute(): ReactElement {
  return <ProgressScreen />;
}
