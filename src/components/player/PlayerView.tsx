import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { columnLayout } from '@/components/ui/Column';
import { isResting } from '@/engines/workout/playbackState';
import { hasReachedCompletion } from '@/engines/workout/workout';
import { createThemedStyles, durationsMs, radii, sizes, spacing } from '@/theme';

import { PlayerControls } from './PlayerControls';
import { PlayerDemo } from './PlayerDemo';
import { PlayerHeader, type PlayerHeaderProps } from './PlayerHeader';
import { PlayerNotice } from './PlayerNotice';
import { PlayerReadout } from './PlayerReadout';
import { SkippedExercises } from './SkippedExercises';
import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';

/** The ring's height. Work takes the same, so that the stage keeps its size between segments. */
const READOUT_HEIGHT = 168;
const MAX_PANEL_HEIGHT = 440;
const CROSSFADE = { transitionProperty: 'backgroundColor', transitionDuration: durationsMs.page };

/** One tree serves every segment and orientation, so that the video is never remounted. */
export function PlayerView(headerProps: PlayerHeaderProps): ReactElement {
  const styles = useStyles();
  const isRest = usePlayerState((state) => isResting(state.segment));
  const hasShortfall = usePlayerState(
    ({ segment, workout }) => segment.kind === 'closing' && !hasReachedCompletion(workout),
  );
  const { isLandscape, isCompact, scale, panelWidth } = usePlayerLayout();
  const insets = useSafeAreaInsets();
  const panelSpacing = isLandscape || isCompact ? spacing.xs : spacing.md;

  const stageInsets = { paddingTop: insets.top + (isLandscape ? 0 : spacing.xs) };
  const contentInsets = isLandscape && { paddingLeft: insets.left, paddingBottom: insets.bottom };
  const panelInsets = {
    paddingTop: (isLandscape ? insets.top : 0) + panelSpacing,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, panelSpacing),
  };

  return (
    <Animated.View
      style={[
        styles.screen,
        isLandscape && styles.landscapeScreen,
        isRest && styles.resting,
        CROSSFADE,
      ]}
    >
      <View style={[styles.stage, !isLandscape && styles.portraitStage, stageInsets]}>
        {!isLandscape && (
          <View style={styles.header}>
            <PlayerHeader {...headerProps} />
          </View>
        )}
        <ScrollView bounces={false} contentContainerStyle={[styles.stageContent, contentInsets]}>
          <PlayerNotice />
          {hasShortfall ? <SkippedExercises /> : <PlayerDemo />}
        </ScrollView>
      </View>
      <View style={[styles.panel, panelInsets]}>
        <View
          style={[
            columnLayout,
            { gap: panelSpacing },
            isLandscape && styles.landscapePanelContent,
            isLandscape && { width: panelWidth },
          ]}
        >
          {isLandscape && <PlayerHeader {...headerProps} />}
          <View
            style={[
              styles.readout,
              !isLandscape && !hasShortfall && { minHeight: scale * READOUT_HEIGHT },
            ]}
          >
            <PlayerReadout />
          </View>
          {hasShortfall ? (
            <Button title="Stop here" variant="secondary" onPress={headerProps.onClose} />
          ) : (
            <PlayerControls />
          )}
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.stage },
  landscapeScreen: { flexDirection: 'row', backgroundColor: colors.card },
  resting: { backgroundColor: colors.successSurface },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  portraitStage: { borderBottomLeftRadius: radii.stage, borderBottomRightRadius: radii.stage },
  header: { paddingHorizontal: sizes.gutter },
  stageContent: { flexGrow: 1 },
  panel: { justifyContent: 'center' },
  landscapePanelContent: { flex: 1, maxHeight: MAX_PANEL_HEIGHT },
  readout: { flexGrow: 1, justifyContent: 'center' },
}));
