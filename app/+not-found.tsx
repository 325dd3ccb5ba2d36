import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen subject="page" />;
}
