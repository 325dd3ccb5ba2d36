import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ProgrammePosition } from '@/engines/programme/position';
import { formatDate } from '@/text/formatDate';
import { createThemedStyles, spacing } from '@/theme';
import type { CalendarDate } from '@/types/calendar';

import { formatWorkoutsDone } from './programmeText';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="onPrimarySurfaceMuted">
        {label}
      </Text>
      <Text variant="playerLabel" color="onPrimarySurface">
        {value}
      </Text>
    </View>
  );
}

interface ProgrammeFiguresProps {
  position: ProgrammePosition;
  goalDate: CalendarDate;
}

export function ProgrammeFigures({ position, goalDate }: ProgrammeFiguresProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.figures}>
      <View style={styles.half}>
        <Figure label="Workouts done" value={formatWorkoutsDone(position)} />
        <View style={styles.bar}>
          <ProgressBar
            label="Workouts done"
            value={position.completedCount}
            max={position.workoutCount}
            color="decoration"
            trackColor="primarySurfaceOverlay"
          />
        </View>
      </View>
      <View style={styles.divider} />
      <View style={[styles.half, styles.goalDate]}>
        <Figure label="Estimated goal date" value={formatDate(goalDate, 'shortDayMonth')} />
        <Text variant="micro" color="onPrimarySurfaceMuted">
          {position.isPastGoalDate ? 'Carry on at your own pace' : 'An estimate, not a promise'}
        </Text>
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  half: { flex: 1, gap: spacing.xxs },
  goalDate: { minWidth: 136 },
  bar: { paddingVertical: spacing.xxs },
  divider: { width: 1, backgroundColor: colors.primarySurfaceOverlay },
}));
