import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PHASE_LABELS } from '@/text/workoutNames';
import { sizes, spacing } from '@/theme';

import { formatWeekPosition } from './programmeText';
import { useProgrammePosition } from './useProgramme';
import { WeekBars } from './WeekBars';

/** The top row of Home. */
export function ProgrammeLink(): ReactElement {
  const position = useProgrammePosition();
  const text = position.isFinished
    ? 'Programme complete'
    : `${PHASE_LABELS[position.phase]} · ${formatWeekPosition(position)}`;
  return (
    <Touchable
      label={`Your programme: ${text}`}
      onPress={() => router.navigate('/programme')}
      style={styles.row}
    >
      <Text variant="overline" style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={14} color="accent" />
      <View style={styles.bars}>
        <WeekBars position={position} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, minHeight: sizes.target },
  text: { flexShrink: 1 },
  bars: { flex: 1, maxWidth: 120, marginLeft: 'auto', paddingLeft: spacing.xs, overflow: 'hidden' },
});
