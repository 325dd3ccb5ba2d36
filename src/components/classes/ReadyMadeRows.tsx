import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useReadyMadeCards, type ReadyMadeCard } from './useReadyMadeCards';

function ReadyMadeRow({ card }: { card: ReadyMadeCard }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { title, description, facts, coverExerciseId, open } = card;
  return (
    <Touchable label={`${title}, ${description}, ${facts}`} onPress={open} style={styles.card}>
      <ExercisePicture
        exerciseId={coverExerciseId}
        style={[styles.picture, hasLargeText && styles.smallPicture]}
      />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
        <Text variant="badge" color="accent" style={styles.facts}>
          {facts}
        </Text>
      </View>
    </Touchable>
  );
}

export function ReadyMadeRows(): ReactElement {
  const cards = useReadyMadeCards();
  return (
    <>
      {cards.map((card) => (
        <ReadyMadeRow key={card.title} card={card} />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ cardSurface }) => ({
  card: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  picture: { width: 156, flexShrink: 1, borderRadius: radii.cell },
  smallPicture: { width: '30%' },
  texts: { flex: 1, minWidth: 140 },
  facts: { paddingTop: spacing.xxs },
}));
