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

beforeEach(() => {
  files.clear();
  File.downloadFileAsync.mockImplementation(async (_, { uri }) =>
    files.set(uri, Buffer.from('abc')),
  );
});

test('it downloads to a temporary name with the token and the signal', async () => {
  await createDeviceMediaCache().download(FILE, REQUEST, signal);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    REQUEST.url,
    new File('documents/media/partial-bridge.mp4'),
    { headers: REQUEST.headers, signal, idempotent: true },
  );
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
