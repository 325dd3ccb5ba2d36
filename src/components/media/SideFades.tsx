import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PICTURE_ASPECT_RATIO, useTheme } from '@/theme';

const FADE_FRACTION = 0.05;
/** Pairs of a horizontal offset and the opacity of the stage colour there. */
const GRADIENT_STOPS = [
  [0.005, 1],
  [FADE_FRACTION, 0],
  [1 - FADE_FRACTION, 0],
  [0.995, 1],
];

/** Softens the cropped ends of the mat when a 3:2 picture is narrower than the frame around it. */
export function SideFades(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const [hasSideGaps, setHasSideGaps] = useState(false);

  function measureGaps({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHasSideGaps(layout.width > Math.ceil(layout.height * PICTURE_ASPECT_RATIO));
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={measureGaps}>
      {hasSideGaps && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${PICTURE_ASPECT_RATIO * 100} 100`}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              {GRADIENT_STOPS.map(([offset, opacity]) => (
                <Stop key={offset} offset={offset} stopColor={colors.stage} stopOpacity={opacity} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect
            x={-0.5}
            width={PICTURE_ASPECT_RATIO * 100 + 1}
            height={100}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      )}
    </View>
  );
}
