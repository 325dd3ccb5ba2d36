import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  /** The current value, at the end of the row. */
  value?: string;
  /** A word that marks the row, at its end. */
  badge?: string;
  icon?: IconName;
  /** A picture in place of `icon`; it makes the title bold. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the whole row a button. */
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  value,
  badge,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant={leading ? 'label' : 'body'} color={isDestructive ? 'error' : 'text'}>
            {title}
          </Text>
          {value && (
            <Text variant="bodySmall" color="textMuted" style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {badge && <Badge title={badge} tone="selected" />}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = [title, value, description, badge].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  value: { flexShrink: 1 },
});
