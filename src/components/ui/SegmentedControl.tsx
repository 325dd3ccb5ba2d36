import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Large text needs each segment to be as wide as its own title.
  const flexBasis = useHasLargeText() ? 'auto' : 0;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            label={option.title}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selected]}
          >
            {isSelected && <Icon name="checkmark" size={18} />}
            <Text
              variant={options.length > 2 ? 'labelSmall' : 'label'}
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              style={styles.title}
            >
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.stage,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.target,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.stage,
  },
  selected: { backgroundColor: colors.card },
  title: { flexShrink: 1 },
}));
