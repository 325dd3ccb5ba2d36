import { createDeviceMediaCache } from '@/services/mediaCache/deviceMediaCache';
import { File, files } from '@dev/testing/expoFileSystemMock';

jest.mock('expo-file-system', () => require('@dev/testing/expoFileSystemMock'));

const FILE = { key: 'bridge.mp4', size: 3, md5: '900150983cd24fb0d6963f7d28e17f72' };
const URI = `documents/media/${FILE.md5}_3_bridge.mp4`;
const REQUEST = {
  url: 'https://api.test/media/bridge.mp4',
  headers: { Authorization: 'Bearer a' },
};
const { signal } = new AbortController();

/** Stands in for the native download, from a server that requires the token. */
async function downloadFile(url, { uri }, { headers, signal, idempotent }) {
  if (signal?.aborted) throw new Error('download aborted');
  if (url !== REQUEST.url) throw new Error('status 404');
  if (headers?.Authorization !== REQUEST.headers.Authorization) throw new Error('status 401');
  if (files.has(uri) && !idempotent) throw new Error(`uri "${uri}" exists`);
  files.set(uri, Buffer.from('abc'));
}

beforeEach(() => {
  files.clear();
  File.downloadFileAsync.mockImplementation(downloadFile);
});

test('a download overwrites the partial file of a killed process', async () => {
  files.set('documents/media/partial-bridge.mp4', Buffer.from('a'));

  await createDeviceMediaCache().download(FILE, REQUEST, signal);

  expect([...files.keys()]).toEqual([URI]);
});

test('an aborted download rejects', async () => {
  const controller = new AbortController();
  controller.abort();

  const download = createDeviceMediaCache().download(FILE, REQUEST, controller.signal);

  await expect(download).rejects.toThrow('aborted');
});

test('the next launch finds a verified file in the documents directory', async () => {
  await createDeviceMediaCache().download(FILE, REQUEST, signal);

  expect(await createDeviceMediaCache().loadFiles()).toEqual([{ ...FILE, uri: URI }]);
});

test('case 19: it deletes the partial file that Android leaves', async () => {
  File.downloadFileAsync.mockImplementation(async (_, { uri }) => {
    files.set(uri, Buffer.from('a'));
    throw new Error('connection reset');
  });

  await expect(createDeviceMediaCache().download(FILE, REQUEST, signal)).rejects.toThrow('reset');
  expect(files.size).toBe(0);
});

test.each([`${FILE.md5}-bridge.cue.wav`, 'partial-clam.mp4'])(
  'a launch deletes %s',
  async (name) => {
    files.set(URI, Buffer.from('abc')).set(`documents/media/${name}`, Buffer.alloc(1));

    await createDeviceMediaCache().loadFiles();

    expect([...files.keys()]).toEqual([URI]);
  },
);

test('a launch keeps one of two versions of a key', async () => {
  files.set(URI, Buffer.from('abc')).set(URI.replace('900', '111'), Buffer.from('old'));

  await createDeviceMediaCache().loadFiles();

  expect(files.size).toBe(1);
});

test('clear deletes the media and nothing else', async () => {
  files.set(URI, Buffer.from('abc')).set('documents/mmkv/records', Buffer.alloc(1));

  await createDeviceMediaCache().clear();

  expect([...files.keys()]).toEqual(['documents/mmkv/records']);
});
