import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

/** The look of a card, for a card that is itself a control. */
export const cardSurface: ViewStyle = {
  backgroundColor: colors.card,
  borderRadius: radii.card,
  boxShadow: shadows.card,
};

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[cardSurface, styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
