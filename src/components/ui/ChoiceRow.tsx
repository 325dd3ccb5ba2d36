import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Choice } from './Choice';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

interface ChoiceRowProps {
  title: string;
  description?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  /** A picture or icon before the text. */
  leading?: ReactNode;
}

export function ChoiceRow({
  title,
  description,
  role = 'radio',
  isSelected,
  onPress,
  leading,
}: ChoiceRowProps): ReactElement {
  return (
    <Choice
      label={title}
      accessibilityHint={description}
      role={role}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="title">{title}</Text>
        {description && (
          <Text variant="bodySmall" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <SelectionMark shape={role} isSelected={isSelected} />
    </Choice>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
