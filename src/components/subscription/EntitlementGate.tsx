import type { ReactNode } from 'react';

/** Renders `children` with an active entitlement, and the paywall without one. */
export function EntitlementGate({ children }: { children: ReactNode }): ReactNode {
  return children; // TO BE WRITTEN
}
