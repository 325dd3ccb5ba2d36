import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { catalog } from '@/catalog/catalog';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { plotSparkline, toLinePath } from '@/engines/progress/chartLayout';
import type { ExerciseTrend } from '@/engines/progress/exerciseTrends';
import { spacing, useTheme } from '@/theme';

import { formatTrend } from './progressText';

const WIDTH = 56;
const HEIGHT = 28;
const DOT_RADIUS = 3.5;
const AREA = { left: 2, right: WIDTH - DOT_RADIUS, top: DOT_RADIUS, bottom: HEIGHT - DOT_RADIUS };
/** Below this screen width, in points of unscaled text, the name needs the picture's room. */
const MIN_WIDTH_WITH_PICTURE = 360;

function Sparkline({ amounts }: { amounts: number[] }): ReactElement {
  const { colors } = useTheme();
  const points = plotSparkline(amounts, AREA);
  const lastPoint = points.at(-1);
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path
        d={toLinePath(points)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {lastPoint && (
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colors.primary} />
      )}
    </Svg>
  );
}

/** Memoized, so that a finished exercise renders only its own row. */
export const ExerciseTrendRow = memo(function ExerciseTrendRow(trend: ExerciseTrend): ReactElement {
  const exercise = catalog.getExercise(trend.exerciseId);
  const { width, fontScale } = useWindowDimensions();
  const hasPicture = width / fontScale >= MIN_WIDTH_WITH_PICTURE;
  return (
    <ListRow
      title={exercise.name}
      description={formatTrend(exercise, trend)}
      leading={hasPicture && <ExerciseThumbnail exerciseId={exercise.id} />}
      trailing={
        <View aria-hidden style={styles.trailing}>
          <Sparkline amounts={trend.recentAmounts} />
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
      }
      onPress={() => router.navigate(`/exercise-progress/${exercise.id}`)}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
