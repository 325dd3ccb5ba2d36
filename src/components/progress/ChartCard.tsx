import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { summarizeSeries, type Series, type SeriesSummary } from '@/engines/progress/series';
import { useToday } from '@/hooks/useToday';
import { formatPastDate } from '@/text/formatDate';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';

import { AmountChart, MAX_CHART_POINT_COUNT } from './AmountChart';
import { formatAmountUnit, formatChange, formatChartDescription } from './progressText';
import { RECENT_MONTH_COUNT, type ExerciseLogRange } from './useExerciseLogs';

/** Each value is a count of months; undefined is all history. */
const RANGE_OPTIONS = [
  { value: 1, title: 'Month' },
  { value: RECENT_MONTH_COUNT, title: `${RECENT_MONTH_COUNT} mo` },
  { value: 12, title: 'Year' },
  { value: undefined, title: 'All' },
];

function ChangeBadge({ summary: { change, first } }: { summary: SeriesSummary }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const color = change > 0 ? 'success' : 'textMuted';
  return (
    <View style={[styles.badge, change > 0 && styles.increase]}>
      {change !== 0 && (
        <Icon name={change > 0 ? 'arrow-up' : 'arrow-down'} size={14} color={color} />
      )}
      <Text variant="micro" color={color} style={styles.badgeText}>
        {formatChange(change)} since {formatPastDate(first.date, today, 'shortDayMonth')}
      </Text>
    </View>
  );
}

function RangeChart({ exercise, series }: { exercise: Exercise; series: Series }): ReactElement {
  const styles = useStyles();
  const summary = summarizeSeries(series);
  if (!summary) {
    return (
      <Text color="textMuted" align="center" style={styles.empty}>
        You haven't done this exercise lately. Choose a longer range to see earlier workouts.
      </Text>
    );
  }
  const amount = summary.last.amountDone;
  return (
    <>
      <View style={styles.header}>
        <Text variant="figureLarge" color="primary">
          {amount}
          <Text variant="bodySmall" color="textMuted">
            {`  ${formatAmountUnit(exercise, amount)}`}
          </Text>
        </Text>
        {series.length > 1 && <ChangeBadge summary={summary} />}
      </View>
      <AmountChart
        series={series}
        summary={summary}
        label={formatChartDescription(exercise, series)}
      />
      {series.length > MAX_CHART_POINT_COUNT && (
        <Text variant="micro" color="textMuted" align="center">
          The line averages workouts that are close together.
        </Text>
      )}
    </>
  );
}

interface ChartCardProps {
  exercise: Exercise;
  range: ExerciseLogRange;
}

export function ChartCard({ exercise, range }: ChartCardProps): ReactElement {
  const { logs, monthCount, setMonthCount } = range;
  return (
    <Card>
      <RangeChart exercise={exercise} series={logs} />
      <SegmentedControl
        isOnCard
        label="Range"
        options={RANGE_OPTIONS}
        value={monthCount}
        onChange={setMonthCount}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.cell,
    backgroundColor: colors.stage,
  },
  increase: { backgroundColor: colors.successSurface },
  badgeText: { flexShrink: 1 },
  empty: { paddingVertical: 116 },
}));
