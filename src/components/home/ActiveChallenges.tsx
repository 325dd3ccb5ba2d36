import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { CardGrid } from '@/components/challenges/CardGrid';
import { FinishedChallengeCard } from '@/components/challenges/FinishedChallengeCard';
import { JoinedChallengeCard } from '@/components/challenges/JoinedChallengeCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { listJustFinishedEnrollments } from '@/engines/challenges/finishedChallenges';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';

export function ActiveChallenges(): ReactElement {
  const today = useToday();
  const enrollments = useRecords((records) => records.activeEnrollments);
  const finishedEnrollments = useRecords(
    useShallow(({ activeEnrollments, history }) =>
      listJustFinishedEnrollments(activeEnrollments, history, today),
    ),
  );

  return (
    <View style={styles.section}>
      <Text variant="overline" role="heading" style={styles.title}>
        Your challenges
      </Text>
      {finishedEnrollments.map((enrollment) => (
        <FinishedChallengeCard key={enrollment.id} enrollment={enrollment} />
      ))}
      {enrollments.length > 0 ? (
        <CardGrid fillsLastRow>
          {enrollments.map((enrollment) => (
            <JoinedChallengeCard key={enrollment.id} enrollment={enrollment} />
          ))}
        </CardGrid>
      ) : (
        <ListCard>
          <ListRow
            icon="flag-outline"
            title={`Try a ${CHALLENGE_DAY_COUNT}-day challenge`}
            description="A few minutes a day, alongside your plan."
            onPress={() => router.navigate('/challenges')}
          />
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginBottom: -spacing.xxs, paddingTop: spacing.xs, paddingHorizontal: spacing.xxs },
});
