import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { getYear, listMonthStarts } from '@/engines/calendar/months';
import type { MonthRange } from '@/engines/progress/monthCalendar';
import { formatDate } from '@/text/formatDate';
import { spacing } from '@/theme';
import type { CalendarDate } from '@/types/calendar';

interface MonthSheetProps {
  month: CalendarDate;
  range: MonthRange;
  onSelect: (month: CalendarDate) => void;
  onClose: () => void;
}

/** Reaches any month of the history in two taps. */
export function MonthSheet({ month, range, onSelect, onClose }: MonthSheetProps): ReactElement {
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  const lastYear = getYear(range.last);
  const yearCount = lastYear - getYear(range.first) + 1;
  const years = Array.from({ length: yearCount }, (_, yearIndex) => lastYear - yearIndex);
  const isInRange = (option: CalendarDate): boolean =>
    option >= range.first && option <= range.last;

  return (
    <Sheet
      title="Go to a month"
      onClose={onClose}
      actions={<Button title="Close" variant="link" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label="Year" style={styles.years}>
        {years.map((year) => (
          <Chip
            key={year}
            title={String(year)}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </View>
      <View style={styles.months}>
        {listMonthStarts(selectedYear).map((option) => (
          <Button
            key={option}
            title={formatDate(option, 'shortMonth')}
            label={`${formatDate(option, 'monthYear')}${option === month ? ', selected' : ''}`}
            variant={isInRange(option) ? 'tonal' : 'link'}
            icon={option === month ? 'checkmark' : undefined}
            isDisabled={!isInRange(option)}
            onPress={() => onSelect(option)}
            style={styles.month}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xxs },
});
