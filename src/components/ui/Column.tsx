import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/theme';

/** The content column: gutters on a phone, a centred maximum width on a tablet. */
export const columnLayout: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  paddingHorizontal: sizes.gutter,
};

export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View style={[columnLayout, styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
