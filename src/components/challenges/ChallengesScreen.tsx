import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/useIsWide';
import { VirtualizedListCard } from '@/components/ui/VirtualizedListCard';
import { MAX_ACTIVE_CHALLENGE_COUNT } from '@/engines/challenges/enrollment';
import { listFinishedEnrollments } from '@/engines/challenges/finishedChallenges';
import { useRecords } from '@/hooks/useRecords';
import { formatCount } from '@/text/format';
import { spacing } from '@/theme';
import type { ChallengeEnrollment } from '@/types/challenge';

import { CardGrid } from './CardGrid';
import { ChallengeCatalog } from './ChallengeCatalog';
import { FinishedChallengeRow } from './FinishedChallengeRow';
import { JoinedChallengeCard } from './JoinedChallengeCard';

function JoinedChallenges({ enrollments }: { enrollments: ChallengeEnrollment[] }): ReactElement {
  const isWide = useIsWide();
  if (enrollments.length === 0) {
    return (
      <Text color="textMuted">
        A few minutes a day, alongside your plan. Miss a day and it stays open for you.
      </Text>
    );
  }
  return (
    <>
      <SectionHeader
        title="Joined"
        detail={`${enrollments.length} active, up to ${MAX_ACTIVE_CHALLENGE_COUNT}`}
      />
      <CardGrid columnCount={isWide ? 2 : 1}>
        {enrollments.map((enrollment) => (
          <JoinedChallengeCard key={enrollment.id} enrollment={enrollment} hasPicture />
        ))}
      </CardGrid>
    </>
  );
}

export function ChallengesScreen(): ReactElement {
  const activeEnrollments = useRecords((records) => records.activeEnrollments);
  const finishedEnrollments = listFinishedEnrollments(useRecords((records) => records.enrollments));

  const header = (
    <>
      <Text variant="display" role="heading">
        Challenges
      </Text>
      <JoinedChallenges enrollments={activeEnrollments} />
      <ChallengeCatalog />
      {finishedEnrollments.length > 0 && (
        <View style={styles.finished}>
          <SectionHeader
            title="Finished"
            detail={formatCount(finishedEnrollments.length, 'challenge')}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen
      list={
        <VirtualizedListCard
          header={header}
          hasColumns
          initialRowCount={1}
          items={finishedEnrollments}
          getKey={(enrollment) => enrollment.id}
          renderRow={(enrollment) => <FinishedChallengeRow enrollment={enrollment} />}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ finished: { paddingTop: spacing.sm } });
