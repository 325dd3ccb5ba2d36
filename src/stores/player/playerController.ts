import { createStore } from 'zustand/vanilla';

import { listVideoKeys } from '@/catalog/downloadKeys';
import { createWorkoutRequest } from '@/engines/script/createRequest';
import type { TimelineRequest } from '@/engines/script/request';
import { isExcluded } from '@/engines/training/steps';
import { getPreviousItem, isResting } from '@/engines/workout/playbackState';
import {
  applySegment,
  countMissingAtEnd,
  reopenExercise,
  skipExercise,
} from '@/engines/workout/playerProgress';
import { hasReachedCompletion } from '@/engines/workout/workout';
import { getTimeline } from '@/stores/media/upcomingTimelines';
import { getUser, hasPlan } from '@/stores/plan/planSelectors';
import type { RecordsState } from '@/stores/records/recordsStore';
import type { Runtime } from '@/stores/runtime';
import { createTrackSession, type TrackSession } from '@/stores/track/trackSession';
import type { TrackState } from '@/stores/track/trackState';
import type { Workout } from '@/types/workout';

import { canGoToPrevious, getPlayback, type PlayerState, type PlayerStore } from './playerState';
import { createProgressRecorder } from './progressRecorder';

/** Plays the remaining exercises of one workout. It needs neither a timer nor React to do so. */
export interface PlayerController extends Pick<
  TrackSession,
  'open' | 'play' | 'pause' | 'skipDownloadWait'
> {
  store: PlayerStore;
  skip(): void;
  goToPrevious(): void;
  endRest(): void;
  restartRest(): void;
  /** From the closing, plays one skipped exercise and then the closing again. */
  playSkippedExercise(exerciseId: string): void;
  leave(): void;
  /** Returns the time since the current segment started, read from the track itself. */
  getSegmentSeconds(): number;
}

/** `title` is shown on Android's lock screen. */
export function createPlayerController(
  runtime: Runtime,
  initialWorkout: Workout,
  title: string,
): PlayerController {
  let request = createWorkoutRequest(runtime.records.getState(), initialWorkout);
  let timeline = getTimeline(runtime, request);
  const session = createTrackSession(runtime, {
    title,
    script: timeline,
    listVideoKeys: (themeName) => listVideoKeys(timeline, themeName),
  });
  const store = createStore<PlayerState>(() => ({
    ...getPlayback(timeline, session.store.getState()),
    workout: initialWorkout,
    hasEnded: false,
  }));
  const recorder = createProgressRecorder(runtime, store);

  function applyTrackState(track: TrackState, previousTrack: TrackState): void {
    store.setState(getPlayback(timeline, track));
    const { workout, segment } = store.getState();
    const advancedWorkout = applySegment(workout, timeline, segment);
    // The time of the last save tells a short pause from one that outlasts the workout's day.
    const hasToggled = track.isPlaying !== previousTrack.isPlaying;
    if (advancedWorkout !== workout || hasToggled) recorder.saveProgress(advancedWorkout);

    if (segment.kind !== 'closing' || !hasReachedCompletion(advancedWorkout)) return;
    // Saved while the closing words still play, because iOS suspends an app that goes silent.
    recorder.saveEnd('trackEnded');
    if (request.stillnessSeconds) session.stopMusic();
    if (track.phase === 'ended') store.setState({ hasEnded: true });
  }

  /** An exclusion leaves a finished exercise in the workout, where Previous can have reached it. */
  function replaysExcludedExercise(records: RecordsState): boolean {
    if (!hasPlan(records)) return false;
    const user = getUser(records, runtime.services.clock.getToday());
    const { workout, positionSeconds } = store.getState();
    return timeline.items.some(
      ({ exercise, endSeconds }) =>
        endSeconds > positionSeconds &&
        workout.finishedExerciseIds.includes(exercise.id) &&
        isExcluded(exercise, user),
    );
  }

  function applyRecords(records: RecordsState): void {
    const { coach } = records;
    const change = recorder.applyStoredWorkout();
    if (change === 'ended') endPlayback();
    else if (change === 'exercisesChanged' || replaysExcludedExercise(records)) {
      playRemainingExercises();
    } else if (coach.mode !== request.mode || coach.voice !== request.voice) {
      setRequest({ ...request, mode: coach.mode, voice: coach.voice });
    }
  }

  function setRequest(newRequest: TimelineRequest, positionSeconds?: number): void {
    request = newRequest;
    timeline = getTimeline(runtime, request);
    session.setScript(timeline, positionSeconds);
  }

  function playRemainingExercises(): void {
    setRequest(createWorkoutRequest(runtime.records.getState(), store.getState().workout), 0);
  }

  /** The closing words must be true to what she does, so a skip can change the script. */
  function seekWithProgress(workout: Workout, positionSeconds: number): void {
    recorder.saveProgress(workout);
    const missingExerciseCount = countMissingAtEnd(workout);
    if (missingExerciseCount === request.missingExerciseCount) session.seek(positionSeconds);
    else setRequest({ ...request, missingExerciseCount }, positionSeconds);
  }

  function readState(): PlayerState {
    session.refresh();
    return store.getState();
  }

  function endPlayback(): void {
    session.end();
    store.setState({ hasEnded: true });
  }

  return {
    store,
    play: session.play,
    pause: session.pause,
    skipDownloadWait: session.skipDownloadWait,
    open() {
      runtime.workoutSession.setState({ playingWorkoutId: initialWorkout.id });
      const stopFunctions = [
        session.store.subscribe(applyTrackState),
        runtime.records.subscribe(applyRecords),
        session.open(),
      ];
      return () => {
        stopFunctions.forEach((stop) => stop());
        runtime.workoutSession.setState({ playingWorkoutId: undefined });
      };
    },
    skip() {
      const { workout, segment } = readState();
      if (!segment.item) return;
      seekWithProgress(skipExercise(workout, segment.item.exercise.id), segment.item.endSeconds);
      // The closing words lead to the rating, so they play even after a pause.
      if (store.getState().segment.kind === 'closing') session.play();
    },
    goToPrevious() {
      const state = readState();
      if (!state.segment.item || !canGoToPrevious(state)) return;
      const item = getPreviousItem(timeline, state.segment);
      seekWithProgress(reopenExercise(state.workout, item.exercise.id), item.startSeconds);
    },
    endRest() {
      const { segment } = readState();
      if (!isResting(segment)) return;
      session.seek(segment.endSeconds);
      session.play();
    },
    restartRest() {
      // Not refreshed: a tap in the last moment of a rest means that rest.
      const { segment } = store.getState();
      if (isResting(segment)) session.seek(segment.startSeconds);
    },
    playSkippedExercise(exerciseId) {
      const { workout, segment } = store.getState();
      if (segment.kind !== 'closing') return;
      recorder.saveProgress(reopenExercise(workout, exerciseId));
      playRemainingExercises();
      session.play();
    },
    leave() {
      const { workout, segment } = readState();
      recorder.saveProgress(workout);
      recorder.saveEnd(segment.kind === 'closing' ? 'trackEnded' : 'left');
      endPlayback();
    },
    getSegmentSeconds() {
      const { positionSeconds, segment } = readState();
      return positionSeconds - segment.startSeconds;
    },
  };
}
