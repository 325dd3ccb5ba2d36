import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/services/appState/subscribeToForeground';

export interface LoopingVideoOptions {
  uri: string | undefined;
  isPlaying: boolean;
  /** Returns how long the loop should have been running. A new function realigns the video. */
  getElapsedSeconds?: () => number;
}

function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.loop = true;
  // Any other mode would take the audio session from the coach.
  player.audioMixingMode = 'mixWithOthers';
}

function alignPlayer(player: VideoPlayer, elapsedSeconds: number): void {
  if (player.duration > 0) player.currentTime = elapsedSeconds % player.duration;
}

/** Returns one muted, looping player that follows `uri`, and whether it can show that file yet. */
export function useLoopingVideo({ uri, isPlaying, getElapsedSeconds }: LoopingVideoOptions): {
  player: VideoPlayer;
  isReady: boolean;
} {
  const player = useVideoPlayer(null, configurePlayer);
  const [readyUri, setReadyUri] = useState<string>();
  const isReady = uri !== undefined && uri === readyUri;

  useEffect(() => {
    if (!uri) return undefined;
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') setReadyUri(uri);
      if (status === 'error') setReadyUri(undefined);
    });
    // A failed replace leaves the previous video in the player on iOS.
    player.replaceAsync({ uri }).catch(() => setReadyUri(undefined));
    return () => {
      subscription.remove();
      setReadyUri(undefined);
    };
  }, [player, uri]);

  useEffect(() => {
    function synchronizePlayer(): void {
      if (isReady && getElapsedSeconds) alignPlayer(player, getElapsedSeconds());
      if (isReady && isPlaying) player.play();
      else if (player.playing && (isReady || !uri)) player.pause();
    }
    synchronizePlayer();
    // Both platforms pause a video in the background, and do not resume it.
    return subscribeToForeground(synchronizePlayer);
  }, [player, uri, isReady, isPlaying, getElapsedSeconds]);

  return { player, isReady };
}
