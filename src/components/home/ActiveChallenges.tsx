import type { ReactElement } from 'react';

export function ActiveChallenges(): ReactElement | null {
  return null; // TO BE WRITTEN
}
