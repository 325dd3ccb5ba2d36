import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { PICTURE_ASPECT_RATIO } from '@/engines/picture/pictureLayout';
import { radii, spacing } from '@/theme';

import { ExercisePicture } from './ExercisePicture';
import { Text } from './Text';

/** Keeps the title and the button in view on a short screen. */
const MAX_PICTURE_HEIGHT_RATIO = 0.28;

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
  const { height } = useWindowDimensions();
  const pictureWidth = height * MAX_PICTURE_HEIGHT_RATIO * PICTURE_ASPECT_RATIO;
  return (
    <View style={styles.state}>
      <ExercisePicture
        exerciseId={pictureExerciseId}
        style={[styles.picture, { width: pictureWidth }]}
      />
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
