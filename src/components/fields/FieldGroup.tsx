import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { InlineError } from '@/components/ui/InlineError';
import { spacing } from '@/theme';

interface FieldGroupProps {
  label: string;
  role?: 'radiogroup' | 'group';
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A list of choices. The error comes first, because the list can be taller than the screen. */
export function FieldGroup({
  label,
  role = 'radiogroup',
  error,
  style,
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View style={styles.stack}>
      {error && <InlineError message={error} />}
      <View role={role} aria-label={label} style={[styles.stack, style]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
