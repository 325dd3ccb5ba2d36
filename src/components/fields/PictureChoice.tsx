import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { radii, spacing } from '@/theme';

interface PictureChoiceProps {
  title: string;
  description: string;
  exerciseId: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio row with a large picture, which gives way to large text. */
export function PictureChoice({ exerciseId, ...choice }: PictureChoiceProps): ReactElement {
  const { title, description, isSelected, onPress } = choice;
  const isNarrow = useIsNarrow();
  if (useHasLargeText()) return <ChoiceRow {...choice} />;
  return (
    <Choice
      label={title}
      accessibilityHint={description}
      role="radio"
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <ExercisePicture
        exerciseId={exerciseId}
        style={[styles.picture, isNarrow && styles.narrowPicture]}
      />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <SelectionMark shape="radio" isSelected={isSelected} />
    </Choice>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.sm,
  },
  picture: { width: '42%', maxWidth: 150, borderRadius: radii.cell },
  narrowPicture: { width: '32%' },
  texts: { flex: 1 },
});
