import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ExerciseStill } from '@/components/ui/ExerciseStill';
import type { Challenge } from '@/types/catalog';

/** Leaves room for the whole grid of days on a phone. */
const MAX_HEIGHT_RATIO = 0.19;

export function ChallengeCover({ challenge }: { challenge: Challenge }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ExerciseStill exerciseId={challenge.coverExerciseId} maxHeight={height * MAX_HEIGHT_RATIO} />
  );
}
