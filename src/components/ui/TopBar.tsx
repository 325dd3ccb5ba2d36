import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';

interface TopBarProps {
  title?: string;
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  /** Replaces `title`. */
  children?: ReactNode;
}

export function TopBar({
  title,
  leading = 'back',
  onLeadingPress = goBack,
  trailing,
  children,
}: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={leading === 'back' ? 'Back' : 'Close'}
        onPress={onLeadingPress}
      />
      <View style={styles.center}>
        {children}
        {title && (
          <Text variant="title" role="heading" align="center" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  center: { flex: 1 },
  trailing: { minWidth: sizes.target, alignItems: 'flex-end' },
});
