import type { ReactElement } from 'react';

import { PICTURE_ASPECT_RATIO } from '@/engines/picture/pictureLayout';
import { createThemedStyles, radii } from '@/theme';

import { Still } from './Still';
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
  const styles = useStyles();
  if (useHasLargeText()) return null;
  return <Still exerciseId={exerciseId} style={[styles.frame, { width }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.stage,
  },
}));
