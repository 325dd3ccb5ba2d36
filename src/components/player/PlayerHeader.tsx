import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getStillnessSeconds } from '@/engines/classes/classWorkout';
import { hasReachedCompletion } from '@/engines/workout/workout';
import type { PlayerState } from '@/stores/player/playerState';
import { spacing } from '@/theme';

import { formatSet } from './segmentLabels';
import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';
import { WorkoutProgress } from './WorkoutProgress';

/** A longer title would not fit one line between the buttons. */
const MAX_LARGE_TITLE_LENGTHS = { portrait: 14, landscape: 10 };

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
  const { isLandscape, isCompact } = usePlayerLayout();
  const maxLength = MAX_LARGE_TITLE_LENGTHS[isLandscape ? 'landscape' : 'portrait'];
  const align = isLandscape ? undefined : 'center';
  return (
    <View style={styles.title}>
      <Text
        variant="headline"
        role="heading"
        align={align}
        style={(isCompact || title.length > maxLength) && styles.smallTitle}
      >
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
  const closeButton = <IconButton icon="close" label="Close" onPress={onClose} />;
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {!isLandscape && closeButton}
        <PlayerTitle />
        <IconButton icon="volume-medium-outline" label="Sound" onPress={onOpenSound} />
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
  smallTitle: { fontSize: 20, lineHeight: 24 },
});
