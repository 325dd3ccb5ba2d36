import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing, useTheme } from '@/theme';

/** The lowest step is still heard: Off is a choice of its own. */
const MIN_STEP = 1;
const MAX_STEP = 10;
const THUMB_SIZE = 28;

interface VolumeControlProps {
  /** 0-1. */
  volume: number;
  isDisabled: boolean;
  onChange: (volume: number) => void;
}

export function VolumeControl({ volume, isDisabled, onChange }: VolumeControlProps): ReactElement {
  const { colors } = useTheme();
  const step = Math.round(volume * MAX_STEP);
  const changeStep = (newStep: number): void => onChange(newStep / MAX_STEP);
  const color = isDisabled ? colors.controlBorder : colors.primary;
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label="Quieter"
        isDisabled={isDisabled || step <= MIN_STEP}
        onPress={() => changeStep(step - 1)}
      />
      <Slider
        aria-label="Music volume"
        aria-valuemin={MIN_STEP}
        aria-valuemax={MAX_STEP}
        aria-valuenow={step}
        value={step}
        minimumValue={MIN_STEP}
        maximumValue={MAX_STEP}
        step={1}
        disabled={isDisabled}
        onValueChange={changeStep}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor={color}
        minimumTrackTintColor={color}
        maximumTrackTintColor={colors.track}
        style={styles.slider}
      />
      <IconButton
        icon="add"
        label="Louder"
        isDisabled={isDisabled || step >= MAX_STEP}
        onPress={() => changeStep(step + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.target },
});
