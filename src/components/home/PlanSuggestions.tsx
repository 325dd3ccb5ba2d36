import type { ReactElement } from 'react';

export function PlanSuggestions(): ReactElement | null {
  return null; // TO BE WRITTEN
}
