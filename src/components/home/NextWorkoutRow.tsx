import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { formatWorkoutSize } from '@/engines/text/format';
import { formatDate, formatUpcomingDay } from '@/engines/text/formatDate';
import { useDueDate } from '@/hooks/useHomeState';
import { useToday } from '@/hooks/useToday';
import { usePace } from '@/hooks/useUser';
import { usePlanDraft } from '@/hooks/useWorkoutDraft';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export function NextWorkoutRow(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const dueDate = useDueDate();
  const { source, exercises } = usePlanDraft();
  const title = formatWorkoutTitle(source);
  const pace = usePace();
  return (
    <ListRow
      title={`Next: ${title}`}
      description={`${formatUpcomingDay(dueDate, today)} · ${formatWorkoutSize(exercises, catalog, pace)}`}
      onPress={() => router.navigate('/workout')}
      leading={
        <View style={styles.date}>
          <Text variant="micro" color="accent">
            {formatDate(dueDate, 'shortWeekday')}
          </Text>
          <Text variant="title">{formatDate(dueDate, 'day')}</Text>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  date: {
    minWidth: sizes.row,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.cell,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
