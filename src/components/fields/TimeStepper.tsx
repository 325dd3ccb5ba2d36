import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getTimePart, stepTime, type TimePart } from '@/engines/profile/timeOfDay';
import { playHaptic, spacing } from '@/theme';
import type { TimeOfDay } from '@/types/calendar';

const STEP_LABELS: Record<TimePart, string> = { hour: 'One hour', minute: 'Five minutes' };

interface TimeStepperProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

function TimePartStepper({
  time,
  part,
  onChange,
}: TimeStepperProps & { part: TimePart }): ReactElement {
  function applyStep(direction: 1 | -1): void {
    const steppedTime = stepTime(time, part, direction);
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(steppedTime);
    onChange(steppedTime);
  }

  return (
    <View style={styles.part}>
      <IconButton
        icon="chevron-up"
        variant="tonal"
        label={`${STEP_LABELS[part]} later`}
        onPress={() => applyStep(1)}
      />
      <Text variant="figureLarge" style={styles.digits}>
        {getTimePart(time, part)}
      </Text>
      <IconButton
        icon="chevron-down"
        variant="tonal"
        label={`${STEP_LABELS[part]} earlier`}
        onPress={() => applyStep(-1)}
      />
    </View>
  );
}

export function TimeStepper(props: TimeStepperProps): ReactElement {
  return (
    <Card role="group" aria-label={`Reminder at ${props.time}`} style={styles.card}>
      <TimePartStepper part="hour" {...props} />
      <Text variant="figureLarge" color="textMuted" aria-hidden>
        :
      </Text>
      <TimePartStepper part="minute" {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  part: { alignItems: 'center', gap: spacing.xxs, minWidth: 80 },
  digits: { fontVariant: ['tabular-nums'] },
});
