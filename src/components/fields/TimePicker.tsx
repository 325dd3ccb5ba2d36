import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createContext, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getTimeOfDay, toReferenceInstant } from '@/engines/profile/timeOfDay';
import { formatTime } from '@/text/formatDate';
import { useTheme } from '@/theme';
import type { TimeOfDay } from '@/types/calendar';

export interface TimePickerProps {
  label: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

/** Android's picker is a dialog, and iOS's a wheel on the page. Both use the phone's own clock. */
function SystemTimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  const { name: themeName } = useTheme();
  const pickerProps = {
    mode: 'time',
    value: toReferenceInstant(time),
    onValueChange: (_: unknown, instant: Date) => onChange(getTimeOfDay(instant)),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <ListCard>
        <ListRow
          title={label}
          value={formatTime(time)}
          icon="time-outline"
          onPress={() => DateTimePickerAndroid.open(pickerProps)}
        />
      </ListCard>
    );
  }
  return (
    <Card style={styles.card}>
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        themeVariant={themeName}
        accessibilityLabel={label}
      />
    </Card>
  );
}

/** The time picker. An entry point on a platform that has none provides another. */
export const TimePickerContext = createContext<ComponentType<TimePickerProps>>(SystemTimePicker);

const styles = StyleSheet.create({
  card: { alignItems: 'center', overflow: 'hidden', paddingHorizontal: 0, paddingVertical: 0 },
});
