import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useIsWide } from './useIsWide';

interface ColumnsProps {
  first: ReactNode;
  /** The second column. */
  children: ReactNode;
}

/** Two stacks of content: side by side in a wide window, and otherwise one above the other. */
export function Columns({ first, children }: ColumnsProps): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={[styles.stack, styles.growing, isWide && styles.row]}>
      <View style={[styles.stack, isWide && styles.half]}>{first}</View>
      <View style={[styles.stack, isWide ? styles.half : styles.growing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: spacing.xl },
  half: { flex: 1 },
});
