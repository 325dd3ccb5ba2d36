import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldGroup } from '@/components/fields/FieldGroup';
import { Choice } from '@/components/ui/Choice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { WEEK_DAYS } from '@/engines/calendar/dates';
import { formatCount } from '@/text/format';
import { spacing } from '@/theme';
import type { WeekDay } from '@/types/calendar';
import { SESSIONS_PER_WEEK_OPTIONS } from '@/types/profile';

import type { SettingsValues } from './SettingsFormScreen';
import { getShortWeekDayName, getWeekDayName } from './settingsLabels';

const MIN_DAY_COUNT = Math.min(...SESSIONS_PER_WEEK_OPTIONS);
const MAX_DAY_COUNT = Math.max(...SESSIONS_PER_WEEK_OPTIONS);

function validateWeekDays({ length: dayCount }: WeekDay[]): string | true {
  if (dayCount < MIN_DAY_COUNT) return `Choose at least ${MIN_DAY_COUNT} days`;
  return dayCount <= MAX_DAY_COUNT || `Choose up to ${MAX_DAY_COUNT} days, and keep one for rest`;
}

export function WeekDaysField(): ReactElement {
  const { field, fieldState } = useController<SettingsValues, 'weekDays'>({
    name: 'weekDays',
    rules: { validate: validateWeekDays },
  });

  function toggleWeekDay(toggledDay: WeekDay): void {
    const selectedDays = field.value.includes(toggledDay)
      ? field.value.filter((day) => day !== toggledDay)
      : WEEK_DAYS.filter((day) => day === toggledDay || field.value.includes(day));
    field.onChange(selectedDays);
  }

  return (
    <>
      <SectionHeader
        title="Workout days"
        detail={`${formatCount(field.value.length, 'day')} a week`}
      />
      <FieldGroup
        label="Workout days"
        role="group"
        error={fieldState.error?.message}
        style={styles.days}
      >
        {WEEK_DAYS.map((weekDay) => {
          const isSelected = field.value.includes(weekDay);
          return (
            <Choice
              key={weekDay}
              label={getWeekDayName(weekDay)}
              role="checkbox"
              isSelected={isSelected}
              onPress={() => toggleWeekDay(weekDay)}
              style={styles.day}
            >
              <Text variant="label">{getShortWeekDayName(weekDay)}</Text>
              <SelectionMark shape="checkbox" isSelected={isSelected} />
            </Choice>
          );
        })}
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Seven 48-point targets do not fit one row of a phone, so they wrap as four and three.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  day: { minWidth: '22.8%', alignItems: 'center', gap: spacing.xxs, padding: spacing.xs },
});
