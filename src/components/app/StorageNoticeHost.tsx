import type { ReactElement, ReactNode } from 'react';

import { SheetOverlayContext } from '@/components/ui/SheetOverlayContext';

import { StorageNotices } from './StorageNotices';

const NOTICES = <StorageNotices />;

/** Shows the storage notices above `children`, and above any sheet that they open. */
export function StorageNoticeHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <SheetOverlayContext value={NOTICES}>
      {children}
      {NOTICES}
    </SheetOverlayContext>
  );
}
