import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/legal/DocumentScreen';

// The server's public page is rendered from the same file.
import terms from '../server/legal/terms.json';

export default function TermsRoute(): ReactElement {
  return <DocumentScreen content={terms} />;
}
