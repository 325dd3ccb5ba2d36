import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';

interface TopBarProps {
  title?: string;
  overline?: string;
  /** For a `Screen` whose `heroColor` is `primarySurface`. */
  isOnPrimarySurface?: boolean;
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  /** Replaces `title`. */
  children?: ReactNode;
}

export function TopBar({
  title,
  overline,
  isOnPrimarySurface = false,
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
        variant={isOnPrimarySurface ? 'overlay' : 'card'}
        onPress={onLeadingPress}
      />
      <View style={styles.center}>
        {children}
        {overline && (
          <Text variant="overline" color={isOnPrimarySurface ? 'onPrimarySurfaceMuted' : 'accent'}>
            {overline}
          </Text>
        )}
        {title && (
          <Text
            variant="barTitle"
            role="heading"
            color={isOnPrimarySurface ? 'onPrimarySurface' : 'text'}
          >
            {title}
          </Text>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  center: { flex: 1 },
  trailing: { minWidth: sizes.target, alignItems: 'flex-end' },
});
