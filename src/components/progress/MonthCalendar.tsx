import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { DAYS_PER_WEEK } from '@/engines/calendar/dates';
import { addCalendarMonths } from '@/engines/calendar/months';
import { getMonthRange, listCalendarWeeks } from '@/engines/progress/monthCalendar';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/text/format';
import { formatDate } from '@/text/formatDate';
import { sizes, spacing, useTheme } from '@/theme';
import type { CalendarDate } from '@/types/calendar';
import type { History } from '@/types/history';

import { CalendarWeek, WeekdayInitials } from './CalendarWeek';
import { DayActivitySheet } from './DayActivitySheet';
import { MonthSheet } from './MonthSheet';

export function MonthCalendar({ history }: { history: History }): ReactElement {
  const { cardSurface } = useTheme();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<CalendarDate>();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const [hasNavigated, setHasNavigated] = useState(false);

  const range = useMemo(() => getMonthRange(history, today), [history, today]);
  const month =
    selectedMonth !== undefined && selectedMonth < range.last ? selectedMonth : range.last;
  const weeks = useMemo(() => listCalendarWeeks(history, month, today), [history, month, today]);
  const activeDayCount = weeks.flat().filter((day) => day.isActive).length;
  const title = formatDate(month, 'monthYear');
  // On a narrow screen the card grows into the gutters, so that its days stay large enough to tap.
  const minWidth = Math.min(useWindowDimensions().width, DAYS_PER_WEEK * sizes.target);
  useAnnouncement(hasNavigated ? title : undefined);

  function selectMonth(nextMonth: CalendarDate): void {
    // The current month is no selection, so that the calendar follows today into the next one.
    setSelectedMonth(nextMonth === range.last ? undefined : nextMonth);
    setHasNavigated(true);
    setIsMonthSheetOpen(false);
  }

  return (
    <View style={[cardSurface, styles.card, { minWidth }]}>
      <View style={styles.header}>
        <Touchable
          label={`${title}, ${formatCount(activeDayCount, 'active day')}`}
          accessibilityHint="Chooses another month"
          onPress={() => setIsMonthSheetOpen(true)}
          style={styles.month}
        >
          <View style={styles.titleLine}>
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
            <Icon name="chevron-down" size={16} />
          </View>
          <Text variant="caption" color={activeDayCount > 0 ? 'success' : 'textMuted'}>
            {activeDayCount} active
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          isDisabled={month <= range.first}
          onPress={() => selectMonth(addCalendarMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          isDisabled={month >= range.last}
          onPress={() => selectMonth(addCalendarMonths(month, 1))}
        />
      </View>
      <View style={[styles.days, { minWidth }]}>
        <WeekdayInitials days={weeks[0] ?? []} />
        {weeks.map((days) => (
          <CalendarWeek key={days[0]?.date} days={days} onDayPress={setSelectedDate} />
        ))}
      </View>
      {isMonthSheetOpen && (
        <MonthSheet
          month={month}
          range={range}
          onSelect={selectMonth}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
      {selectedDate && (
        <DayActivitySheet
          history={history}
          date={selectedDate}
          onClose={() => setSelectedDate(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  days: { alignSelf: 'center', width: '96%' },
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  month: { flex: 1, justifyContent: 'center', minHeight: sizes.target, paddingLeft: spacing.lg },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flexShrink: 1 },
});
