import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { Segment } from '@/engines/workout/segments';
import { formatMinutes } from '@/text/format';
import { createThemedStyles, durationsMs, radii, spacing } from '@/theme';

import { usePlayerState } from './usePlayer';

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
function ExerciseBars(): ReactElement {
  const styles = useStyles();
  const { exercises, finishedExerciseIds: finishedIds } = usePlayerState((state) => state.workout);
  const segment = usePlayerState((state) => state.segment);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Exercises finished"
      aria-valuemin={0}
      aria-valuemax={exercises.length}
      aria-valuenow={finishedIds.length}
      style={styles.bars}
    >
      {exercises.map(({ exerciseId }) => (
        <View key={exerciseId} style={styles.bar}>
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

export function WorkoutProgress(): ReactElement {
  const styles = useStyles();
  const timeLeft = usePlayerState(({ segment, timeline, positionSeconds }) =>
    segment.item ? formatMinutes(timeline.durationSeconds - positionSeconds) : undefined,
  );
  return (
    <View style={styles.row}>
      <ExerciseBars />
      {timeLeft && (
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {`${timeLeft} left`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 24 },
  bars: { flex: 1, flexDirection: 'row', gap: 3 },
  bar: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
