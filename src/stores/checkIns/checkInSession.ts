import { AppState } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { getVideoKey } from '@/catalog/downloadKeys';
import type { OpenCheckIn } from '@/engines/checkIns/results';
import { buildCountUpScript } from '@/engines/script/countUp';
import { INTRODUCTION_SECONDS } from '@/engines/workout/durations';
import type { Runtime } from '@/stores/runtime';
import { createTrackSession, type TrackSession } from '@/stores/track/trackSession';
import type { TrackState } from '@/stores/track/trackState';
import { MAX_CHECK_IN_SECONDS } from '@/types/checkIns';

import { recordCheckIn } from './checkInActions';

/** A track that stops for at most this long is buffering, and the hold goes on. */
const MAX_STALL_MS = 1000;

/** The track's phase is `ended` only once a result is recorded. */
export interface CheckInSession extends TrackSession {
  startHold(): void;
  /** Records the time held. Does nothing while paused, and before the first full second. */
  stopHold(): void;
  /** A hold has no pauses, so this plays from the introduction. `play` does the same. */
  restart(): void;
}

/** Negative during the introduction. */
export function getHeldSeconds({ positionSeconds }: TrackState): number {
  return Math.min(MAX_CHECK_IN_SECONDS, Math.floor(positionSeconds - INTRODUCTION_SECONDS));
}

export function createCheckInSession(runtime: Runtime, checkIn: OpenCheckIn): CheckInSession {
  const { hold } = checkIn;
  const track = createTrackSession(runtime, {
    title: hold.name,
    script: buildCountUpScript(hold.id, runtime.records.getState().coach.voice, catalog),
    listVideoKeys: (themeName) => [getVideoKey(hold, themeName)],
  });
  track.store.subscribe((state, previous) => {
    if (state.phase === 'ended' && previous.phase !== 'ended') {
      recordCheckIn(runtime, checkIn, getHeldSeconds(state));
    }
  });

  // The lock screen, a headset or the end of a call can resume the track, but not the hold.
  let pausedAtMs: number | undefined;
  track.store.subscribe(({ isPlaying }) => {
    const nowMs = runtime.services.clock.getNow().getTime();
    if (!isPlaying) pausedAtMs ??= nowMs;
    else if (pausedAtMs !== undefined && nowMs - pausedAtMs > MAX_STALL_MS) track.pause();
    else pausedAtMs = undefined;
  });

  function restart(): void {
    track.seek(0);
    pausedAtMs = undefined;
    track.play();
  }

  return {
    ...track,
    play: restart,
    restart,
    open() {
      // Unlike a workout, it must not play on in the background: nobody would be there to stop it.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') track.pause();
      });
      const closeTrack = track.open();
      return () => {
        subscription.remove();
        closeTrack();
      };
    },
    startHold: () => track.seek(INTRODUCTION_SECONDS),
    stopHold() {
      track.refresh();
      const state = track.store.getState();
      if (state.isPlaying && getHeldSeconds(state) >= 1) track.end();
    },
  };
}
