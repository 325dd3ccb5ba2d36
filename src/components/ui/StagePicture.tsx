import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions, type ViewStyle } from 'react-native';

import { PICTURE_ASPECT_RATIO, sizes, useTheme } from '@/theme';

interface StagePictureProps {
  /** Shrinks the whole picture to this height. */
  maxHeight?: number;
  /** A ratio wider than 3:2 crops the empty space above and below a low pose. */
  aspectRatio?: number;
  /** A still or video that fills its parent. */
  children: ReactNode;
}

const FADE_WIDTH_RATIO = 0.04;

function getEdgeFade(pictureWidth: number, color: string): ViewStyle {
  const blur = Math.round(pictureWidth * FADE_WIDTH_RATIO);
  return {
    position: 'absolute',
    inset: -blur,
    boxShadow: `inset 0 0 ${blur}px ${blur * 1.8}px ${color}`,
  };
}

/**
 * Centres a picture on a stage-coloured, full-width panel. The mat runs off the picture's sides, so
 * those fade out when the picture is narrower than the screen.
 */
export function StagePicture({
  maxHeight = Infinity,
  aspectRatio = PICTURE_ASPECT_RATIO,
  children,
}: StagePictureProps): ReactElement {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, sizes.maxContentWidth, maxHeight * aspectRatio);
  return (
    <View style={[styles.frame, { width, height: width / aspectRatio }]}>
      <View style={{ width, height: width / PICTURE_ASPECT_RATIO }}>{children}</View>
      {width < windowWidth && <View style={getEdgeFade(width, colors.stage)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', justifyContent: 'center', overflow: 'hidden' },
});
