import type { ReactElement } from 'react';

import { WelcomeBackCard } from '@/components/exercises/WelcomeBackCard';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { isWelcomeBackDue } from '@/stores/plan/welcomeBackActions';

export function PlanSuggestions(): ReactElement | null {
  const today = useToday();
  const isWelcomeDue = useRecords((records) => isWelcomeBackDue(records, today));
  return isWelcomeDue ? <WelcomeBackCard /> : null;
}
