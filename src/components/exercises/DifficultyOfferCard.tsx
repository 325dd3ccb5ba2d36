import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { DifficultyOffer } from '@/engines/plan/difficultyOffers';
import { getCurrentAmount } from '@/engines/plan/rating';
import { formatAmount } from '@/engines/text/format';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { answerOffer } from '@/stores/exercises/suggestionActions';
import { radii, sizes, spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';

import { SuggestionCard } from './SuggestionCard';

function ExerciseTile({ exercise }: { exercise: Exercise }): ReactElement {
  const amount = useRecords(({ progression }) => getCurrentAmount(progression, exercise));
  const hasLargeText = useHasLargeText();
  const amountText = formatAmount(exercise, amount);
  return (
    <Touchable
      label={`${exercise.name}, ${amountText}`}
      onPress={() => router.navigate(`/exercise/${exercise.id}`)}
      style={hasLargeText ? styles.stackedTile : styles.tile}
    >
      {!hasLargeText && <ExercisePicture exerciseId={exercise.id} style={styles.picture} />}
      <Text variant="labelSmall">{exercise.name}</Text>
      <Text variant="micro" color="textMuted">
        {amountText}
      </Text>
    </Touchable>
  );
}

interface DifficultyOfferCardProps {
  offer: DifficultyOffer;
  onAnswered: () => void;
}

export function DifficultyOfferCard({ offer, onAnswered }: DifficultyOfferCardProps): ReactElement {
  const runtime = useRuntime();
  const current = catalog.getExercise(offer.exerciseId);
  const offered = catalog.getExercise(offer.offeredExerciseId);
  const hasLargeText = useHasLargeText();
  const isHarder = offer.direction === 'harder';

  function handleAnswer(isAccepted: boolean): void {
    answerOffer(runtime, offer, isAccepted);
    if (isAccepted) {
      showToast(
        `${offered.name} replaces ${current.name}`,
        'You can undo this in Settings, under Hidden exercises.',
      );
    }
    onAnswered();
  }

  return (
    <SuggestionCard
      title={isHarder ? 'Ready for a step up?' : 'Try something gentler?'}
      text={
        isHarder
          ? `You've mastered ${current.name}, and your workouts still feel too easy.`
          : `${current.name} is as light as it goes, and your workouts still feel too hard.`
      }
      acceptTitle={`Switch to ${offered.name}`}
      declineTitle={`Keep ${current.name}`}
      onAnswer={handleAnswer}
    >
      <View style={[styles.comparison, hasLargeText && styles.stacked]}>
        <ExerciseTile exercise={current} />
        <View style={!hasLargeText && styles.arrow}>
          <Icon name={hasLargeText ? 'arrow-down' : 'arrow-forward'} size={20} color="accent" />
        </View>
        <ExerciseTile exercise={offered} />
      </View>
    </SuggestionCard>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.xs },
  stacked: { flexDirection: 'column' },
  tile: { flex: 1 },
  stackedTile: { minHeight: sizes.target },
  picture: { marginBottom: spacing.xs, borderRadius: radii.cell },
  // The bottom padding stands for the captions, so that the arrow lines up with the pictures.
  arrow: { justifyContent: 'center', paddingBottom: spacing.xxl + spacing.sm },
});
