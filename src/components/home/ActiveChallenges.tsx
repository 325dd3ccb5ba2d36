import type { ReactElement } from 'react';

import { CardGrid } from '@/components/challenges/CardGrid';
import { JoinedChallengeCard } from '@/components/challenges/JoinedChallengeCard';
import { useRecords } from '@/hooks/useRecords';

export function ActiveChallenges(): ReactElement | null {
  const enrollments = useRecords((records) => records.activeEnrollments);

  if (enrollments.length === 0) return null;
  return (
    <CardGrid fillsLastRow>
      {enrollments.map((enrollment) => (
        <JoinedChallengeCard key={enrollment.id} enrollment={enrollment} />
      ))}
    </CardGrid>
  );
}
