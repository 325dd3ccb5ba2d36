import { createHash, randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from 'vitest';

import { MEDIA_CONTENT, test as baseTest } from './support/fixtures.js';

const VIDEO_KEY = 'sample.mp4';
const VIDEO_ETAG = '"781e5e245d69b566979b86e28d23f2c7"';

const test = baseTest.extend<{ accessToken: string }>({
  accessToken: async ({ api }, provide) => provide((await api.signIn()).accessToken),
});

test('the manifest lists key, size and MD5', async ({ api, accessToken }) => {
  const files = Object.entries(MEDIA_CONTENT).map(([key, content]) => ({
    key,
    size: content.length,
    md5: createHash('md5').update(content).digest('hex'),
  }));

  await api.getMedia(accessToken).expect(200, { files });
});

test.for([
  ['gzip, deflate', 'gzip'],
  ['identity', undefined],
] as const)(
  'answers Accept-Encoding "%s" with the manifest in the coding %s',
  async ([acceptedEncodings, expectedEncoding], { api, accessToken }) => {
    const response = await api.getMedia(accessToken).set('Accept-Encoding', acceptedEncodings);

    expect(response.get('Content-Encoding')).toBe(expectedEncoding);
    expect(response.body.files).toHaveLength(Object.keys(MEDIA_CONTENT).length);
  },
);

test('hashes the whole of a 1 MB file', async ({ startInstance, accessToken, mediaDirectory }) => {
  const content = randomBytes(1_000_000);
  await writeFile(join(mediaDirectory, 'large.mp3'), content);
  const api = await startInstance();

  const { body } = await api.getMedia(accessToken);

  const md5 = createHash('md5').update(content).digest('hex');
  expect(body.files).toContainEqual({ key: 'large.mp3', size: content.length, md5 });
});

test('does not serve a file that was added after the start', async ({
  api,
  accessToken,
  mediaDirectory,
}) => {
  await writeFile(join(mediaDirectory, 'added.mp4'), 'added later');

  await api.getMedia(accessToken, 'added.mp4').expect(404);
});

test.for([
  [VIDEO_KEY, 'video/mp4'],
  ['sample.dark.mp4', 'video/mp4'],
  ['sample.music.m4a', 'audio/mp4'],
  ['sample.tip-1.female.mp3', 'audio/mpeg'],
] as const)('serves %s as %s', async ([key, contentType], { api, accessToken }) => {
  const response = await api.getMedia(accessToken, key).responseType('blob').expect(200);

  expect(response.type).toBe(contentType);
  expect(response.body.toString()).toBe(MEDIA_CONTENT[key]);
});

test('serves a range', async ({ api, accessToken }) => {
  const response = await api.getMedia(accessToken, VIDEO_KEY).set('Range', 'bytes=2-5').expect(206);

  expect(response.get('Content-Range')).toBe('bytes 2-5/10');
  expect(response.body.toString()).toBe('2345');
});

test('serves the whole file when If-Range is stale', async ({ api, accessToken }) => {
  await api
    .getMedia(accessToken, VIDEO_KEY)
    .set({ Range: 'bytes=2-5', 'If-Range': '"stale"' })
    .expect(200);
});

test('refuses a range past the end in the error format', async ({ api, accessToken }) => {
  const response = await api.getMedia(accessToken, VIDEO_KEY).set('Range', 'bytes=50-').expect(416);

  expect(response.get('Content-Range')).toBe('bytes */10');
  expect(response.body.code).toBe('invalid_request');
});

test('uses the MD5 as ETag', async ({ api, accessToken }) => {
  await api.getMedia(accessToken, VIDEO_KEY).expect('ETag', VIDEO_ETAG);
});

test('revalidates a file by ETag', async ({ api, accessToken }) => {
  await api.getMedia(accessToken, VIDEO_KEY).set('If-None-Match', VIDEO_ETAG).expect(304);
});

test('revalidates the manifest by ETag', async ({ api, accessToken }) => {
  const { headers } = await api.getMedia(accessToken).expect(200);

  await api.getMedia(accessToken).set('If-None-Match', headers.etag).expect(304);
});

test('keeps files out of shared caches', async ({ api, accessToken }) => {
  await api.getMedia(accessToken, VIDEO_KEY).expect('Cache-Control', 'private, no-cache');
});

test.for(['manifest', VIDEO_KEY, 'unknown.mp4'])(
  '/media/%s needs an access token',
  async (key, { api }) => {
    await api.http.get(`/media/${key}`).expect(401);
    await api.getMedia('unknown-token', key).expect(401);
  },
);

test.for(['unknown.mp4', `..%2F${VIDEO_KEY}`, `${VIDEO_KEY}%00`, 'SAMPLE.MP4', '__proto__'])(
  'refuses the key %s',
  async (key, { api, accessToken }) => {
    const response = await api.getMedia(accessToken, key).expect(404);

    expect(response.body.code).toBe('not_found');
  },
);

test('does not serve other files in the directory', async ({ startInstance, mediaDirectory }) => {
  await writeFile(join(mediaDirectory, 'notes.txt'), 'not media');
  const api = await startInstance();
  const { accessToken } = await api.signIn();

  await api.getMedia(accessToken, 'notes.txt').expect(404);
});

test('does not reveal the path of a file that has disappeared', async ({
  startInstance,
  accessToken,
  mediaDirectory,
}) => {
  const filePath = join(mediaDirectory, 'removed.mp4');
  await writeFile(filePath, 'video');
  const api = await startInstance();
  await rm(filePath);

  await api
    .getMedia(accessToken, 'removed.mp4')
    .expect(404, { code: 'not_found', message: 'Not Found' });
});
