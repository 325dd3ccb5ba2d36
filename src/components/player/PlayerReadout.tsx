import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { ExerciseSegment } from '@/engines/workout/segments';
import { usePlayerController, usePlayerState } from '@/hooks/usePlayer';
import { createThemedStyles, sizes, spacing } from '@/theme';

import { RestRing } from './RestRing';
import { formatSet, formatSide } from './segmentLabels';
import { usePlayerLayout } from './usePlayerLayout';
import { WorkCounter } from './WorkCounter';

const RING_SIZES = { compact: 96, portrait: 128, landscape: 168 };

interface PlayerReadoutProps {
  /** False when the rest's ring is shown above the video. */
  hasRing: boolean;
}

function WorkReadout({ segment }: { segment: ExerciseSegment }): ReactElement {
  const styles = useStyles();
  const { isLandscape, isCompact, isNarrow } = usePlayerLayout();
  const variant = isCompact || isLandscape || isNarrow ? 'figure' : 'playerLabel';
  const isStacked = useHasLargeText() || isLandscape;
  const side = formatSide(segment);
  return (
    <View>
      <WorkCounter item={segment.item} />
      <View style={isStacked ? styles.stackedLabels : styles.labels}>
        {side && <Text variant={variant}>{side}</Text>}
        {side && !isStacked && <View style={styles.divider} />}
        <Text variant={variant} color="textMuted">
          {formatSet(segment)}
        </Text>
      </View>
    </View>
  );
}

function RestReadout({ hasRing }: PlayerReadoutProps): ReactElement {
  const styles = useStyles();
  const { endRest } = usePlayerController();
  const isDownloading = usePlayerState((state) => state.phase === 'downloading');
  const { isLandscape, isCompact } = usePlayerLayout();
  const orientation = isLandscape ? 'landscape' : 'portrait';
  return (
    <View style={[styles.rest, !isLandscape && styles.restRow]}>
      {hasRing && <RestRing size={RING_SIZES[isCompact ? 'compact' : orientation]} />}
      <Button
        title="Start now"
        variant="secondary"
        isDisabled={isDownloading}
        onPress={endRest}
        style={styles.startButton}
      />
    </View>
  );
}

function ClosingReadout(): ReactElement {
  const styles = useStyles();
  const exerciseCount = usePlayerController().workout.exercises.length;
  const finishedCount = usePlayerState((state) => state.finishedExerciseIds.length);
  return (
    <View style={styles.closing}>
      <Text variant="figureLarge" color="primary" align="center">
        {`${finishedCount} of ${exerciseCount}`}
      </Text>
      <Text variant="cue" color="textMuted" align="center">
        {exerciseCount === 1 ? 'exercise finished' : 'exercises finished'}
      </Text>
    </View>
  );
}

export function PlayerReadout({ hasRing }: PlayerReadoutProps): ReactElement {
  const segment = usePlayerState((state) => state.segment);
  if (segment.kind === 'closing') return <ClosingReadout />;
  return segment.kind === 'work' ? (
    <WorkReadout segment={segment} />
  ) : (
    <RestReadout hasRing={hasRing} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  stackedLabels: { alignItems: 'center' },
  divider: { width: 2, height: 24, backgroundColor: colors.border },
  rest: { gap: spacing.sm },
  restRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  startButton: { flexGrow: 1, flexShrink: 1, minHeight: sizes.target },
  closing: { paddingVertical: spacing.xl },
}));
