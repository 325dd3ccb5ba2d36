import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { playHaptic, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { FADE_IN } from './useEntrance';

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  useEffect(() => playHaptic('error'), [message]);
  return (
    <Animated.View role="alert" entering={FADE_IN} style={styles.row}>
      <Icon name="alert-circle" size={20} color="error" />
      <Text variant="labelSmall" color="error" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  message: { flexShrink: 1 },
});
