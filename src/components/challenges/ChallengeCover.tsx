import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { useSpareHeight } from '@/components/ui/useSpareHeight';
import { spacing } from '@/theme';
import type { Challenge } from '@/types/catalog';

interface ChallengeCoverProps {
  challenge: Challenge;
  /** The height that the rest of the screen needs to show what matters without scrolling. */
  contentHeight: number;
}

/** A short screen gets only the rounded edge of the panel. */
export function ChallengeCover({ challenge, contentHeight }: ChallengeCoverProps): ReactElement {
  const maxHeight = useSpareHeight(contentHeight);
  if (maxHeight === undefined) return <View style={styles.edge} />;
  return (
    <ExercisePicture exerciseId={challenge.coverExerciseId} variant="panel" style={{ maxHeight }} />
  );
}

const styles = StyleSheet.create({ edge: { height: spacing.md } });
