import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getStillnessSeconds } from '@/engines/classes/classWorkout';
import { hasReachedCompletion } from '@/engines/workout/workout';
import type { PlayerState } from '@/stores/player/playerState';
import { sizes, spacing } from '@/theme';

import { fitText } from './fitText';
import { formatSet } from './segmentLabels';
import { useButtonVariant } from './useButtonVariant';
import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';
import { WorkoutProgress } from './WorkoutProgress';

const MAX_TITLE_SIZES = { regular: 30, compact: 24 };
/** What the two buttons, their gaps and the gutters take of the panel's width. */
const BUTTONS_WIDTH = 2 * (sizes.gutter + sizes.target + spacing.xs);
const SET_LABEL_HEIGHT = 18;

export interface PlayerHeaderProps {
  onClose: () => void;
  onOpenSound: () => void;
}

function getTitle({ segment, workout }: PlayerState): string {
  switch (segment.kind) {
    case 'introduction':
      return segment.startSeconds === 0 ? 'Get ready' : 'Rest';
    case 'rest':
      return 'Rest';
    case 'sideSwitch':
      return 'Switch sides';
    case 'work':
      return segment.item.exercise.name;
    case 'closing':
      if (!hasReachedCompletion(workout)) return "That's the end";
      return getStillnessSeconds(workout.source) > 0 ? 'Lie still' : 'Well done';
  }
}

function PlayerTitle(): ReactElement {
  const title = usePlayerState(getTitle);
  const setLabel = usePlayerState(({ segment }) =>
    segment.kind === 'work' ? formatSet(segment) : undefined,
  );
  const { isLandscape, isCompact, panelWidth } = usePlayerLayout();
  const titleStyle = fitText(title, {
    width: panelWidth - BUTTONS_WIDTH,
    height: sizes.target - (setLabel ? SET_LABEL_HEIGHT : 0),
    maxFontSize: MAX_TITLE_SIZES[isCompact ? 'compact' : 'regular'],
  });
  const align = isLandscape ? undefined : 'center';
  return (
    <View style={styles.title}>
      <Text variant="headline" role="heading" align={align} style={titleStyle}>
        {title}
      </Text>
      {setLabel && (
        <Text variant="labelSmall" color="textMuted" align={align} maxFontSizeMultiplier={1.3}>
          {setLabel}
        </Text>
      )}
    </View>
  );
}

export function PlayerHeader({ onClose, onOpenSound }: PlayerHeaderProps): ReactElement {
  const { isLandscape } = usePlayerLayout();
  const variant = useButtonVariant();
  const closeButton = <IconButton variant={variant} icon="close" label="Close" onPress={onClose} />;
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {!isLandscape && closeButton}
        <PlayerTitle />
        <IconButton
          icon="volume-medium-outline"
          label="Sound"
          variant={variant}
          onPress={onOpenSound}
        />
        {isLandscape && closeButton}
      </View>
      <WorkoutProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
