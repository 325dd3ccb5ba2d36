import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ProgrammePosition, ProgrammeWeek } from '@/engines/programme/position';
import { PHASE_LABELS } from '@/text/workoutNames';
import { createThemedStyles, radii, spacing } from '@/theme';

import { groupWeeksByPhase } from './groupWeeksByPhase';

function WeekBar({ week }: { week: ProgrammeWeek }): ReactElement {
  const styles = useStyles();
  const percent = (100 * week.completedCount) / week.workoutCount;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

interface WeekBarsProps {
  position: ProgrammePosition;
  hasLabels?: boolean;
}

/** One bar for each week, grouped by phase. It is decorative: the text beside it gives the week. */
export function WeekBars({ position, hasLabels = false }: WeekBarsProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.phases, hasLabels && styles.labelledPhases]}>
      {groupWeeksByPhase(position.weeks).map(({ phase, weeks }) => (
        <View key={phase} style={[styles.phase, { flex: hasLabels ? 1 : weeks.length }]}>
          <View style={styles.weeks}>
            {weeks.map((week) => (
              <WeekBar key={week.weekNumber} week={week} />
            ))}
          </View>
          {hasLabels && (
            <Text
              variant="micro"
              color={phase === position.phase ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.1}
            >
              {PHASE_LABELS[phase]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  phases: { flexDirection: 'row', gap: spacing.xxs },
  labelledPhases: { gap: spacing.xs },
  phase: { gap: 6 },
  weeks: { flexDirection: 'row', gap: 2 },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
