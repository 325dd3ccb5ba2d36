import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { ExerciseStill } from '@/components/ui/ExerciseStill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import type { DifficultyOffer } from '@/engines/plan/difficultyOffers';
import { getCurrentAmount } from '@/engines/plan/rating';
import { formatAmount } from '@/engines/text/format';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { answerOffer } from '@/stores/exercises/suggestionActions';
import { attemptSave } from '@/stores/records/attemptSave';
import { radii, spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';

import { SuggestionCard } from './SuggestionCard';

function ExerciseTile({ exercise }: { exercise: Exercise }): ReactElement {
  const amount = useRecords(({ progression }) => getCurrentAmount(progression, exercise));
  const amountText = formatAmount(exercise, amount);
  return (
    <Touchable
      label={`${exercise.name}, ${amountText}`}
      onPress={() => router.navigate(`/exercise/${exercise.id}`)}
      style={styles.tile}
    >
      <ExerciseStill exerciseId={exercise.id} style={styles.picture} />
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
  const isHarder = offer.direction === 'harder';

  function handleAnswer(isAccepted: boolean): void {
    attemptSave(runtime, () => {
      answerOffer(runtime, offer, isAccepted);
      if (isAccepted) {
        showToast(
          `${offered.name} replaces ${current.name}`,
          'You can undo this in Settings, under Hidden exercises.',
        );
      }
      onAnswered();
    });
  }

  return (
    <SuggestionCard
      title={isHarder ? 'Ready for a step up?' : 'Try something gentler?'}
      text={
        isHarder
          ? `${current.name} is at its most, and your workouts still feel too easy.`
          : `${current.name} is at its least, and your workouts still feel too hard.`
      }
      acceptTitle={`Switch to ${offered.name}`}
      declineTitle={`Keep ${current.name}`}
      onAnswer={handleAnswer}
    >
      <View style={styles.comparison}>
        <ExerciseTile exercise={current} />
        <View style={styles.arrow}>
          <Icon name="arrow-forward" size={20} color="accent" />
        </View>
        <ExerciseTile exercise={offered} />
      </View>
    </SuggestionCard>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1 },
  picture: { marginBottom: spacing.xs, borderRadius: radii.cell },
  // The bottom padding stands for the captions, so that the arrow lines up with the pictures.
  arrow: { justifyContent: 'center', paddingBottom: spacing.xxl + spacing.sm },
});
