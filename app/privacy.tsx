import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/legal/DocumentScreen';

// The server's public page is rendered from the same file.
import privacy from '../server/legal/privacy.json';

export default function PrivacyRoute(): ReactElement {
  return <DocumentScreen content={privacy} />;
}
