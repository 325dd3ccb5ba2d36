import { catalog } from '@/catalog/catalog';
import { ApiError } from '@/services/api/api';
import { createRuntime } from '@/stores/createRuntime';
import { clearMedia, downloadMedia, loadMediaFiles } from '@/stores/media/mediaActions';
import { startMediaSync } from '@/stores/media/mediaSync';
import { getChallengeDraft, getPlanDraft } from '@/stores/workout/workoutDrafts';
import { serveMedia } from '@dev/testing/fakeMediaServices';
import { createTestRuntime } from '@dev/testing/testEnvironment';

const TODAY = '2027-01-13';
const KEY = 'bridge.mp4';

const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function createMediaRuntime(options) {
  const environment = createTestRuntime(options);
  const { runtime, services } = environment;
  return {
    ...environment,
    servedFiles: serveMedia(services),
    directory: services.mediaCache.directory,
    listCachedKeys: () => Object.keys(runtime.media.getState().files).sort(),
  };
}

function listDraftKeys(...drafts) {
  const keys = drafts
    .flatMap((draft) => draft.exercises)
    .map((item) => catalog.getExercise(item.exerciseId))
    .flatMap((exercise) => [exercise.nameAudioKey, exercise.cueAudioKey, exercise.demoVideoKey]);
  return [...new Set(keys)].sort();
}

describe('pre-fetch', () => {
  test('it takes the next plan workout and the next day of each challenge', async () => {
    const { runtime, listCachedKeys } = createMediaRuntime({ scenario: 'history-six-weeks' });
    const records = runtime.records.getState();
    const [first, second] = records.activeEnrollments;

    startMediaSync(runtime);
    await advanceTimers();

    expect(listCachedKeys()).toEqual(
      listDraftKeys(
        getPlanDraft(records, TODAY),
        getChallengeDraft(records, first, 11, TODAY),
        getChallengeDraft(records, second, 3, TODAY),
      ),
    );
  });

  test('it waits for Wi-Fi', async () => {
    const { runtime, services, switches, listCachedKeys } = createMediaRuntime({
      switches: { networkType: 'cellular' },
    });
    startMediaSync(runtime);
    await advanceTimers();
    expect(services.api.getMediaManifest).not.toHaveBeenCalled();

    switches.setState({ networkType: 'wifi' });
    await advanceTimers();

    expect(listCachedKeys()).toEqual(
      listDraftKeys(getPlanDraft(runtime.records.getState(), TODAY)),
    );
  });

  test('it stops when Wi-Fi gives way to mobile data', async () => {
    const { runtime, switches, directory, servedFiles } = createMediaRuntime();
    directory.fetchBytes.mockImplementation(async (key) => {
      switches.setState({ networkType: 'cellular' });
      return servedFiles.get(key);
    });

    startMediaSync(runtime);
    await advanceTimers();

    expect(directory.fetchBytes.mock.calls.length).toBeLessThanOrEqual(3);
  });

  test('it runs again when the next workout changes', async () => {
    const { runtime, listCachedKeys } = createMediaRuntime();
    startMediaSync(runtime);
    await advanceTimers();

    const { plan } = runtime.records.getState();
    runtime.records.save({ plan: { ...plan, completedWorkoutCount: 1 } });
    await advanceTimers();

    const nextKeys = listDraftKeys(getPlanDraft(runtime.records.getState(), TODAY));
    expect(listCachedKeys()).toEqual(expect.arrayContaining(nextKeys));
  });

  test('an expired sign-in stops it without a report, until the next sign-in', async () => {
    const { runtime, services, listCachedKeys } = createMediaRuntime();
    services.api.getMediaManifest.mockRejectedValueOnce(new ApiError('unauthorized'));
    startMediaSync(runtime);
    await advanceTimers();
    expect(listCachedKeys()).toEqual([]);

    runtime.records.save({ account: { email: 'ana@example.com' } });
    await advanceTimers();

    expect(listCachedKeys()).not.toEqual([]);
    expect(services.errorReporter.reportError).not.toHaveBeenCalled();
  });

  test.each([
    ['stops halfway', () => Promise.reject(new Error('connection reset'))],
    ['never ends', () => new Promise(() => {})],
    ['is a Wi-Fi login page', async () => Buffer.from('<html>Log in</html>')],
    ['has the right size and other bytes', async (bytes) => Buffer.alloc(bytes.length)],
  ])('case 19: a download that %s is not kept, and is retried on Wi-Fi', async (_, respond) => {
    const { runtime, switches, directory, servedFiles, listCachedKeys } = createMediaRuntime();
    directory.fetchBytes.mockImplementation((key) => respond(servedFiles.get(key)));
    startMediaSync(runtime);
    await advanceTimers(600_000);
    expect([...directory.files.keys(), ...listCachedKeys()]).toEqual([]);

    directory.fetchBytes.mockImplementation(async (key) => servedFiles.get(key));
    switches.setState({ networkType: 'none' });
    switches.setState({ networkType: 'wifi' });
    await advanceTimers();

    expect(listCachedKeys()).toEqual(
      listDraftKeys(getPlanDraft(runtime.records.getState(), TODAY)),
    );
  });
});

