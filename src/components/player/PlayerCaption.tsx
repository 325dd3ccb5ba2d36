import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { voiceCueTexts } from '@/catalog/voiceCues';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePlayerState } from '@/hooks/usePlayer';
import type { PlayerState } from '@/stores/player/playerState';
import { sizes, spacing } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';

function getCaption({ captionCue, segment }: PlayerState): string {
  if (captionCue) return captionCue.text;
  return segment.item?.exercise.formTip ?? voiceCueTexts.closing;
}

/** The coach's current phrase, or the form tip between phrases. `children` replaces it. */
export function PlayerCaption({ children }: { children?: ReactNode }): ReactElement {
  const caption = usePlayerState(getCaption);
  const { isLandscape, isCompact } = usePlayerLayout();
  return (
    <View style={[styles.caption, (isCompact || isLandscape) && styles.compactCaption]}>
      {children ?? (
        <>
          <Icon name="volume-medium" size={24} color="accent" />
          <Text variant={isCompact ? 'label' : 'cue'} style={styles.text}>
            {caption}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for two lines, so that a longer caption does not resize the video.
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 68,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.sm,
  },
  compactCaption: { minHeight: 56, paddingBottom: spacing.xs },
  text: { flexShrink: 1 },
});
