import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp } from 'react-native';

import { stillAssets } from '@/catalog/stillAssets';
import { PICTURE_ASPECT_RATIO, createThemedStyles, sizes } from '@/theme';

interface ExerciseStillProps {
  exerciseId: string;
  variant?: 'full' | 'fill';
  /** Shrinks the whole picture to this height; it is never cropped. */
  maxHeight?: number;
  style?: StyleProp<ImageStyle>;
}

/** A decorative 3:2 picture of an exercise. The text beside it names the exercise. */
export function ExerciseStill({
  exerciseId,
  variant = 'full',
  maxHeight,
  style,
}: ExerciseStillProps): ReactElement {
  const styles = useStyles();
  // Yoga derives the height from the width before it applies maxWidth, so both are limited.
  const heightLimit = maxHeight !== undefined && {
    maxHeight: Math.min(maxHeight, sizes.maxContentWidth / PICTURE_ASPECT_RATIO),
    maxWidth: Math.min(maxHeight * PICTURE_ASPECT_RATIO, sizes.maxContentWidth),
  };
  return (
    <Image
      source={stillAssets.light[exerciseId]}
      contentFit="contain"
      accessibilityLabel=""
      aria-hidden
      style={[styles.still, styles[variant], heightLimit, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  still: { backgroundColor: colors.stage },
  full: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  fill: { position: 'absolute', width: '100%', height: '100%' },
}));
