import { memo, useState, type ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEntrance } from '@/components/ui/useEntrance';
import {
  DAY_NUMBERS,
  getDayStatus,
  type ChallengeDayStatus,
} from '@/engines/challenges/enrollment';
import { useToday } from '@/hooks/useToday';
import { createThemedStyles, durationsMs, radii, spacing, type ColorName } from '@/theme';
import type { ChallengeEnrollment } from '@/types/challenge';

/** On a narrower screen, seven cells in a row are too small to tap. */
const MIN_SEVEN_COLUMN_WIDTH = 360;
const HALF_GAP = 3;

const STATUS_STYLES: Record<
  ChallengeDayStatus,
  { icon: IconName; color: ColorName; legend: string }
> = {
  ticked: { icon: 'checkmark-circle', color: 'success', legend: 'Ticked' },
  open: { icon: 'add-circle-outline', color: 'accent', legend: 'Missed, still open' },
  today: { icon: 'play', color: 'primary', legend: 'Today' },
  locked: { icon: 'lock-closed-outline', color: 'textMuted', legend: 'Locked' },
};

interface DayCellProps {
  dayNumber: number;
  status: ChallengeDayStatus;
  columnCount: number;
  onPress: (dayNumber: number, status: ChallengeDayStatus) => void;
}

function EnteringIcon({ children }: { children: ReactElement }): ReactElement {
  const entrance = useEntrance(ZoomIn.springify(durationsMs.page));
  return <Animated.View entering={entrance}>{children}</Animated.View>;
}

/** Memoized, so that a tick renders one cell of the grid. */
const DayCell = memo(function DayCell({
  dayNumber,
  status,
  columnCount,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const [initialStatus] = useState(status);
  const color = status === 'today' ? 'onPrimary' : STATUS_STYLES[status].color;
  const icon = (
    <Icon name={STATUS_STYLES[status].icon} size={status === 'locked' ? 15 : 18} color={color} />
  );
  return (
    <Touchable
      label={`Day ${dayNumber}, ${status}`}
      onPress={() => onPress(dayNumber, status)}
      // Rounded down, so that rounding errors cannot wrap the last cell of a row.
      style={[styles.target, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
    >
      <View style={[styles.cell, styles[status]]}>
        <Text variant="labelSmall" color={color} maxFontSizeMultiplier={1.5}>
          {dayNumber}
        </Text>
        {status === initialStatus ? icon : <EnteringIcon key={status}>{icon}</EnteringIcon>}
      </View>
    </Touchable>
  );
});

interface DayGridProps {
  enrollment: ChallengeEnrollment;
  onDayPress: DayCellProps['onPress'];
}

export function DayGrid({ enrollment, onDayPress }: DayGridProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {DAY_NUMBERS.map((dayNumber) => (
        <DayCell
          key={dayNumber}
          dayNumber={dayNumber}
          status={getDayStatus(enrollment, dayNumber, today)}
          columnCount={width < MIN_SEVEN_COLUMN_WIDTH ? 4 : 7}
          onPress={onDayPress}
        />
      ))}
    </View>
  );
}

/** Hidden from screen readers, which hear the status with each cell. */
export function DayGridLegend(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.values(STATUS_STYLES).map(({ icon, color, legend }) => (
        <View key={legend} style={styles.legendItem}>
          <Icon name={icon} size={15} color={color} />
          <Text variant="micro" color="textMuted">
            {legend}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -HALF_GAP },
  target: { padding: HALF_GAP },
  cell: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
  },
  ticked: { backgroundColor: colors.successSurface },
  open: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  today: { backgroundColor: colors.primary },
  locked: { backgroundColor: colors.stage },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
}));
