import { createElement, use, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DEFAULT_REMINDER_TIME } from '@/engines/profile/timeOfDay';
import { formatTime } from '@/text/formatDate';
import { spacing } from '@/theme';
import type { TimeOfDay } from '@/types/calendar';

import type { AnswerValues } from './answerValues';
import { FieldGroup } from './FieldGroup';
import { TimePickerContext } from './TimePicker';

const PRESETS: { title: string; time: TimeOfDay; icon: IconName }[] = [
  { title: 'Morning', time: '07:30', icon: 'partly-sunny-outline' },
  { title: 'Midday', time: '12:30', icon: 'sunny-outline' },
  { title: 'Evening', time: DEFAULT_REMINDER_TIME, icon: 'moon-outline' },
];

export function ReminderTimeField(): ReactElement {
  const { field } = useController<AnswerValues, 'reminderTime'>({ name: 'reminderTime' });
  const timePicker = use(TimePickerContext);
  const [timeBeforeOff, setTimeBeforeOff] = useState(DEFAULT_REMINDER_TIME);

  function toggleReminder(): void {
    if (field.value) setTimeBeforeOff(field.value);
    field.onChange(field.value ? null : timeBeforeOff);
  }

  return (
    <>
      <FieldGroup label="Time of day" style={styles.presets}>
        {PRESETS.map(({ title, time, icon }) => {
          const isSelected = time === field.value;
          return (
            <Choice
              key={time}
              label={`${title}, ${formatTime(time)}`}
              role="radio"
              isSelected={isSelected}
              onPress={() => field.onChange(time)}
              style={styles.preset}
            >
              <Icon name={isSelected ? 'checkmark-circle' : icon} size={26} />
              <Text variant="labelSmall">{title}</Text>
              <Text variant="caption" color="textMuted">
                {formatTime(time)}
              </Text>
            </Choice>
          );
        })}
      </FieldGroup>
      {field.value &&
        createElement(timePicker, {
          label: 'Remind me around',
          time: field.value,
          onChange: field.onChange,
        })}
      <ChoiceRow
        title="No reminder"
        role="checkbox"
        leading={<Icon name="notifications-off-outline" />}
        isSelected={!field.value}
        onPress={toggleReminder}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  preset: { flexGrow: 1, alignItems: 'center', gap: 2, padding: spacing.sm },
});
