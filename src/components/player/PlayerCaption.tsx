import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SHORT_CAPTION_LENGTH } from '@/engines/track/captions';
import { createThemedStyles, radii, sizes, spacing, type TextVariant } from '@/theme';

import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';

const TEXT_VARIANTS = {
  regular: { short: 'cue', long: 'title' },
  compact: { short: 'label', long: 'caption' },
} satisfies Record<string, Record<string, TextVariant>>;
/** Tall enough for the longest sentence, so that a caption neither resizes nor covers the video. */
const HEIGHTS = { regular: 80, compact: 56 };

/** The words that the coach is speaking. `children` replaces them. */
export function PlayerCaption({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const caption = usePlayerState((state) => state.caption);
  const { isLandscape, isCompact } = usePlayerLayout();
  const size = isCompact ? 'compact' : 'regular';
  return (
    <View style={[styles.area, { minHeight: HEIGHTS[size] }]}>
      {children ??
        (caption && (
          <View style={isLandscape && styles.pill}>
            <Text
              variant={
                TEXT_VARIANTS[size][caption.length > SHORT_CAPTION_LENGTH ? 'long' : 'short']
              }
              align="center"
            >
              {caption}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xs,
  },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
