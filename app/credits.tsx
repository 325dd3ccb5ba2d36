import type { ReactElement } from 'react';

import { CREDITS } from '@/components/legal/credits';
import { DocumentScreen } from '@/components/legal/DocumentScreen';

export default function CreditsRoute(): ReactElement {
  return <DocumentScreen content={CREDITS} />;
}
