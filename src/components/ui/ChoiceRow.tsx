import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  title: string;
  description?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  /** A picture or icon before the text. */
  leading?: ReactNode;
}

/** Returns the border and fill of a choice of any shape. */
export function getChoiceSurface(isSelected: boolean): StyleProp<ViewStyle> {
  return [styles.surface, isSelected && styles.selected];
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
    <Touchable
      label={title}
      accessibilityHint={description}
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[getChoiceSurface(isSelected), styles.row]}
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderRadius: radii.option,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
