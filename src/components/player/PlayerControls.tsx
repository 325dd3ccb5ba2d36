import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { isResting } from '@/engines/workout/playbackState';
import { usePlayerController, usePlayerState } from '@/hooks/usePlayer';
import { spacing } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';

const BUTTON_SIZES = { regular: { main: 96, step: 64 }, compact: { main: 68, step: 52 } };

interface StepButtonProps {
  icon: IconName;
  label: string;
  size: number;
  onPress: () => void;
}

function StepButton(props: StepButtonProps): ReactElement {
  const isClosing = usePlayerState((state) => state.segment.kind === 'closing');
  const isRest = usePlayerState((state) => isResting(state.segment));
  const { isLandscape, isCompact } = usePlayerLayout();
  return (
    <View style={styles.step}>
      <IconButton {...props} variant={isRest ? 'card' : 'tonal'} isDisabled={isClosing} />
      {!isLandscape && !isCompact && (
        <Text
          aria-hidden
          variant="labelSmall"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.stepLabel}
        >
          {props.label}
        </Text>
      )}
    </View>
  );
}

/** The buttons keep their positions in every segment, so that a repeated tap hits the same one. */
export function PlayerControls(): ReactElement {
  const { goToPrevious, pause, play, skip } = usePlayerController();
  const isPlaying = usePlayerState((state) => state.isPlaying);
  const { isLandscape, isCompact } = usePlayerLayout();
  const { main, step } = BUTTON_SIZES[isCompact ? 'compact' : 'regular'];
  return (
    <View style={[styles.controls, isLandscape && styles.narrowControls]}>
      <StepButton icon="play-skip-back" label="Previous" size={step} onPress={goToPrevious} />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="primary"
        size={main}
        onPress={isPlaying ? pause : play}
      />
      <StepButton icon="play-skip-forward" label="Skip" size={step} onPress={skip} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  narrowControls: { gap: spacing.md },
  step: { alignItems: 'center' },
  // Out of the flow, so that the three buttons share one centre line.
  stepLabel: { position: 'absolute', top: '100%', width: 96, paddingTop: spacing.xxs },
});
