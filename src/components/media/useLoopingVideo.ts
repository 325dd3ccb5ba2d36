import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { subscribeToForeground } from '@/services/appState/subscribeToForeground';

/** iOS loops by seeking after the end of the file, so each loop starts a little later. */
const MAX_DRIFT_SECONDS = 0.15;
const TIME_UPDATE_INTERVAL_SECONDS = 0.5;

export interface LoopingVideoOptions {
  uri: string | undefined;
  isPlaying: boolean;
  /** Returns how long the loop should have been running. A new function realigns the video. */
  getElapsedSeconds?: () => number;
}

function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.loop = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  // An endless loop would otherwise keep an exercise's detail from ever locking the phone.
  player.keepScreenOnWhilePlaying = false;
  // Any other mode would take the audio session from the coach.
  player.audioMixingMode = 'mixWithOthers';
}

function alignPlayer(player: VideoPlayer, elapsedSeconds: number): void {
  if (player.duration > 0) player.currentTime = elapsedSeconds % player.duration;
}

/** Returns the distance between the video and `elapsedSeconds`, the shorter way round the loop. */
function getDriftSeconds({ currentTime, duration }: VideoPlayer, elapsedSeconds: number): number {
  const distance = Math.abs((elapsedSeconds % duration) - currentTime);
  return Math.min(distance, duration - distance);
}

/** Checks once per loop, so that a slow seek cannot cause the next. Returns the stop function. */
function startDriftCorrection(player: VideoPlayer, getElapsedSeconds: () => number): () => void {
  let previousSeconds = 0;
  const subscription = player.addListener('timeUpdate', ({ currentTime }) => {
    const hasLooped = currentTime < previousSeconds;
    previousSeconds = currentTime;
    if (!hasLooped) return;
    const elapsedSeconds = getElapsedSeconds();
    if (getDriftSeconds(player, elapsedSeconds) <= MAX_DRIFT_SECONDS) return;
    alignPlayer(player, elapsedSeconds);
    previousSeconds = 0;
  });
  return () => subscription.remove();
}

interface LoopingVideo {
  player: VideoPlayer;
  /** Whether the player shows `uri`, rather than nothing or the previous file. */
  isReady: boolean;
  /** For the view's `onFirstFrameRender`. Its identity never changes. */
  markReady: () => void;
}

/** Returns one muted, looping player that follows `uri`. */
export function useLoopingVideo({
  uri,
  isPlaying,
  getElapsedSeconds,
}: LoopingVideoOptions): LoopingVideo {
  const player = useVideoPlayer(null, configurePlayer);
  const requestedUri = useRef<string>(undefined);
  const [readyUri, setReadyUri] = useState<string>();
  const isReady = uri !== undefined && uri === readyUri;
  const markReady = useCallback(() => setReadyUri(requestedUri.current), []);

  useEffect(() => {
    if (!uri) return undefined;
    requestedUri.current = uri;
    // A view that is in the background renders no first frame, so the status counts too.
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') markReady();
      if (status === 'error') setReadyUri(undefined);
    });
    // A failed replace leaves the previous video in the player on iOS.
    player.replaceAsync({ uri }).catch(() => setReadyUri(undefined));
    return () => {
      subscription.remove();
      requestedUri.current = undefined;
      setReadyUri(undefined);
    };
  }, [player, uri, markReady]);

  useEffect(() => {
    function synchronizePlayer(): void {
      // Sets and exercises change while the phone is locked, and Android would decode their video.
      if (AppState.currentState === 'background') return;
      if (isReady && getElapsedSeconds) alignPlayer(player, getElapsedSeconds());
      if (isReady && isPlaying) player.play();
      else if (isReady || !uri) player.pause();
    }
    synchronizePlayer();
    // Both platforms pause a video in the background, and do not resume it.
    return subscribeToForeground(synchronizePlayer);
  }, [player, uri, isReady, isPlaying, getElapsedSeconds]);

  useEffect(() => {
    if (!isReady || !isPlaying || !getElapsedSeconds) return undefined;
    return startDriftCorrection(player, getElapsedSeconds);
  }, [player, isReady, isPlaying, getElapsedSeconds]);

  return { player, isReady, markReady };
}
