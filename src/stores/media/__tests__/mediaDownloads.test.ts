import { createRuntime } from '@/stores/createRuntime';
import { clearMedia, loadMediaFiles } from '@/stores/media/mediaActions';
import { downloadMedia } from '@/stores/media/mediaDownloads';

import { advanceTimers, createMediaRuntime } from './mediaFixtures';

const KEY = 'bridge.mp4';

test('a file is downloaded once, also for concurrent callers and after a relaunch', async () => {
  const { runtime, services, directory } = createMediaRuntime();

  await Promise.all([downloadMedia(runtime, [KEY]), downloadMedia(runtime, [KEY])]);
  await downloadMedia(createRuntime(services), [KEY]);

  expect(directory.fetchBytes).toHaveBeenCalledTimes(1);
});

test('a file whose checksum changed is replaced', async () => {
  const { runtime, services, directory, servedFiles } = createMediaRuntime();
  await downloadMedia(runtime, [KEY]);

  servedFiles.set(KEY, Buffer.from('new take'));
  await downloadMedia(createRuntime(services), [KEY]);

  expect([...directory.files.values()].map(String)).toEqual(['new take']);
});

test('a failed replacement keeps the old file', async () => {
  const { runtime, services, directory, servedFiles } = createMediaRuntime();
  await downloadMedia(runtime, [KEY]);

  servedFiles.set(KEY, Buffer.from('new take'));
  directory.fetchBytes.mockRejectedValue(new Error('connection reset'));
  await downloadMedia(createRuntime(services), [KEY]);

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

  expect(runtime.media.getState().refusal).toBe('diskFull');
  expect(directory.fetchBytes).not.toHaveBeenCalled();
});

test('clearMedia stops the downloads and leaves no file', async () => {
  const { runtime, directory, servedFiles, listCachedKeys } = createMediaRuntime();
  await downloadMedia(runtime, [KEY]);
  directory.fetchBytes.mockClear().mockReturnValue(new Promise(() => {}));
  void downloadMedia(runtime, [...servedFiles.keys()]);
  await advanceTimers();
  const requestCount = directory.fetchBytes.mock.calls.length;

  await clearMedia(runtime);
  await advanceTimers(600_000);

  expect([...directory.files.keys(), ...listCachedKeys()]).toEqual([]);
  expect(directory.fetchBytes).toHaveBeenCalledTimes(requestCount);
});

test('a file that the manifest no longer lists is deleted', async () => {
  const { runtime, directory, servedFiles, listCachedKeys } = createMediaRuntime();
  await downloadMedia(runtime, [KEY]);

  servedFiles.delete(KEY);
  await downloadMedia(runtime, ['clam.mp4']);

  expect(listCachedKeys()).toEqual(['clam.mp4']);
  expect(directory.files.size).toBe(1);
});
