import { VideoView } from 'expo-video';
import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ExerciseStill } from '@/components/ui/ExerciseStill';
import { useLoopingVideo, type LoopingVideoOptions } from '@/hooks/useLoopingVideo';
import { useMedia } from '@/hooks/useMedia';
import { createThemedStyles } from '@/theme';
import type { Exercise } from '@/types/catalog';

import { SideFades } from './SideFades';

// The player, not a prop, carries the source, so the view never needs to render again.
const MemoizedVideoView = memo(VideoView);

interface ExerciseVideoProps extends Omit<LoopingVideoOptions, 'uri'> {
  exercise: Exercise;
  isMirrored?: boolean;
  /** Sets the size. The picture fits inside it. */
  style: StyleProp<ViewStyle>;
}

/** An exercise's downloaded video, covered by its still for as long as the video cannot play. */
export function ExerciseVideo({
  exercise,
  isMirrored = false,
  style,
  ...playback
}: ExerciseVideoProps): ReactElement {
  const styles = useStyles();
  const uri = useMedia(({ files }) => files[exercise.demoVideoKey]?.uri);
  const { player, isReady, markReady } = useLoopingVideo({ uri, ...playback });
  return (
    <View
      accessible
      role="img"
      aria-label={`${isReady ? 'Video' : 'Picture'} of ${exercise.name}`}
      style={[styles.frame, isMirrored && styles.mirrored, style]}
    >
      <MemoizedVideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        playsInline
        onFirstFrameRender={markReady}
        allowsVideoFrameAnalysis={false}
        // Android's default surface can be neither mirrored nor clipped.
        surfaceType="textureView"
        style={styles.layer}
      />
      {!isReady && <ExerciseStill exerciseId={exercise.id} variant="fill" />}
      <SideFades />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.stage },
  mirrored: { transform: [{ scaleX: -1 }] },
  layer: { position: 'absolute', width: '100%', height: '100%' },
}));
