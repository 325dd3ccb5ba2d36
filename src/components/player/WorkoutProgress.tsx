import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { isResting } from '@/engines/workout/playbackState';
import type { Segment } from '@/engines/workout/segments';
import { usePlayerController, usePlayerState } from '@/hooks/usePlayer';
import { createThemedStyles, durationsMs, radii, spacing } from '@/theme';

/** Returns the share of its exercise that lies before `segment`. */
function getPlayedFraction({ item, startSeconds }: Segment): number {
  return item ? (startSeconds - item.startSeconds) / (item.endSeconds - item.startSeconds) : 0;
}

function CurrentFill({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.fill,
        {
          width: `${fraction * 100}%`,
          transitionProperty: 'width',
          transitionDuration: isMotionReduced ? 0 : durationsMs.page,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}

/** One bar for each exercise of the whole workout. A skipped exercise stays empty. */
export function WorkoutProgress(): ReactElement {
  const styles = useStyles();
  const { exercises } = usePlayerController().workout;
  const segment = usePlayerState((state) => state.segment);
  const finishedIds = usePlayerState((state) => state.finishedExerciseIds);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Exercises finished"
      aria-valuemin={0}
      aria-valuemax={exercises.length}
      aria-valuenow={finishedIds.length}
      style={styles.row}
    >
      {exercises.map(({ exerciseId }) => (
        <View key={exerciseId} style={[styles.bar, isResting(segment) && styles.restingBar]}>
          {exerciseId === segment.item?.exercise.id ? (
            <CurrentFill fraction={getPlayedFraction(segment)} />
          ) : (
            finishedIds.includes(exerciseId) && <View style={styles.fill} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xxs },
  bar: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  restingBar: { backgroundColor: colors.card },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
