import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import type { ProgrammePosition, ProgrammeWeek } from '@/engines/programme/position';
import { PHASE_LABELS } from '@/text/workoutNames';
import { createThemedStyles, radii, sizes, spacing, type ColorName } from '@/theme';

import { groupWeeksByPhase } from './groupWeeksByPhase';
import { PHASE_DESCRIPTIONS } from './programmeText';

const DOT_SIZE = 8;
const DOT_GAP = 2;
const DOTS_PER_ROW = 3;

const WEEK_COLORS: Record<ProgrammeWeek['status'], ColorName> = {
  done: 'success',
  current: 'primary',
  upcoming: 'textMuted',
};

function WeekCell({ week }: { week: ProgrammeWeek }): ReactElement {
  const styles = useStyles();
  const { weekNumber, completedCount, workoutCount, status } = week;
  // Four dots form a square, instead of a row of three above a single one.
  const dotsPerRow = workoutCount === 4 ? 2 : DOTS_PER_ROW;
  return (
    <View
      accessible
      role="img"
      aria-label={`Week ${weekNumber}, ${completedCount} of ${workoutCount} workouts done`}
      style={[styles.cell, styles[status]]}
    >
      <Text variant="micro" color={WEEK_COLORS[status]} maxFontSizeMultiplier={1.2}>
        Wk {weekNumber}
      </Text>
      <View style={[styles.dots, { width: dotsPerRow * (DOT_SIZE + DOT_GAP) }]}>
        {Array.from({ length: workoutCount }, (_, index) => (
          <View key={index} style={[styles.dot, index < completedCount && styles.doneDot]} />
        ))}
      </View>
    </View>
  );
}

/** The three phases with their weeks, and one dot for each planned workout. */
export function PhaseWeeks({ position }: { position: ProgrammePosition }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <ListCard>
      {groupWeeksByPhase(position.weeks).map(({ phase, weeks }) => {
        const isCurrent = phase === position.phase && !position.isFinished;
        return (
          <View key={phase} style={styles.row}>
            <View style={styles.texts}>
              <Text variant="label">{PHASE_LABELS[phase]}</Text>
              <Text variant="micro" color={isCurrent ? 'accent' : 'textMuted'}>
                {isCurrent && 'Now · '}
                {PHASE_DESCRIPTIONS[phase]}
              </Text>
            </View>
            <View style={[styles.cells, isNarrow && styles.fullWidth]}>
              {weeks.map((week) => (
                <WeekCell key={week.weekNumber} week={week} />
              ))}
            </View>
          </View>
        );
      })}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: 100 },
  cells: { flexDirection: 'row', gap: spacing.xxs },
  fullWidth: { width: '100%' },
  cell: {
    flexGrow: 1,
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.cell,
  },
  done: { backgroundColor: colors.successSurface },
  current: { borderColor: colors.primary, backgroundColor: colors.selected },
  upcoming: { backgroundColor: colors.page },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: DOT_GAP },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.controlBorder,
  },
  doneDot: { borderColor: colors.success, backgroundColor: colors.success },
}));
