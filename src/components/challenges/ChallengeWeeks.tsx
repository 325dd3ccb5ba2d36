import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { Challenge } from '@/types/catalog';

export function ChallengeWeeks({
  challenge: { weekNames },
}: {
  challenge: Challenge;
}): ReactElement {
  return (
    <ListCard title="Four weeks">
      {weekNames.map((name, weekIndex) => (
        <ListRow
          key={name}
          title={name}
          value={`Week ${weekIndex + 1}`}
          description={
            weekIndex === weekNames.length - 1
              ? 'A light day, then the finale'
              : 'Ends with a light day'
          }
        />
      ))}
    </ListCard>
  );
}
