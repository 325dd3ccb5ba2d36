import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDay } from '@/engines/progress/monthCalendar';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatPastDate } from '@/text/formatDate';
import { createThemedStyles, radii, sizes } from '@/theme';
import type { CalendarDate } from '@/types/calendar';

/** Seven columns share the width, so their text scales less than body text. */
const MAX_FONT_SCALE = 1.3;
const DAY_SIZE = 34;

interface DayProps extends CalendarDay {
  joinsPrevious: boolean;
  joinsNext: boolean;
  onPress: (date: CalendarDate) => void;
}

/** Memoized, because the month is listed again at every checkpoint of a workout. */
const Day = memo(function Day({
  date,
  isActive,
  isPartlyDone,
  joinsPrevious,
  joinsNext,
  onPress,
}: DayProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const isToday = date === today;
  const label = [
    formatPastDate(date, today, 'weekdayDayMonth'),
    isToday && 'today',
    isActive && 'active',
    isPartlyDone && 'unfinished workout',
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      disabled={date > today}
      onPress={() => onPress(date)}
      style={[styles.column, styles.target]}
    >
      {joinsPrevious && <View style={[styles.band, styles.bandStart]} />}
      {joinsNext && <View style={[styles.band, styles.bandEnd]} />}
      <View style={[styles.day, isActive && styles.active, isToday && styles.today]}>
        <Text
          variant={isActive || isToday ? 'labelSmall' : 'bodySmall'}
          color={isActive || isToday ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
      {isPartlyDone && <View style={styles.dot} />}
    </Touchable>
  );
});

interface CalendarWeekProps {
  days: CalendarDay[];
  onDayPress: (date: CalendarDate) => void;
}

/** One row of the month. Consecutive active days join into a band. */
export function CalendarWeek({ days, onDayPress }: CalendarWeekProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {days.map((day, dayIndex) =>
        day.isInMonth ? (
          <Day
            key={day.date}
            {...day}
            joinsPrevious={day.isActive && days[dayIndex - 1]?.isActive === true}
            joinsNext={day.isActive && days[dayIndex + 1]?.isActive === true}
            onPress={onDayPress}
          />
        ) : (
          <View key={day.date} style={styles.column} />
        ),
      )}
    </View>
  );
}

/** Hidden from screen readers, which hear the weekday with each day. */
export function WeekdayInitials({ days }: { days: CalendarDay[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.week}>
      {days.map(({ date }) => (
        <View key={date} style={styles.column}>
          <Text variant="micro" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDate(date, 'narrowWeekday')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  target: { minHeight: sizes.target },
  band: { position: 'absolute', height: DAY_SIZE, backgroundColor: colors.activeBand },
  // The overlap hides the seam between columns of fractional width.
  bandStart: { left: -1, right: '50%' },
  bandEnd: { left: '50%', right: 0 },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  active: { backgroundColor: colors.activeBand },
  dot: {
    position: 'absolute',
    bottom: -2,
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
}));
