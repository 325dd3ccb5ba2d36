import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { fitText } from './fitText';
import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';

const MAX_FONT_SIZES = { regular: 24, compact: 20 };

/** The words that the coach is speaking. `children` replaces them. */
export function PlayerCaption({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const caption = usePlayerState((state) => state.caption);
  const { isLandscape, isCompact, stageWidth, captionHeight } = usePlayerLayout();

  const textBox = {
    width: stageWidth - (isLandscape ? 4 : 2) * sizes.gutter,
    height: captionHeight - spacing.xs,
    maxFontSize: MAX_FONT_SIZES[isCompact ? 'compact' : 'regular'],
  };
  return (
    <View style={[styles.area, { minHeight: captionHeight }]}>
      {children ??
        (caption && (
          <View style={isLandscape && styles.pill}>
            <Text variant="cue" align="center" style={fitText(caption, textBox)}>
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
    paddingBottom: spacing.xxs,
  },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
