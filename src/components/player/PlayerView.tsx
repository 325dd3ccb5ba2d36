import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnLayout } from '@/components/ui/Column';
import { isResting } from '@/engines/workout/playbackState';
import { usePlayerState } from '@/hooks/usePlayer';
import { usePlayerNotice } from '@/hooks/usePlayerNotice';
import { createThemedStyles, durationsMs, radii, sizes, spacing } from '@/theme';

import { PlayerControls } from './PlayerControls';
import { PlayerDemo } from './PlayerDemo';
import { PlayerHeader } from './PlayerHeader';
import { PlayerNotice } from './PlayerNotice';
import { PlayerReadout } from './PlayerReadout';
import { RestRing } from './RestRing';
import { usePlayerLayout } from './usePlayerLayout';

const RING_SIZE = 176;
const LANDSCAPE_PANEL_WIDTHS = { regular: 312, compact: 244 };
const CROSSFADE = { transitionProperty: 'backgroundColor', transitionDuration: durationsMs.page };

/** One tree serves every segment and orientation, so that the video is never remounted. */
export function PlayerView({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const isRest = usePlayerState((state) => isResting(state.segment));
  const noticeKind = usePlayerNotice();
  const { isLandscape, isCompact } = usePlayerLayout();
  const insets = useSafeAreaInsets();
  const isTallPortrait = !isLandscape && !isCompact;
  const isRingOnStage = isTallPortrait && !noticeKind;

  const stageInsets = {
    paddingTop: insets.top + spacing.xs,
    paddingLeft: insets.left,
    paddingBottom: isLandscape ? insets.bottom : 0,
  };
  const panelInsets = {
    paddingTop: (isLandscape ? insets.top : 0) + spacing.xs,
    paddingRight: insets.right,
    paddingBottom: insets.bottom + (isTallPortrait ? spacing.lg : spacing.xs),
  };

  return (
    <Animated.View
      style={[styles.screen, isLandscape && styles.row, isRest && styles.resting, CROSSFADE]}
    >
      <Animated.View
        style={[
          styles.stage,
          isLandscape ? styles.landscapeStage : styles.portraitStage,
          isRest && styles.restingStage,
          stageInsets,
          CROSSFADE,
        ]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.stageContent}>
          <PlayerHeader onClose={onClose} />
          {noticeKind && (
            <View style={styles.notice}>
              <PlayerNotice kind={noticeKind} />
            </View>
          )}
          {isRest && isRingOnStage && (
            <View style={styles.ring}>
              <RestRing size={RING_SIZE} />
            </View>
          )}
          <PlayerDemo />
        </ScrollView>
      </Animated.View>
      <View style={[styles.panel, panelInsets]}>
        <View
          style={[
            columnLayout,
            styles.panelContent,
            isTallPortrait && !isRest && styles.tallPanelContent,
            isLandscape && styles.landscapePanelContent,
            isLandscape && { width: LANDSCAPE_PANEL_WIDTHS[isCompact ? 'compact' : 'regular'] },
          ]}
        >
          <View style={styles.readout}>
            <PlayerReadout hasRing={!isRingOnStage} />
          </View>
          <PlayerControls />
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  row: { flexDirection: 'row' },
  resting: { backgroundColor: colors.successSurface },
  stage: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.stage,
    borderBottomRightRadius: radii.stage,
  },
  portraitStage: { borderBottomLeftRadius: radii.stage },
  landscapeStage: { borderTopRightRadius: radii.stage },
  restingStage: { backgroundColor: colors.successSurface },
  stageContent: { flexGrow: 1 },
  notice: { marginTop: spacing.sm, marginHorizontal: sizes.gutter },
  ring: { marginTop: spacing.md },
  panel: { justifyContent: 'center' },
  panelContent: { gap: spacing.sm },
  tallPanelContent: { gap: spacing.md, paddingTop: spacing.xxs },
  landscapePanelContent: { flex: 1, maxHeight: 480, paddingHorizontal: spacing.md },
  readout: { flexGrow: 1, justifyContent: 'center' },
}));
