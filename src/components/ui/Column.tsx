import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/theme';

const styles = StyleSheet.create({
  layout: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: sizes.gutter,
  },
  gap: { gap: spacing.sm },
});

/** The content column: gutters on a phone, a centred maximum width on a tablet. */
export const columnLayout: ViewStyle = styles.layout;

export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View style={[columnLayout, styles.gap, style]} {...props} />;
}
