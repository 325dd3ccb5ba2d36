import type { ReactElement } from 'react';

export function HomeShortcuts(): ReactElement | null {
  return null; // TO BE WRITTEN
}
