import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName, type TextVariant } from '@/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  variant?: TextVariant;
  detail?: string;
  detailColor?: ColorName;
}

/** A heading with an optional detail at the end of its line. The detail wraps at large text sizes. */
export function SectionHeader({
  title,
  variant = 'title',
  detail,
  detailColor = 'textMuted',
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant={variant} role="heading" style={styles.text}>
        {title}
      </Text>
      {detail && (
        <Text
          variant={detailColor === 'textMuted' ? 'caption' : 'labelSmall'}
          color={detailColor}
          style={styles.text}
        >
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
