import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSpareHeight } from '@/components/ui/useSpareHeight';
import { useRuntime } from '@/hooks/useRuntime';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useToday } from '@/hooks/useToday';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { spacing } from '@/theme';
import { RATINGS, type Rating, type Workout } from '@/types/workout';

import { RatingOption } from './RatingOption';
import { formatRatingSubtitle } from './ratingSummary';

/** The height that the question, its three options and Skip need. The picture gets the rest. */
const CONTENT_HEIGHT = 660;

export function RateScreen({ workout }: { workout: Workout }): ReactElement {
  const runtime = useRuntime();
  const today = useToday();
  const pictureHeight = useSpareHeight(CONTENT_HEIGHT);
  const isCompact = pictureHeight === undefined;

  function submitRating(rating: Rating | undefined): void {
    rateWorkout(runtime, workout.id, rating);
    router.dismissTo('/');
  }

  useSystemBack(() => submitRating(undefined));

  return (
    <Screen
      hero={
        !isCompact && (
          <View style={styles.picture}>
            <ExercisePicture
              exerciseId="childs-pose"
              variant="stage"
              style={{ maxHeight: pictureHeight }}
            />
          </View>
        )
      }
      footer={<Button title="Skip" variant="link" onPress={() => submitRating(undefined)} />}
    >
      <View style={styles.heading}>
        <Text variant="overline" align="center">
          {workout.status === 'completed' ? 'Workout complete' : 'Thanks for showing up'}
        </Text>
        <Text variant={isCompact ? 'headline' : 'display'} role="heading" align="center">
          How did that feel?
        </Text>
        <Text variant={isCompact ? 'bodySmall' : 'body'} color="textMuted" align="center">
          {formatRatingSubtitle(workout, today)}
        </Text>
      </View>
      {RATINGS.map((rating) => (
        <RatingOption
          key={rating}
          rating={rating}
          isCompact={isCompact}
          onPress={() => submitRating(rating)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { paddingBottom: spacing.lg },
  heading: { gap: spacing.xxs, paddingVertical: spacing.xs },
});
