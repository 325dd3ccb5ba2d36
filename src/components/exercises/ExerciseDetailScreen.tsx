import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ExerciseDemo } from '@/components/media/ExerciseDemo';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { getExclusion } from '@/engines/exercises/exclusion';
import { getCurrentAmount } from '@/engines/training/amounts';
import { useUser } from '@/hooks/useUser';
import { formatSets } from '@/text/format';
import { spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { BestAmountRow } from './BestAmountRow';
import { ExerciseInstructions } from './ExerciseInstructions';
import { formatCautionExclusion, formatExerciseAreas, formatRemoval } from './exerciseText';
import { HideExerciseSheet } from './HideExerciseSheet';
import { ProgressionCard } from './ProgressionCard';
import { StepBackButton } from './StepBackButton';
import { useRestoreExercises } from './useRestoreExercises';

interface ExerciseDetailScreenProps {
  exercise: Exercise;
  /** The exercise's amount and sets in a workout. The default is one set of the current amount. */
  workoutExercise?: WorkoutExercise;
  footer?: ReactNode;
}

export function ExerciseDetailScreen({
  exercise,
  workoutExercise,
  footer,
}: ExerciseDetailScreenProps): ReactElement {
  const user = useUser();
  const restoreExercises = useRestoreExercises();
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [isHideSheetOpen, setIsHideSheetOpen] = useState(false);
  const exclusion = getExclusion(exercise, user);
  const removalText = formatRemoval(exclusion);
  const cautionText = formatCautionExclusion(exclusion);
  const amount = workoutExercise ?? { amount: getCurrentAmount(user.training, exercise), sets: 1 };

  return (
    <Screen
      header={
        <TopBar
          trailing={
            <IconButton
              icon={isPlaying ? 'pause' : 'play'}
              label={isPlaying ? 'Pause video' : 'Play video'}
              onPress={() => setIsPlaying(!isPlaying)}
            />
          }
        />
      }
      hero={<ExerciseDemo exerciseId={exercise.id} isPlaying={isPlaying && isFocused} />}
      footer={footer}
    >
      <View style={styles.heading}>
        <SplitRow>
          <Text variant="headline" role="heading" style={styles.shrinkable}>
            {exercise.name}
          </Text>
          <Text variant="label" color="primary" style={styles.shrinkable}>
            {formatSets(exercise, amount)}
          </Text>
        </SplitRow>
        <Text variant="overline">{formatExerciseAreas(exercise)}</Text>
      </View>
      {removalText && (
        <Banner
          icon="eye-off-outline"
          title={removalText}
          text={
            exclusion.removal === 'hidden' ? "It isn't in your workouts." : "It's back tomorrow."
          }
        >
          <Button title="Bring back" variant="link" onPress={() => restoreExercises([exercise])} />
        </Banner>
      )}
      {cautionText && (
        <Banner
          icon="shield-checkmark-outline"
          title={cautionText}
          text="You can change what you go easy on in Settings."
        />
      )}
      <ExerciseInstructions exercise={exercise} />
      <StepBackButton
        exercise={exercise}
        isInWorkout={workoutExercise !== undefined}
        onSteppedBack={workoutExercise && goBack}
      />
      <BestAmountRow exercise={exercise} />
      <ProgressionCard exercise={exercise} />
      {exclusion.removal !== 'hidden' && (
        <Button
          title="Hide from my workouts"
          icon="eye-off-outline"
          variant="link"
          onPress={() => setIsHideSheetOpen(true)}
        />
      )}
      {isHideSheetOpen && (
        <HideExerciseSheet exercise={exercise} onClose={() => setIsHideSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingBottom: spacing.xxs },
  shrinkable: { flexShrink: 1 },
});
