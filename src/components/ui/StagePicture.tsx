import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { PICTURE_ASPECT_RATIO, colors, sizes } from '@/theme';

interface StagePictureProps {
  /** Shrinks the whole picture to this height. */
  maxHeight?: number;
  /** A ratio wider than 3:2 crops the empty space above and below a low pose. */
  aspectRatio?: number;
  /** A still or video that fills its parent. */
  children: ReactNode;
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
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, sizes.maxContentWidth, maxHeight * aspectRatio);
  return (
    <View style={[styles.frame, { width, height: width / aspectRatio }]}>
      <View style={{ width, height: width / PICTURE_ASPECT_RATIO }}>{children}</View>
      {width < windowWidth && <View style={styles.edgeFade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', justifyContent: 'center', overflow: 'hidden' },
  edgeFade: {
    position: 'absolute',
    inset: -12,
    boxShadow: `inset 0 0 12px 18px ${colors.stage}`,
  },
});
