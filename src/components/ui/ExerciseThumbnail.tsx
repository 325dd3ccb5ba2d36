import type { ReactElement } from 'react';

import { ExercisePicture } from './ExercisePicture';
import { useHasLargeText } from './useHasLargeText';

interface ExerciseThumbnailProps {
  exerciseId: string;
  width?: number;
}

/** The picture at the start of a row. At large text sizes the row's text takes its space. */
export function ExerciseThumbnail({
  exerciseId,
  width = 72,
}: ExerciseThumbnailProps): ReactElement | null {
  if (useHasLargeText()) return null;
  return <ExercisePicture exerciseId={exerciseId} style={{ width }} />;
}
