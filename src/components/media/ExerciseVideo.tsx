import { VideoView } from 'expo-video';
import { memo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { ExercisePicture } from '@/components/ui/ExercisePicture';
import type { Exercise } from '@/types/catalog';

import { useLoopingVideo, type LoopingVideoOptions } from './useLoopingVideo';
import { useVideoFile } from './useVideoFile';

// The player, not a prop, carries the source, so the view never needs to render again.
const MemoizedVideoView = memo(VideoView);

interface ExerciseVideoProps extends Omit<LoopingVideoOptions, 'uri'> {
  exercise: Exercise;
  variant?: 'stage' | 'panel';
  footerHeight?: number;
  isMirrored?: boolean;
  /** Shows the still, and does not load the video yet. */
  isDeferred?: boolean;
  /** Sets the size. The picture fits inside it. */
  style?: StyleProp<ViewStyle>;
}

/** An exercise's downloaded video, covered by its still for as long as the video cannot play. */
export function ExerciseVideo({
  exercise,
  variant = 'stage',
  footerHeight,
  isMirrored = false,
  isDeferred = false,
  style,
  ...playback
}: ExerciseVideoProps): ReactElement {
  const { uri, themeName } = useVideoFile(isDeferred ? undefined : exercise);
  const { player, isReady, markReady } = useLoopingVideo({ uri, ...playback });
  return (
    <ExercisePicture
      exerciseId={exercise.id}
      variant={variant}
      footerHeight={footerHeight}
      isMirrored={isMirrored}
      label={`${isReady ? 'Video' : 'Picture'} of ${exercise.name}`}
      videoThemeName={isReady ? themeName : undefined}
      style={style}
      video={
        <MemoizedVideoView
          player={player}
          contentFit="contain"
          nativeControls={false}
          playsInline
          onFirstFrameRender={markReady}
          allowsVideoFrameAnalysis={false}
          // Android's default surface can be neither mirrored nor clipped.
          surfaceType="textureView"
          style={styles.video}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
