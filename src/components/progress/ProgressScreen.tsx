import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckInCard } from '@/components/checkIns/CheckInCard';
import { CheckInRow } from '@/components/checkIns/CheckInRow';
import { ProgrammeCard } from '@/components/programme/ProgrammeCard';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/useIsWide';
import { VirtualizedListCard } from '@/components/ui/VirtualizedListCard';
import { countActiveDays } from '@/engines/progress/activeDays';
import { listExerciseTrends } from '@/engines/progress/exerciseTrends';
import { countWeekStreak } from '@/engines/progress/weekStreak';
import { usePlanRecords, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { formatInteger } from '@/text/format';
import { spacing } from '@/theme';

import { EmptyProgress } from './EmptyProgress';
import { ExerciseTrendRow } from './ExerciseTrendRow';
import { MonthCalendar } from './MonthCalendar';
import { TotalsCard } from './TotalsCard';
import { usePreloadedChartWeeks } from './usePreloadedChartWeeks';
import { WeekCard } from './WeekCard';

function Title({ activeDayCount }: { activeDayCount: number }): ReactElement {
  return (
    <SplitRow>
      <Text variant="display" role="heading">
        Progress
      </Text>
      {activeDayCount > 0 && (
        <Text variant="playerLabel" color="success">
          {formatInteger(activeDayCount)}{' '}
          <Text variant="caption" color="textMuted">
            {activeDayCount === 1 ? 'active day' : 'active days'}
          </Text>
        </Text>
      )}
    </SplitRow>
  );
}

function ProgressList(): ReactElement {
  const today = useToday();
  const { plan } = usePlanRecords();
  const history = useRecords((records) => records.history);
  const summary = useRecords((records) => records.summary);
  const trends = listExerciseTrends(summary.exercises);
  const isWide = useIsWide();
  usePreloadedChartWeeks();

  const header = (
    <>
      <Title activeDayCount={countActiveDays({ history, summary }, today)} />
      <Columns
        first={
          <>
            <ProgrammeCard />
            <WeekCard
              title="This week"
              formatDetail={(weekCount) =>
                weekCount > 0 ? `${weekCount} active` : 'No active days yet'
              }
            />
            <TotalsCard
              summary={summary}
              weekStreak={countWeekStreak({ history, summary }, plan, today)}
              currentWeek={history.getWeek(today)}
            />
            {isWide && <CheckInCard />}
          </>
        }
      >
        <MonthCalendar history={history} />
        {!isWide && <CheckInCard />}
        <CheckInRow />
      </Columns>
      <View style={styles.exercises}>
        <SectionHeader title="Your exercises" />
        {trends.length === 0 && (
          <Text variant="bodySmall" color="textMuted">
            Finish a workout to see how each exercise grows.
          </Text>
        )}
      </View>
    </>
  );

  return (
    <VirtualizedListCard
      header={header}
      hasColumns
      items={trends}
      getKey={(trend) => trend.exerciseId}
      renderRow={(trend) => <ExerciseTrendRow {...trend} />}
    />
  );
}

export function ProgressScreen(): ReactElement {
  const hasActivity = useRecords(
    ({ summary }) => summary.activeDayCount > 0 || summary.playedSeconds > 0,
  );

  if (hasActivity) return <Screen list={<ProgressList />} />;
  return (
    <Screen title="Progress">
      <CheckInCard />
      <EmptyProgress />
    </Screen>
  );
}

const styles = StyleSheet.create({
  exercises: { gap: spacing.xxs, paddingTop: spacing.xs },
});
