import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { RATING_LABELS } from '@/text/labels';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '@/theme';
import type { Rating } from '@/types/workout';

const RATING_DETAILS: Record<Rating, { icon: IconName; description: string }> = {
  tooEasy: { icon: 'trending-up', description: 'Adds about 15% to each exercise next time.' },
  justRight: {
    icon: 'checkmark',
    description: 'Keeps things as they are. Twice in a row adds 5%.',
  },
  tooHard: { icon: 'trending-down', description: 'Takes about 15% off each exercise next time.' },
};

interface RatingOptionProps {
  rating: Rating;
  /** Fits all three options on a short screen. */
  isCompact: boolean;
  onPress: () => void;
}

export function RatingOption({ rating, isCompact, onPress }: RatingOptionProps): ReactElement {
  const { cardSurface } = useTheme();
  const styles = useStyles();
  const { icon, description } = RATING_DETAILS[rating];
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      label={RATING_LABELS[rating]}
      accessibilityHint={description}
      haptic="selection"
      onPress={onPress}
      style={[cardSurface, styles.option, isCompact && styles.compact]}
    >
      {!hasLargeText && (
        <View style={[styles.icon, isCompact && styles.compactIcon]}>
          <Icon name={icon} size={26} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant={isCompact ? 'title' : 'figure'}>{RATING_LABELS[rating]}</Text>
        <Text variant="bodySmall" color="textMuted">
          {description}
        </Text>
      </View>
      {!isNarrow && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  compact: { padding: spacing.sm },
  icon: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  compactIcon: { width: sizes.target, height: sizes.target },
  texts: { flex: 1 },
}));
