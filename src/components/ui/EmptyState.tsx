import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { PICTURE_ASPECT_RATIO } from '@/engines/picture/pictureLayout';
import { radii, spacing } from '@/theme';

import { ExercisePicture } from './ExercisePicture';
import { Text } from './Text';

const MAX_PICTURE_HEIGHT = 240;
const MIN_PICTURE_HEIGHT = 100;
/** The height that the bars, the texts and the button need, so that the button is in view. */
const CONTENT_HEIGHT = 440;

interface EmptyStateProps {
  title: string;
  text: string;
  pictureExerciseId?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  text,
  pictureExerciseId = 'childs-pose',
  children,
}: EmptyStateProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const pictureHeight = Math.min(MAX_PICTURE_HEIGHT, height - CONTENT_HEIGHT * fontScale);
  return (
    <View style={styles.state}>
      {pictureHeight >= MIN_PICTURE_HEIGHT && (
        <ExercisePicture
          exerciseId={pictureExerciseId}
          style={[styles.picture, { width: pictureHeight * PICTURE_ASPECT_RATIO }]}
        />
      )}
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  picture: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginBottom: spacing.md,
    borderRadius: radii.card,
  },
  text: { marginBottom: spacing.sm },
});
