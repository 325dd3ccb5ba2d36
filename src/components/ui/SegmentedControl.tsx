import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { useIsNarrow } from './useIsNarrow';

/** More segments leave no room for a tick, and the border alone marks the selection. */
const MAX_TICKED_OPTION_COUNT = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Gives the track the lighter colour that suits a card. */
  isOnCard?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isOnCard = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasTick = options.length <= MAX_TICKED_OPTION_COUNT;
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  // Equal widths would wrap a long title.
  const flexBasis = hasLargeText || isNarrow ? 'auto' : 0;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOnCard && styles.cardTrack]}>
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
            style={[styles.segment, { flexBasis }]}
          >
            {isSelected && <View style={styles.selection} />}
            {isSelected && hasTick && <Icon name="checkmark" size={16} />}
            <Text
              variant="labelSmall"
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
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.track },
  cardTrack: { backgroundColor: colors.stage },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: sizes.target,
    minHeight: sizes.target,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
  },
  selection: {
    position: 'absolute',
    inset: 3,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1 },
}));