describe('cache', () => {
  test('a file is downloaded once, also for concurrent callers and after a relaunch', async () => {
    const { runtime, services, directory } = createMediaRuntime();

    await Promise.all([downloadMedia(runtime, [KEY]), downloadMedia(runtime, [KEY])]);
    await downloadMedia(createRuntime(services), [KEY]);

    expect(directory.fetchBytes).toHaveBeenCalledTimes(1);
  });

  test('a file whose checksum changed is replaced', async () => {
    const { runtime, directory, servedFiles } = createMediaRuntime();
    await downloadMedia(runtime, [KEY]);

    servedFiles.set(KEY, Buffer.from('new take'));
    await downloadMedia(runtime, [KEY]);

    expect([...directory.files.values()].map(String)).toEqual(['new take']);
  });

  test('a failed replacement keeps the old file', async () => {
    const { runtime, directory, servedFiles } = createMediaRuntime();
    await downloadMedia(runtime, [KEY]);

    servedFiles.set(KEY, Buffer.from('new take'));
    directory.fetchBytes.mockRejectedValue(new Error('connection reset'));
    await downloadMedia(runtime, [KEY]);

    expect([...directory.files.values()].map(String)).toEqual([KEY]);
  });

  test('a partial file from a killed process does not count', async () => {
    const { runtime, directory, listCachedKeys } = createMediaRuntime();
    directory.files.set(`partial-${KEY}`, Buffer.alloc(1));

    await loadMediaFiles(runtime);

    expect(listCachedKeys()).toEqual([]);
  });

  test('a full disk is reported before any transfer', async () => {
    const { runtime, directory } = createMediaRuntime();
    directory.getAvailableBytes.mockReturnValue(1000);

    await downloadMedia(runtime, [KEY]);

    expect(runtime.media.getState().isDiskFull).toBe(true);
    expect(directory.fetchBytes).not.toHaveBeenCalled();
  });

  test('clearMedia stops the downloads and leaves no file', async () => {
    const { runtime, directory, listCachedKeys } = createMediaRuntime();
    await downloadMedia(runtime, [KEY]);
    directory.fetchBytes.mockClear().mockReturnValue(new Promise(() => {}));
    startMediaSync(runtime);
    await advanceTimers();
    const requestCount = directory.fetchBytes.mock.calls.length;

    await clearMedia(runtime);
    await advanceTimers(600_000);

    expect([...directory.files.keys(), ...listCachedKeys()]).toEqual([]);
    expect(directory.fetchBytes).toHaveBeenCalledTimes(requestCount);
  });
});
