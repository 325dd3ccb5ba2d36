import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  card: { fill: 'card', content: 'accent' },
  selected: { fill: 'selected', content: 'primary' },
  success: { fill: 'successSurface', content: 'success' },
} satisfies Record<string, Record<'fill' | 'content', ColorName>>;

interface BadgeProps {
  title: string;
  icon?: IconName;
  /** `card` stands on a stage or a picture; the others on a card or the page. */
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
}

/** A small pill that states a fact. It is not a control. */
export function Badge({ title, icon, tone = 'card', style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={15} color={content} />}
      <Text variant="badge" color={content} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 28,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.cell,
  },
  title: { flexShrink: 1 },
});
