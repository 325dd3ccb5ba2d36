import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ExerciseVideo } from '@/components/media/ExerciseVideo';
import { usePlayerLayout } from '@/components/player/usePlayerLayout';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import type { TrackSession } from '@/stores/track/trackSession';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';

import type { NoticeWording } from './NoticeBanner';
import { TrackNotice } from './TrackNotice';
import { TrackSoundSheet } from './TrackSoundSheet';

/** Below this the screen scrolls instead. */
const MIN_PICTURE_HEIGHT = 120;

interface TrackScreenProps {
  session: TrackSession;
  overline: string;
  title: string;
  exercise: Exercise;
  wording: NoticeWording;
  /** Stands above the video. */
  heading?: ReactNode;
  /** The title of the Sound sheet's button, and what it does. */
  resumeTitle: string;
  onResume: () => void;
  /** Called for a tap anywhere but on a control. */
  onPress?: () => void;
  children: ReactNode;
}

/** The frame of a lesson or a check-in: Close, Sound and the video, above or beside `children`. */
export function TrackScreen({
  session,
  overline,
  title,
  exercise,
  wording,
  heading,
  resumeTitle,
  onResume,
  onPress,
  children,
}: TrackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = usePlayerLayout();
  const isPlaying = useStore(session.store, (state) => state.isPlaying);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const padding = {
    paddingTop: insets.top + spacing.xs,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function openSheet(): void {
    session.pause();
    setIsSheetOpen(true);
  }

  return (
    <>
      {/* A shortcut for touch only: `children` has a button with the same action. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={[styles.screen, padding]}
      >
        <View style={styles.header}>
          <IconButton icon="close" label="Close" onPress={goBack} />
          <View style={styles.titles}>
            <Text variant="overline" align="center">
              {overline}
            </Text>
            <Text variant="label" role="heading" align="center">
              {title}
            </Text>
          </View>
          <IconButton icon="volume-medium-outline" label="Sound" onPress={openSheet} />
        </View>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <TrackNotice wording={wording} session={session} exercise={exercise} />
          {heading}
          <View style={[styles.content, isLandscape && styles.row]}>
            <View style={[styles.content, isLandscape && styles.stageBeside]}>
              <ExerciseVideo exercise={exercise} isPlaying={isPlaying} style={styles.picture} />
            </View>
            <Column style={[styles.panel, isLandscape && styles.panelBeside]}>{children}</Column>
          </View>
        </ScrollView>
      </Pressable>
      {isSheetOpen && (
        <TrackSoundSheet
          pausedTitle="Paused"
          resumeTitle={resumeTitle}
          onResume={onResume}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.stage },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: sizes.gutter,
  },
  titles: { flex: 1 },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  stageBeside: { flex: 3 },
  picture: { flexGrow: 1, height: MIN_PICTURE_HEIGHT },
  panel: { gap: spacing.md, paddingBottom: spacing.xs },
  // The card gives the mat an edge to end at.
  panelBeside: {
    flex: 2,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginRight: sizes.gutter,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
