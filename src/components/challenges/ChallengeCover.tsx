import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { useSpareHeight } from '@/components/ui/useSpareHeight';
import { spacing } from '@/theme';
import type { Challenge } from '@/types/catalog';

/** The height that the rest of Challenge Detail needs to show its whole grid. */
const CONTENT_HEIGHT = 612;

/** A short screen gets only the rounded edge of the panel. */
export function ChallengeCover({ challenge }: { challenge: Challenge }): ReactElement {
  const maxHeight = useSpareHeight(CONTENT_HEIGHT);
  if (maxHeight === undefined) return <View style={styles.edge} />;
  return (
    <ExercisePicture exerciseId={challenge.coverExerciseId} variant="panel" style={{ maxHeight }} />
  );
}

const styles = StyleSheet.create({ edge: { height: spacing.md } });
