import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseStill } from '@/components/ui/ExerciseStill';
import { StagePicture } from '@/components/ui/StagePicture';
import { useSpareHeight } from '@/components/ui/useSpareHeight';
import { spacing } from '@/theme';
import type { Challenge } from '@/types/catalog';

/** The height that the rest of Challenge Detail needs to show its whole grid. */
const CONTENT_HEIGHT = 676;

/** A short screen gets only the rounded edge of the panel. */
export function ChallengeCover({ challenge }: { challenge: Challenge }): ReactElement {
  const pictureHeight = useSpareHeight(CONTENT_HEIGHT);
  return (
    <View style={styles.cover}>
      {pictureHeight !== undefined && (
        <StagePicture maxHeight={pictureHeight}>
          <ExerciseStill exerciseId={challenge.coverExerciseId} />
        </StagePicture>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { minHeight: spacing.md, paddingBottom: spacing.xs } });
