import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface CoachSectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function CoachSection({ title, note, children }: CoachSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
      {note && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, paddingTop: spacing.xxs } });
