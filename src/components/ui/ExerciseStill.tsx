import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';

import { stillAssets } from '@/catalog/stillAssets';
import { PICTURE_ASPECT_RATIO, colors, radii, sizes } from '@/theme';

interface ExerciseStillProps {
  exerciseId: string;
  variant?: 'full' | 'thumbnail';
  style?: StyleProp<ImageStyle>;
}

/** A decorative 3:2 picture of an exercise. The text beside it names the exercise. */
export function ExerciseStill({
  exerciseId,
  variant = 'full',
  style,
}: ExerciseStillProps): ReactElement {
  return (
    <Image
      source={stillAssets[exerciseId]}
      contentFit="contain"
      accessibilityLabel=""
      aria-hidden
      style={[styles.still, styles[variant], style]}
    />
  );
}

const styles = StyleSheet.create({
  still: { aspectRatio: PICTURE_ASPECT_RATIO, backgroundColor: colors.stage },
  full: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  thumbnail: { width: 72, borderRadius: radii.thumbnail },
});
