import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { countDaysToTarget, getWeeklyTarget } from '@/engines/progress/weekStreak';
import { roundToMinutes } from '@/engines/workout/durations';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import type { HistorySummary, HistoryWeek } from '@/types/history';

import { formatTargetHint } from './progressText';
import { Total } from './Total';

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
        <Total count={roundToMinutes(summary.playedSeconds)} singular="minute" plural="minutes" />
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
});
