import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import { ExerciseThumbnail } from './ExerciseThumbnail';
import { Text } from './Text';

/** Leaves the text enough room on a small phone. */
const MAX_PICTURE_WIDTH_RATIO = 0.25;

export interface PictureRowContentProps {
  exerciseId: string;
  pictureWidth?: number;
  overline?: string;
  title: string;
  description: string;
}

/** Returns the accessibility label of the control that shows these texts. */
export function formatRowLabel({ overline, title, description }: PictureRowContentProps): string {
  return [overline, title, description].filter(Boolean).join(', ');
}

/** A picture and up to three lines of text. It fills the free width of its parent's row. */
export function PictureRowContent({
  exerciseId,
  pictureWidth = 96,
  overline,
  title,
  description,
}: PictureRowContentProps): ReactElement {
  const maxPictureWidth = useWindowDimensions().width * MAX_PICTURE_WIDTH_RATIO;
  return (
    <View style={styles.content}>
      <ExerciseThumbnail exerciseId={exerciseId} width={Math.min(pictureWidth, maxPictureWidth)} />
      <View style={styles.texts}>
        {overline && <Text variant="overline">{overline}</Text>}
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
