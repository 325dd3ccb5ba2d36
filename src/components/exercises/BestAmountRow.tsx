import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/useRecords';
import { formatAmount } from '@/text/format';
import type { Exercise } from '@/types/catalog';

/** Opens the exercise's chart. It is absent until she has finished the exercise once. */
export function BestAmountRow({ exercise }: { exercise: Exercise }): ReactElement | null {
  const bestAmount = useRecords((records) => records.summary.exercises[exercise.id]?.bestAmount);
  if (bestAmount === undefined) return null;
  return (
    <ListCard>
      <ListRow
        icon="trophy-outline"
        title="Your best"
        value={formatAmount(exercise, bestAmount)}
        onPress={() => router.navigate(`/exercise-progress/${exercise.id}`)}
      />
    </ListCard>
  );
}
