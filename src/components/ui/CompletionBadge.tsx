import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { durationsMs, playHaptic, useTheme } from '@/theme';

import { useEntrance } from './useEntrance';

const SIZE = 84;
const VIEW_BOX = '-64 -64 128 128';
const RAY_ANGLES = [0, 60, 120, 180, 240, 300];

/** A tick in a burst of rays. With `isAnimated` it pops in with a success haptic. */
export function CompletionBadge({ isAnimated }: { isAnimated: boolean }): ReactElement {
  const { colors } = useTheme();
  const tickEntrance = useEntrance(ZoomIn.duration(durationsMs.completionTick));
  const raysEntrance = useEntrance(
    ZoomIn.duration(durationsMs.completionRays).delay(durationsMs.completionTick / 2),
  );

  useEffect(() => {
    if (isAnimated) playHaptic('success');
  }, [isAnimated]);

  return (
    <View aria-hidden style={styles.badge}>
      <Animated.View entering={isAnimated ? raysEntrance : undefined} style={styles.layer}>
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          {RAY_ANGLES.map((angle) => (
            <G key={angle} transform={`rotate(${angle})`}>
              <Line
                x1={0}
                y1={-50}
                x2={0}
                y2={-59}
                stroke={colors.decoration}
                strokeWidth={4}
                strokeLinecap="round"
              />
              <Circle cx={27} cy={-46} r={2.5} fill={colors.activeBand} />
            </G>
          ))}
        </Svg>
      </Animated.View>
      <Animated.View entering={isAnimated ? tickEntrance : undefined} style={styles.layer}>
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
          <Circle r={39} fill={colors.onPrimarySurface} />
          <Path
            d="M-14 2 L-5 12 L15 -12"
            fill="none"
            stroke={colors.primarySurface}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', width: SIZE, height: SIZE },
  layer: { position: 'absolute', top: 0, left: 0 },
});
