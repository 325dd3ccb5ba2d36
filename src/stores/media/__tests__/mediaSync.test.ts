import { catalog } from '@/catalog/catalog';
import { listClipKeys, listMusicKeys, listVideoKeys } from '@/catalog/downloadKeys';
import { createDraftRequest } from '@/engines/script/createRequest';
import { buildTimeline } from '@/engines/workout/timeline';
import { getChallengeDraft, getPlanDraft } from '@/engines/workout/workoutDrafts';
import { ApiError } from '@/services/api/api';
import { startMediaSync } from '@/stores/media/mediaSync';
import { createPlayerController } from '@/stores/player/playerController';
import { updateCoachSettings } from '@/stores/settings/settingsActions';
import { startWorkout } from '@/stores/workout/workoutActions';
import { completeWorkout, getNextPlanDraft } from '@dev/testing/workoutHelpers';

import { advanceTimers, createMediaRuntime } from './mediaFixtures';

const TODAY = '2027-01-13';

function listDraftKeys({ records, services }, ...drafts) {
  const keys = drafts
    .map((draft) => buildTimeline(createDraftRequest(records.getState(), draft), catalog))
    .flatMap((timeline) => [
      ...listClipKeys(timeline),
      ...listVideoKeys(timeline, services.appearance.getThemeName()),
    ]);
  return [...new Set(keys), ...listMusicKeys(records.getState().coach.music)].sort();
}

function listNextWorkoutKeys(runtime) {
  return listDraftKeys(runtime, getNextPlanDraft(runtime));
}

test('it takes the next plan workout and the next day of each challenge', async () => {
  const { runtime, listCachedKeys } = createMediaRuntime({ scenario: 'history-six-weeks' });
  const records = runtime.records.getState();
  const [first, second] = records.activeEnrollments;

  startMediaSync(runtime);
  await advanceTimers();

  expect(listCachedKeys()).toEqual(
    listDraftKeys(
      runtime,
      getPlanDraft(records),
      getChallengeDraft(records, first, 11, TODAY, catalog),
      getChallengeDraft(records, second, 3, TODAY, catalog),
    ),
  );
});

describe('on mobile data', () => {
  async function startOnMobileData() {
    const environment = createMediaRuntime({ switches: { networkType: 'cellular' } });
    startMediaSync(environment.runtime);
    await advanceTimers();
    return environment;
  }

  test('it requests nothing', async () => {
    const { services } = await startOnMobileData();

    expect(services.api.getMediaManifest).not.toHaveBeenCalled();
  });

  test('it runs once Wi-Fi returns', async () => {
    const { runtime, switches, listCachedKeys } = await startOnMobileData();

    switches.setState({ networkType: 'wifi' });
    await advanceTimers();

    expect(listCachedKeys()).toEqual(listNextWorkoutKeys(runtime));
  });
});

test('it stops when Wi-Fi gives way to mobile data', async () => {
  const { runtime, switches, directory, servedFiles } = createMediaRuntime();
  directory.fetchBytes.mockImplementation(async (key) => {
    switches.setState({ networkType: 'cellular' });
    return servedFiles.get(key);
  });

  startMediaSync(runtime);
  await advanceTimers();

  expect(directory.fetchBytes.mock.calls.length).toBeLessThanOrEqual(5);
});

test.each([
  ['the next workout', ({ runtime }) => completeWorkout(runtime)],
  ['the voice', ({ runtime }) => updateCoachSettings(runtime, { voice: 'male' })],
  ['the music', ({ runtime }) => updateCoachSettings(runtime, { music: 'steady-pulse' })],
  ['the theme', ({ services }) => services.appearance.setPreference('dark')],
])('it runs again when %s changes', async (_, change) => {
  const environment = createMediaRuntime();
  const { runtime, listCachedKeys } = environment;
  startMediaSync(runtime);
  await advanceTimers();

  change(environment);
  await advanceTimers();

  expect(listCachedKeys()).toEqual(expect.arrayContaining(listNextWorkoutKeys(runtime)));
});

test('it does not ask for the manifest again while nothing is missing', async () => {
  const { runtime, services, switches } = createMediaRuntime();
  startMediaSync(runtime);
  await advanceTimers();

  switches.setState({ networkType: 'none' });
  switches.setState({ networkType: 'wifi' });
  await advanceTimers();

  expect(services.api.getMediaManifest).toHaveBeenCalledTimes(1);
});

test('the pre-fetched workout starts without reading a clip', async () => {
  const { runtime, services } = createMediaRuntime();
  startMediaSync(runtime);
  await advanceTimers();
  const readBytes = jest.spyOn(services.mediaCache, 'readBytes');

  const workout = startWorkout(runtime, getNextPlanDraft(runtime));
  const controller = createPlayerController(runtime, workout, 'Glutes');
  controller.open();
  await advanceTimers(0);

  expect(controller.store.getState()).toMatchObject({ phase: 'ready', missingCues: [] });
  expect(readBytes).not.toHaveBeenCalled();
});

test('an expired sign-in stops it without a report, until the next sign-in', async () => {
  const { runtime, services, listCachedKeys } = createMediaRuntime();
  services.api.getMediaManifest.mockRejectedValueOnce(new ApiError('unauthorized'));
  startMediaSync(runtime);
  await advanceTimers();

  runtime.records.save({ account: { email: 'ana@example.com' } });
  await advanceTimers();

  expect(listCachedKeys()).not.toEqual([]);
  expect(services.errorReporter.reportError).not.toHaveBeenCalled();
});

describe.each([
  ['stops halfway', () => Promise.reject(new Error('connection reset'))],
  ['never ends', () => new Promise(() => {})],
  ['is a Wi-Fi login page', async () => Buffer.from('<html>Log in</html>')],
  ['has the right size and other bytes', async (bytes) => Buffer.alloc(bytes.length)],
])('a download that %s', (_, respond) => {
  async function failDownloads() {
    const environment = createMediaRuntime();
    const { runtime, directory, servedFiles } = environment;
    directory.fetchBytes.mockImplementation((key) => respond(servedFiles.get(key)));
    startMediaSync(runtime);
    await advanceTimers(3_600_000);
    return environment;
  }

  test('case 19: is not kept', async () => {
    const { directory, listCachedKeys } = await failDownloads();

    expect([...directory.files.keys(), ...listCachedKeys()]).toEqual([]);
  });

  test('case 19: is retried on Wi-Fi', async () => {
    const { runtime, switches, directory, servedFiles, listCachedKeys } = await failDownloads();
    directory.fetchBytes.mockImplementation(async (key) => servedFiles.get(key));

    switches.setState({ networkType: 'none' });
    switches.setState({ networkType: 'wifi' });
    await advanceTimers();

    expect(listCachedKeys()).toEqual(listNextWorkoutKeys(runtime));
  });
});
