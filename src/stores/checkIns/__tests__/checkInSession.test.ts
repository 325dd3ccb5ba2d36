import { findOpenCheckIn } from '@/engines/checkIns/results';
import { getUser } from '@/stores/plan/planSelectors';
import { serveMedia } from '@dev/testing/fakeMediaServices';
import { createTestRuntime } from '@dev/testing/testEnvironment';

import { createCheckInSession, getHeldSeconds } from '../checkInSession';

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Opens the first check-in and holds for 10 s. */
async function openHold() {
  const { runtime, services } = createTestRuntime();
  serveMedia(services);
  const records = runtime.records.getState();
  const checkIn = findOpenCheckIn([], records.plan, getUser(records, undefined));
  const session = createCheckInSession(runtime, checkIn);
  session.open();
  await advanceSeconds(1);
  session.startHold();
  await advanceSeconds(10);
  return {
    session,
    track: services.coachAudio.track,
    listStoredSeconds: () =>
      runtime.records.getState().checkIns.results.map((result) => result.seconds),
  };
}

/** Pauses and resumes the audio as the system does, without the session. */
async function interruptTrack(track, seconds) {
  track.pause();
  track.emitStatus();
  await advanceSeconds(seconds);
  track.play();
}

test('a paused hold records nothing when the lock screen plays its track again', async () => {
  const { session, track, listStoredSeconds } = await openHold();
  session.pause();
  await advanceSeconds(5);

  track.play();
  await advanceSeconds(200);

  expect(listStoredSeconds()).toEqual([]);
});

test('a hold that a call interrupted stays paused after the call', async () => {
  const { session, track } = await openHold();

  await interruptTrack(track, 60);
  await advanceSeconds(1);

  expect([session.store.getState().isPlaying, track.isPlaying]).toEqual([false, false]);
});

test('a hold goes on after its track has buffered', async () => {
  const { session, track, listStoredSeconds } = await openHold();

  await interruptTrack(track, 0.5);
  await advanceSeconds(5);
  session.stopHold();

  expect(listStoredSeconds()).toEqual([15]);
});

test('a hold that is started again after a long pause is recorded', async () => {
  const { session, listStoredSeconds } = await openHold();
  session.pause();
  await advanceSeconds(60);

  session.restart();
  session.startHold();
  await advanceSeconds(7);
  session.stopHold();

  expect(listStoredSeconds()).toEqual([7]);
});

test('a retry after a playback failure starts from the introduction', async () => {
  const { session, track } = await openHold();
  track.options.onError(new Error('decoder failed'));
  await advanceSeconds(5);

  session.play();
  await advanceSeconds(2);

  expect(getHeldSeconds(session.store.getState())).toBe(-18);
});
