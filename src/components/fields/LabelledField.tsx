import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineError } from '@/components/ui/InlineError';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface LabelledFieldProps {
  label: string;
  isOptional?: boolean;
  error?: string;
  children: ReactNode;
}

/** Text inputs with their visible label above and their error below. */
export function LabelledField({
  label,
  isOptional = false,
  error,
  children,
}: LabelledFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <SplitRow style={styles.labels}>
        <Text variant="label">{label}</Text>
        {isOptional && (
          <Text variant="caption" color="textMuted">
            Optional
          </Text>
        )}
      </SplitRow>
      {children}
      {error && <InlineError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingTop: spacing.xs },
  labels: { paddingHorizontal: spacing.xxs },
});
