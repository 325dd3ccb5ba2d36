import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { canGoToPrevious } from '@/stores/player/playerState';
import { spacing } from '@/theme';

import { useButtonVariant } from './useButtonVariant';
import { usePlayerController, usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';

const PAUSE_BUTTON_SIZES = { regular: 64, compact: 56 };

/** The buttons keep their positions in every segment, so that a repeated tap hits the same one. */
export function PlayerControls(): ReactElement {
  const { goToPrevious, pause, play, skip } = usePlayerController();
  const isPlaying = usePlayerState((state) => state.isPlaying);
  const hasPrevious = usePlayerState(canGoToPrevious);
  const isClosing = usePlayerState((state) => state.segment.kind === 'closing');
  const { isCompact } = usePlayerLayout();
  const variant = useButtonVariant();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="play-skip-back"
        label="Previous"
        variant={variant}
        isDisabled={!hasPrevious}
        onPress={goToPrevious}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="primary"
        size={PAUSE_BUTTON_SIZES[isCompact ? 'compact' : 'regular']}
        onPress={isPlaying ? pause : play}
      />
      <IconButton
        icon="play-skip-forward"
        label="Skip"
        variant={variant}
        isDisabled={isClosing}
        onPress={skip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl + spacing.xxs,
  },
});
