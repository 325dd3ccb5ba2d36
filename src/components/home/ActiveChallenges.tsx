import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardGrid } from '@/components/challenges/CardGrid';
import { JoinedChallengeCard } from '@/components/challenges/JoinedChallengeCard';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';

export function ActiveChallenges(): ReactElement {
  const enrollments = useRecords((records) => records.activeEnrollments);

  return (
    <View style={styles.section}>
      <Text variant="overline" role="heading" style={styles.title}>
        Your challenges
      </Text>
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
            description="A few extra minutes a day."
            onPress={() => router.navigate('/challenges')}
          />
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { marginBottom: -spacing.xxs, paddingHorizontal: spacing.xxs },
});
