import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme';

import { RestRing } from './RestRing';
import { usePlayerController, usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';
import { WorkReadout } from './WorkReadout';

const RING_SIZES = { portrait: 168, landscape: 128 };

function RestReadout(): ReactElement {
  const { endRest, restartRest } = usePlayerController();
  const { isLandscape, isCompact, scale } = usePlayerLayout();
  const isDense = isLandscape || isCompact;
  return (
    <View style={styles.rest}>
      <RestRing size={scale * RING_SIZES[isLandscape ? 'landscape' : 'portrait']} />
      <View style={[styles.buttons, isDense && styles.denseButtons]}>
        <Button
          title="More time"
          icon={isLandscape ? undefined : 'add'}
          variant="successOutline"
          onPress={restartRest}
          style={[styles.button, isDense && styles.denseButton]}
        />
        <Button
          title="Start now"
          variant="success"
          onPress={endRest}
          style={[styles.button, isDense && styles.denseButton]}
        />
      </View>
    </View>
  );
}

function ClosingReadout(): ReactElement {
  const { exercises, finishedExerciseIds } = usePlayerState((state) => state.workout);
  const { isCompact } = usePlayerLayout();
  return (
    <View>
      <Text variant="figureLarge" color="primary" align="center">
        {`${finishedExerciseIds.length} of ${exercises.length}`}
      </Text>
      <Text variant={isCompact ? 'body' : 'cue'} color="textMuted" align="center">
        {exercises.length === 1 ? 'exercise finished' : 'exercises finished'}
      </Text>
    </View>
  );
}

export function PlayerReadout(): ReactElement {
  const segment = usePlayerState((state) => state.segment);
  if (segment.kind === 'closing') return <ClosingReadout />;
  return segment.kind === 'work' ? <WorkReadout item={segment.item} /> : <RestReadout />;
}

const styles = StyleSheet.create({
  rest: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  buttons: { flex: 1, gap: spacing.sm },
  denseButtons: { gap: spacing.xs },
  button: { paddingHorizontal: spacing.xs },
  denseButton: { minHeight: sizes.target, paddingVertical: 0 },
});
