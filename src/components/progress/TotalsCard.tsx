import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { formatTargetHint } from '@/engines/progress/progressText';
import { countDaysToTarget, getWeeklyTarget } from '@/engines/progress/weekStreak';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import type { HistorySummary, HistoryWeek } from '@/types/history';

interface TotalProps {
  count: number;
  singular: string;
  plural: string;
}

function Total({ count, singular, plural }: TotalProps): ReactElement {
  const figure = count.toLocaleString('en-GB');
  const unit = count === 1 ? singular : plural;
  return (
    <View accessible role="img" aria-label={`${figure} ${unit}`} style={styles.total}>
      <Text variant="figure" color="primary">
        {figure}
      </Text>
      <Text variant="caption" color="textMuted">
        {unit}
      </Text>
    </View>
  );
}

interface TotalsCardProps {
  summary: HistorySummary;
  weekStreak: number;
  currentWeek: HistoryWeek;
}

export function TotalsCard({ summary, weekStreak, currentWeek }: TotalsCardProps): ReactElement {
  const { plan } = usePlanRecords();
  const today = useToday();
  return (
    <Card>
      <View style={styles.totals}>
        <Total count={summary.completedWorkoutCount} singular="workout" plural="workouts" />
        <Total count={Math.round(summary.playedSeconds / 60)} singular="minute" plural="minutes" />
        <Total count={weekStreak} singular="week in a row" plural="weeks in a row" />
      </View>
      <Divider />
      <Text variant="caption" color="textMuted" align="center">
        {formatTargetHint(
          countDaysToTarget(currentWeek, plan, today),
          getWeeklyTarget(currentWeek, plan),
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  total: { flexGrow: 1, alignItems: 'center' },
});
