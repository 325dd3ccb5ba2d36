import type { ReactElement } from 'react';

import { ProgrammeScreen } from '@/components/programme/ProgrammeScreen';

export default function ProgrammeRoute(): ReactElement {
  return <ProgrammeScreen />;
}
