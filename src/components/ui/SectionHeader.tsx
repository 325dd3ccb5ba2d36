import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, type TextVariant } from '@/theme';

import { SplitRow } from './SplitRow';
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
    <SplitRow>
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
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
