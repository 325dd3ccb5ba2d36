import { createStore } from 'zustand/vanilla';

import { catalog } from '@/catalog/catalog';
import type { WorkoutEndReason } from '@/engines/workout/lifeCycle';
import {
  getPlaybackState,
  getPreviousItem,
  isResting,
  listPassedExerciseIds,
} from '@/engines/workout/playbackState';
import { buildTimeline, type Timeline } from '@/engines/workout/timeline';
import { listRemainingExercises } from '@/engines/workout/workout';
import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import { TrackWriteError, type TrackStatus } from '@/services/coachAudio/coachAudio';
import type { Runtime } from '@/stores/runtime';
import { dispatchWorkoutEvent } from '@/stores/workout/workoutActions';
import type { Workout } from '@/types/workout';

import { composeTrack, readDeviceClip } from './composeTrack';
import type { PlayerState, PlayerStore } from './playerState';
import { createTransport } from './transport';
import { fetchWorkoutMedia, type WorkoutMediaFetch } from './workoutMedia';

/** A player's last reported position may fall just short of the track's duration. */
const END_TOLERANCE_SECONDS = 0.25;

/** Plays the unfinished exercises of one workout. It needs neither a timer nor React to do so. */
export interface PlayerController {
  workout: Workout;
  timeline: Timeline;
  store: PlayerStore;
  /** Fetches media, composes the track and plays it. Returns the function that stops all that. */
  open(): () => void;
  /** After a failure, it composes the track again and goes on from the same position. */
  play(): void;
  pause(): void;
  skip(): void;
  goToPrevious(): void;
  endRest(): void;
  /** Stops waiting for voice clips. */
  skipVoiceWait(): void;
  leave(): void;
  /** Returns the time since the current segment started, read from the track itself. */
  getSegmentSeconds(): number;
}

export function createPlayerController(
  runtime: Runtime,
  workout: Workout,
  title: string,
): PlayerController {
  const { coach } = runtime.records.getState();
  const timeline = buildTimeline(
    {
      exercises: listRemainingExercises(workout),
      pace: 'normal',
      mode: coach.mode,
      voice: 'female',
      history: {},
      opening: { kind: 'resume' },
      shortfallCount: 0,
    },
    catalog,
  );
  const store = createStore<PlayerState>(() => ({
    ...getPlaybackState(timeline, 0),
    phase: 'preparing',
    isPlaying: true,
    isFetchingMedia: true,
    finishedExerciseIds: workout.finishedExerciseIds,
  }));
  const transport = createTransport(applyStatus);
  const skippedExerciseIds = new Set(workout.skippedExerciseIds);
  let session = new AbortController();
  let mediaFetch: WorkoutMediaFetch | undefined;
  let hasSavedEnd = false;

  function saveProgress(endReason?: WorkoutEndReason): void {
    dispatchWorkoutEvent(runtime, workout.id, {
      type: 'progressed',
      finishedExerciseIds: store.getState().finishedExerciseIds,
      skippedExerciseIds: [...skippedExerciseIds],
      partialSets: {},
      playedSeconds: workout.playedSeconds + transport.getPositionSeconds(),
    });
    if (endReason) dispatchWorkoutEvent(runtime, workout.id, { type: 'ended', reason: endReason });
  }

  function applyStatus({ positionSeconds, isPlaying }: TrackStatus): void {
    const previousIds = store.getState().finishedExerciseIds;
    const passedIds = listPassedExerciseIds(timeline, positionSeconds).filter(
      (id) => !skippedExerciseIds.has(id),
    );
    const finishedExerciseIds = [...new Set([...previousIds, ...passedIds])];
    const hasFinishedMore = finishedExerciseIds.length > previousIds.length;
    const playback = getPlaybackState(timeline, positionSeconds);
    store.setState({ ...playback, isPlaying, ...(hasFinishedMore && { finishedExerciseIds }) });

    // Saved while the closing words still play, because iOS suspends an app that goes silent.
    if (playback.segment.kind === 'closing' && !hasSavedEnd) {
      hasSavedEnd = true;
      saveProgress('trackEnded');
    } else if (hasFinishedMore) {
      saveProgress();
    }
    if (positionSeconds >= timeline.durationSeconds - END_TOLERANCE_SECONDS) endPlayback();
  }

  function endPlayback(): void {
    session.abort();
    transport.detach();
    store.setState({ phase: 'ended', isPlaying: false });
  }

  function handleFailure(error: unknown): void {
    const isDiskFull = error instanceof TrackWriteError;
    if (!isDiskFull) runtime.services.errorReporter.reportError(error);
    transport.detach();
    transport.pause();
    store.setState({ phase: isDiskFull ? 'diskFull' : 'failed' });
  }

  async function loadTrack(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    store.setState({ phase: 'preparing' });
    try {
      const layout = await composeTrack(timeline, (clipId) => readDeviceClip(runtime, clipId));
      if (signal.aborted) return;
      const track = await runtime.services.coachAudio.openTrack(layout, {
        title,
        keepsMusicPlaying: coach.music === 'own',
        onStatus: transport.receiveStatus,
        onError: handleFailure,
      });
      if (signal.aborted) return track.release();
      store.setState({ phase: 'ready' });
      transport.attach(track);
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
    }
  }

  function open(): () => void {
    session = new AbortController();
    const { signal } = session;
    runtime.workoutSession.setState({ playingWorkoutId: workout.id });
    mediaFetch = fetchWorkoutMedia(runtime, timeline, store, signal);
    void mediaFetch.voiceWait.then(() => loadTrack(signal));
    const unsubscribeFromForeground = subscribeToForeground(transport.refresh);

    return () => {
      unsubscribeFromForeground();
      session.abort();
      transport.detach();
      runtime.workoutSession.setState({ playingWorkoutId: undefined });
    };
  }

  function play(): void {
    const { phase } = store.getState();
    transport.play();
    if (phase === 'diskFull' || phase === 'failed') void loadTrack(session.signal);
  }

  function skip(): void {
    const { item } = store.getState().segment;
    if (!item) return;
    skippedExerciseIds.add(item.exercise.id);
    transport.seek(item.endSeconds);
    // The closing words lead to the rating, so they play even after a pause.
    if (store.getState().segment.kind === 'closing') play();
  }

  function goToPrevious(): void {
    const { segment } = store.getState();
    if (segment.kind === 'closing') return;
    const item = getPreviousItem(timeline, segment);
    skippedExerciseIds.delete(item.exercise.id);
    transport.seek(item.startSeconds);
  }

  function endRest(): void {
    const { segment } = store.getState();
    if (!isResting(segment)) return;
    transport.seek(segment.endSeconds);
    play();
  }

  function leave(): void {
    transport.refresh();
    saveProgress(hasSavedEnd ? 'trackEnded' : 'left');
    endPlayback();
  }

  return {
    workout,
    timeline,
    store,
    open,
    play,
    pause: transport.pause,
    skip,
    goToPrevious,
    endRest,
    skipVoiceWait: () => mediaFetch?.stopWaiting(),
    leave,
    getSegmentSeconds() {
      transport.refresh();
      return transport.getPositionSeconds() - store.getState().segment.startSeconds;
    },
  };
}
