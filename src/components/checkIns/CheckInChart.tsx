import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { countCompletedWeeks, listMilestoneWeeks } from '@/engines/checkIns/milestones';
import { getTrend } from '@/engines/checkIns/results';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/text/format';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { CheckIn } from '@/types/checkIns';

import { formatMilestone } from './checkInText';
import { TrendHeading } from './TrendHeading';

const MAX_BAR_HEIGHT = 124;
const BAR_WIDTH = 48;
/** Four labels share one row. */
const MAX_FONT_SCALE = 1.3;

interface BarProps {
  label: string;
  /** Absent for a check-in that is still to come. */
  seconds?: number;
  maxSeconds: number;
  isLatest?: boolean;
}

function Bar({ label, seconds, maxSeconds, isLatest = false }: BarProps): ReactElement {
  const styles = useStyles();
  const textProps = {
    color: isLatest ? 'primary' : 'textMuted',
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  const height = (MAX_BAR_HEIGHT * (seconds ?? 0)) / maxSeconds;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${seconds ? formatCount(seconds, 'second') : 'to come'}`}
      style={styles.column}
    >
      <Text {...textProps} variant={seconds ? 'labelSmall' : 'micro'}>
        {seconds ? `${seconds} sec` : 'To come'}
      </Text>
      <View style={[styles.bar, isLatest && styles.latestBar, { height }]} />
      <View style={styles.axis}>
        <Text {...textProps} variant={isLatest ? 'badge' : 'caption'}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** The results of one hold in one programme, and the check-ins that it has left. Bars start at zero. */
export function CheckInChart({ series }: { series: CheckIn[] }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { plan, profile } = usePlanRecords();
  const latest = series.at(-1);
  const maxSeconds = Math.max(...series.map((result) => result.seconds));
  const completedWeekCount = countCompletedWeeks(plan, profile);
  const upcomingWeeks = listMilestoneWeeks(profile).filter(
    (weekNumber) =>
      latest?.planId === plan.id &&
      weekNumber > latest.weekNumber &&
      weekNumber >= completedWeekCount,
  );

  return (
    <Card>
      <TrendHeading title="Your check-ins" trend={getTrend(series)} />
      <View style={styles.chart}>
        {series.map((result) => (
          <Bar
            key={result.weekNumber}
            label={
              result === latest && result.date === today
                ? 'Today'
                : formatMilestone(result.weekNumber)
            }
            seconds={result.seconds}
            maxSeconds={maxSeconds}
            isLatest={result === latest}
          />
        ))}
        {upcomingWeeks.map((weekNumber) => (
          <Bar key={weekNumber} label={formatMilestone(weekNumber)} maxSeconds={maxSeconds} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
  bar: {
    alignSelf: 'center',
    width: BAR_WIDTH,
    marginTop: spacing.xxs,
    borderTopLeftRadius: radii.thumbnail,
    borderTopRightRadius: radii.thumbnail,
    backgroundColor: colors.decoration,
  },
  latestBar: { backgroundColor: colors.primary },
  axis: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.track },
}));
