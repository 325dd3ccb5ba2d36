import { useState, type ReactElement } from 'react';

import { DifficultyOfferCard } from '@/components/exercises/DifficultyOfferCard';
import { WelcomeBackCard } from '@/components/exercises/WelcomeBackCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { listDifficultyOffers } from '@/engines/plan/difficultyOffers';
import { formatCount } from '@/engines/text/format';
import { usePlanRecords, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { isWelcomeBackDue } from '@/stores/exercises/suggestionActions';
import { getPlanContext } from '@/stores/plan/planSelectors';

/** Shows one suggestion at a time. The easier restart comes first, since it resets the offers. */
export function PlanSuggestions(): ReactElement | null {
  const today = useToday();
  const isWelcomeDue = useRecords((records) => isWelcomeBackDue(records, today));
  const offers = listDifficultyOffers(getPlanContext(usePlanRecords()));
  // The next offer waits for a tap, so that a double tap cannot answer it unseen.
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [offer] = offers;

  if (isWelcomeDue) return <WelcomeBackCard />;
  if (!offer) return null;
  if (isCollapsed) {
    return (
      <ListCard>
        <ListRow
          icon="sparkles-outline"
          title={`See ${formatCount(offers.length, 'more suggestion')}`}
          onPress={() => setIsCollapsed(false)}
        />
      </ListCard>
    );
  }
  return <DifficultyOfferCard offer={offer} onAnswered={() => setIsCollapsed(offers.length > 1)} />;
}
