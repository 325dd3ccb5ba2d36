import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTrend, listSeries } from '@/engines/checkIns/results';
import { formatCount } from '@/text/format';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { CheckIn } from '@/types/checkIns';

import { formatHoldName, formatMilestone, formatTrend } from './checkInText';
import { TrendHeading } from './TrendHeading';
import { useCheckInResults } from './useCheckIns';

const TITLE = 'Your check-in hold';
/** Leaves room for the figure beside the longest bar. */
const MAX_BAR_PERCENT = 70;

interface ResultBarProps {
  result: CheckIn;
  maxSeconds: number;
  isLatest: boolean;
}

function ResultBar({ result, maxSeconds, isLatest }: ResultBarProps): ReactElement {
  const styles = useStyles();
  const width = `${(MAX_BAR_PERCENT * result.seconds) / maxSeconds}%` as const;
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.milestone}>
        {formatMilestone(result.weekNumber)}
      </Text>
      <View style={[styles.row, styles.fill]}>
        <View style={[styles.bar, isLatest && styles.latestBar, { width }]} />
        <Text variant="labelSmall">{result.seconds} sec</Text>
      </View>
    </View>
  );
}

/** The first and the latest result of the latest hold. `planId` limits it to one programme. */
export function CheckInCard({ planId }: { planId?: string }): ReactElement | null {
  const styles = useStyles();
  const results = useCheckInResults();
  const latest = results.findLast((result) => planId === undefined || result.planId === planId);
  if (!latest) return null;

  const series = listSeries(results, latest);
  const trend = getTrend(series);
  const shownResults = series.filter((result, index) => index === 0 || result === latest);
  const maxSeconds = Math.max(...shownResults.map((result) => result.seconds));
  const holdName = formatHoldName(latest);
  return (
    <Touchable
      label={`${TITLE}, ${holdName}, ${formatCount(latest.seconds, 'second')}. ${formatTrend(trend)}`}
      onPress={() => router.navigate('/check-ins')}
      style={styles.card}
    >
      <TrendHeading title={TITLE} trend={trend} />
      {shownResults.map((result) => (
        <ResultBar
          key={result.weekNumber}
          result={result}
          maxSeconds={maxSeconds}
          isLatest={result === latest}
        />
      ))}
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {trend.kind === 'lower' ? `${holdName}. ${formatTrend(trend)}` : holdName}
        </Text>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, cardSurface }) => ({
  card: { ...cardSurface, gap: spacing.xs, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  milestone: { width: '20%' },
  bar: { flexShrink: 1, height: 14, borderRadius: radii.pill, backgroundColor: colors.decoration },
  latestBar: { backgroundColor: colors.primary },
}));
