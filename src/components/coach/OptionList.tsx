import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export interface ListOption {
  title: string;
  description?: string;
  icon: IconName;
}

interface OptionListProps<Value extends string> {
  label: string;
  values: readonly Value[];
  options: Record<Value, ListOption>;
  selectedValue: Value;
  /** Also called for the value that is selected already. */
  onSelect: (value: Value) => void;
}

/** A card of radio buttons, one line each. */
export function OptionList<Value extends string>({
  label,
  values,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.card}>
      {values.map((value) => {
        const { title, description, icon } = options[value];
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            label={title}
            accessibilityHint={description}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onSelect(value)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <Icon name={icon} color="accent" />
            <View style={styles.texts}>
              <SplitRow>
                <Text variant="label">{title}</Text>
                <Text variant="caption" color="textMuted">
                  {description}
                </Text>
              </SplitRow>
            </View>
            <SelectionMark shape="radio" isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardSurface }) => ({
  card: { ...cardSurface, padding: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.option,
  },
  selectedRow: { backgroundColor: colors.selected },
  texts: { flex: 1 },
}));
