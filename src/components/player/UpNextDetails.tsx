import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ExerciseSegment } from '@/engines/workout/segments';
import { formatAmount, formatSets } from '@/text/format';
import { sizes, spacing } from '@/theme';

import { fitText } from './fitText';
import { formatSet, SIDE_LABELS } from './segmentLabels';
import { DETAIL_ICON, DETAIL_LABEL, useExerciseDetail } from './useExerciseDetail';
import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';

/** One line of the name. */
const NAME_BOXES = {
  regular: { height: 45, maxFontSize: 36 },
  dense: { height: 33, maxFontSize: 24 },
};
const MARGINS_WIDTH = 2 * sizes.gutter + sizes.target;

function useQualifier(segment: ExerciseSegment): string | undefined {
  const side = usePlayerState((state) => state.side);
  const isNew = usePlayerState(
    ({ workout: { source } }) =>
      source.kind === 'plan' && source.newExerciseId === segment.item.exercise.id,
  );
  if (segment.kind === 'introduction') return isNew ? 'New today' : undefined;
  return segment.kind === 'rest' ? formatSet(segment) : side && SIDE_LABELS[side];
}

/** What follows a rest. */
export function UpNextDetails({ segment }: { segment: ExerciseSegment }): ReactElement {
  const { item } = segment;
  const { exercise } = item;
  const qualifier = useQualifier(segment);
  const openDetail = useExerciseDetail(exercise.id);
  const { isLandscape, isCompact, stageWidth } = usePlayerLayout();
  const isDense = isLandscape || isCompact;
  const nameBox = {
    ...NAME_BOXES[isDense ? 'dense' : 'regular'],
    width: stageWidth - MARGINS_WIDTH,
  };
  return (
    <View style={styles.details}>
      <View style={styles.texts}>
        <Text variant="overline">{qualifier ? `Up next · ${qualifier}` : 'Up next'}</Text>
        <Text variant="display" style={fitText(exercise.name, nameBox)}>
          {exercise.name}
        </Text>
        <Text variant={isDense ? 'label' : 'cue'} color="textMuted">
          {segment.kind === 'introduction'
            ? formatSets(exercise, item)
            : formatAmount(exercise, item.amount)}
        </Text>
      </View>
      <IconButton icon={DETAIL_ICON} label={DETAIL_LABEL} onPress={openDetail} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
  },
  texts: { flex: 1 },
});
