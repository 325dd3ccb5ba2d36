import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { Segment } from '@/engines/workout/segments';
import { hasReachedCompletion } from '@/engines/workout/workout';
import { usePlayerController, usePlayerState } from '@/hooks/usePlayer';
import { sizes, spacing } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';
import { WorkoutProgress } from './WorkoutProgress';

/** A longer title would take a second line from the video. */
const MAX_LARGE_TITLE_LENGTH = 15;

function getTitle(segment: Segment, isComplete: boolean): string {
  switch (segment.kind) {
    case 'introduction':
      return segment.startSeconds === 0 ? 'Get ready' : 'Rest';
    case 'rest':
      return 'Rest';
    case 'sideSwitch':
      return 'Switch sides';
    case 'work':
      return segment.item.exercise.name;
    case 'closing':
      return isComplete ? 'Well done' : "That's the end";
  }
}

export function PlayerHeader({ onClose }: { onClose: () => void }): ReactElement {
  const { workout } = usePlayerController();
  const { exercises } = workout;
  const isComplete = usePlayerState(({ finishedExerciseIds }) =>
    hasReachedCompletion({ ...workout, finishedExerciseIds }),
  );
  const segment = usePlayerState((state) => state.segment);
  const { isCompact } = usePlayerLayout();
  const title = getTitle(segment, isComplete);
  const exerciseIndex = exercises.findIndex(
    ({ exerciseId }) => exerciseId === segment.item?.exercise.id,
  );

  return (
    <View style={styles.header}>
      <TopBar
        leading="close"
        onLeadingPress={onClose}
        trailing={
          segment.item && (
            <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
              {`${exerciseIndex + 1} of ${exercises.length}`}
            </Text>
          )
        }
      >
        <Text
          variant="headline"
          role="heading"
          align="center"
          style={(isCompact || title.length > MAX_LARGE_TITLE_LENGTH) && styles.compact}
        >
          {title}
        </Text>
      </TopBar>
      <WorkoutProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  compact: { fontSize: 22, lineHeight: 24 },
});
