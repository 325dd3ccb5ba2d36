import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardGrid } from '@/components/challenges/CardGrid';
import { JoinedChallengeCard } from '@/components/challenges/JoinedChallengeCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/useRecords';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';

export function ActiveChallenges(): ReactElement {
  const enrollments = useRecords((records) => records.activeEnrollments);

  if (enrollments.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="flag-outline"
          title={`Try a ${CHALLENGE_DAY_COUNT}-day challenge`}
          description="A few extra minutes a day."
          onPress={() => router.navigate('/challenges')}
        />
      </ListCard>
    );
  }
  return (
    <CardGrid fillsLastRow>
      {enrollments.map((enrollment) => (
        <JoinedChallengeCard key={enrollment.id} enrollment={enrollment} />
      ))}
    </CardGrid>
  );
}
