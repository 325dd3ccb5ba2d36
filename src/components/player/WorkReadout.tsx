import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { TimelineExercise } from '@/engines/workout/segments';
import { isAudible } from '@/stores/player/playerState';
import { spacing } from '@/theme';

import { BreathingDisc } from './BreathingDisc';
import { SIDE_LABELS } from './segmentLabels';
import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';
import { WorkCounter } from './WorkCounter';

const DISC_SIZES = { portrait: 84, landscape: 68 };
/** Holds the longest label, so that the disc stays in place when the words change. */
const GUIDE_WIDTHS = { regular: 144, narrow: 112 };

function SideLabel(): ReactElement | null {
  const side = usePlayerState((state) => state.side);
  const { isCompact } = usePlayerLayout();
  if (!side) return null;
  return (
    <Text variant={isCompact ? 'title' : 'playerLabel'} maxFontSizeMultiplier={1.2}>
      {SIDE_LABELS[side]}
    </Text>
  );
}

function CurrentBreath(): ReactElement | null {
  const breath = usePlayerState((state) => state.breath);
  const isRunning = usePlayerState(isAudible);
  const { isLandscape, isCompact, scale } = usePlayerLayout();
  if (!breath) return null;
  return (
    <BreathingDisc
      breath={breath}
      isRunning={isRunning}
      size={scale * DISC_SIZES[isLandscape ? 'landscape' : 'portrait']}
      isCompact={isCompact || isLandscape}
    />
  );
}

/** The count, the side and the breath. */
export function WorkReadout({ item }: { item: TimelineExercise }): ReactElement {
  const { isLandscape, isCompact } = usePlayerLayout();
  const minWidth = GUIDE_WIDTHS[isLandscape || isCompact ? 'narrow' : 'regular'];
  return (
    <View style={styles.readout}>
      <View style={styles.row}>
        <View style={[styles.counter, isLandscape && styles.landscapeCounter]}>
          <WorkCounter item={item} />
        </View>
        <View style={[styles.guide, { minWidth }]}>
          {!isLandscape && <SideLabel />}
          <CurrentBreath />
        </View>
      </View>
      {isLandscape && <SideLabel />}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center' },
  counter: { flex: 1, alignItems: 'center' },
  landscapeCounter: { alignItems: 'flex-start' },
  guide: { alignItems: 'center', gap: spacing.xs },
});
