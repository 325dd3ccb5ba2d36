import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SplitRow } from '@/components/ui/SplitRow';
import { Text } from '@/components/ui/Text';
import { formatAmount, formatCount } from '@/engines/text/format';
import type { ExerciseSegment } from '@/engines/workout/segments';
import { spacing } from '@/theme';

import { formatSet, formatSide } from './segmentLabels';
import { usePlayerLayout } from './usePlayerLayout';

function formatPosition(segment: ExerciseSegment): string | undefined {
  if (segment.kind === 'introduction') return formatCount(segment.item.sets, 'set');
  return segment.kind === 'rest' ? formatSet(segment) : formatSide(segment);
}

/** What follows a rest. During an introduction it captions the spoken instruction. */
export function UpNextDetails({ segment }: { segment: ExerciseSegment }): ReactElement {
  const { exercise, amount } = segment.item;
  const { isLandscape, isCompact } = usePlayerLayout();
  return (
    <View style={styles.details}>
      <SplitRow>
        <Text variant="overline">Up next</Text>
        <Text variant="caption" color="textMuted">
          {formatPosition(segment)}
        </Text>
      </SplitRow>
      <SplitRow>
        <Text variant={isCompact ? 'label' : 'figure'} style={styles.text}>
          {exercise.name}
        </Text>
        <Text variant={isCompact ? 'label' : 'title'} color="primary" style={styles.text}>
          {formatAmount(exercise, amount)}
        </Text>
      </SplitRow>
      <Text variant={isCompact || isLandscape ? 'caption' : 'bodySmall'} color="textMuted">
        {segment.kind === 'introduction' ? exercise.cueText : exercise.formTip}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  text: { flexShrink: 1 },
});
