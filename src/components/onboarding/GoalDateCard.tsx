import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/text/format';
import { formatDate } from '@/text/formatDate';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { CalendarDate } from '@/types/calendar';

interface GoalDateCardProps {
  goalDate: CalendarDate;
  weekCount: number;
  /** The date of the plan that this one replaces. */
  previousGoalDate?: CalendarDate;
}

export function GoalDateCard({
  goalDate,
  weekCount,
  previousGoalDate = goalDate,
}: GoalDateCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible style={styles.card}>
      <Text variant="overline" color="onPrimarySurfaceMuted">
        Estimated goal date
      </Text>
      <Text variant="headline" color="onPrimarySurface">
        {formatDate(goalDate, 'dayMonthYear')}
      </Text>
      <View style={styles.weeks}>
        <View style={styles.line} />
        <View style={styles.start} />
        {Array.from({ length: weekCount - 1 }, (_, weekIndex) => (
          <View key={weekIndex} style={styles.week} />
        ))}
        <View style={styles.goal}>
          <View style={styles.week} />
        </View>
      </View>
      <Text variant="caption" color="onPrimarySurfaceMuted">
        {formatCount(weekCount, 'week')} from today. An estimate, not a promise.
        {previousGoalDate !== goalDate &&
          ` It was ${formatDate(previousGoalDate, 'dayMonthYear')}.`}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xxs, backgroundColor: colors.primarySurface },
  weeks: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: spacing.xs,
  },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    opacity: 0.5,
    backgroundColor: colors.decoration,
  },
  start: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimarySurface,
  },
  week: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.decoration },
  goal: {
    padding: 6,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.decoration,
    backgroundColor: colors.primarySurface,
  },
}));
