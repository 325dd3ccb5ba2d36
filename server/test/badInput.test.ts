import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import { expect } from 'vitest';

import { EMAIL } from './support/apiClient.js';
import { test } from './support/fixtures.js';

const INVALID_REQUEST = {
  code: 'invalid_request',
  message: expect.not.stringMatching(/\n|\.[jt]s/),
};

test.for(['{"email":', '', 'null', '[]', '"text"', '{}'])(
  'refuses the body %j',
  async (body, { api }) => {
    const response = await api.http.post('/auth/code').type('json').send(body).expect(400);

    expect(response.body).toEqual(INVALID_REQUEST);
  },
);

test.for([
  ['/auth/code', { email: 5 }],
  ['/auth/code', { email: [EMAIL] }],
  ['/auth/code', { email: null }],
  ['/AUTH/code/', { email: {} }],
  ['/auth/verify', { email: EMAIL, code: 123456 }],
  ['/auth/verify', { email: EMAIL, code: '12345a' }],
  ['/auth/verify', { email: EMAIL, code: '1234567' }],
  ['/auth/refresh', { refreshToken: true }],
  ['/auth/logout', {}],
] as const)('%s refuses %j', async ([path, body], { api }) => {
  const response = await api.http.post(path).send(body).expect(400);

  expect(response.body).toEqual(INVALID_REQUEST);
});

test.for([
  ['a line break and a header', 'ana@example.com\r\nBcc: bea@example.com'],
  ['a trailing line break', 'ana@example.com\n'],
  ['NUL', 'ana\0@example.com'],
  ['a comma and two recipients', 'ana@example.com,bea@example.com'],
  ['a semicolon and two recipients', 'ana@example.com; bea@example.com'],
  ['a display name', 'Ana <ana@example.com>'],
  ['no domain', 'ana@'],
  ['255 characters', `${'a'.repeat(243)}@example.com`],
])('refuses an e-mail with %s and sends nothing', async ([, email], { api, onMail }) => {
  const response = await api.requestCode(email).expect(400);

  expect(response.body).toEqual(INVALID_REQUEST);
  expect(onMail).not.toHaveBeenCalled();
});

test('treats a refresh token with NUL as unknown', async ({ api }) => {
  await api.refreshTokens('a\0.b').expect(401);
});

test('refuses another content type', async ({ api }) => {
  const response = await api.http.post('/auth/code').type('text').send(EMAIL).expect(415);

  expect(response.body).toEqual(INVALID_REQUEST);
});

test('refuses a form with a repeated field', async ({ api }) => {
  const response = await api.http
    .post('/delete-account')
    .send(`email=${EMAIL}&email=${EMAIL}`)
    .expect(400);

  expect(response.body).toEqual(INVALID_REQUEST);
});

test.for([
  ['a fragment', () => '/auth/code#fragment'],
  ['an origin', (origin: string) => `${origin}/auth/code`],
] as const)('refuses a wrong type when the request target has %s', async ([, getPath], { api }) => {
  const origin = `http://127.0.0.1:${api.port}`;
  const request = createRequest(origin, {
    method: 'POST',
    path: getPath(origin),
    headers: { 'Content-Type': 'application/json' },
  });

  const [response] = await once(request.end('{"email":5}'), 'response');
  response.resume();

  expect(response.statusCode).toBe(400);
});

test('accepts a body of 16 KB', async ({ api }) => {
  const body = JSON.stringify({ email: EMAIL }).padEnd(16 * 1024);

  await api.http.post('/auth/code').type('json').send(body).expect(204);
});

test('refuses a body of 16 KB and one byte', async ({ api }) => {
  const body = JSON.stringify({ email: EMAIL }).padEnd(16 * 1024 + 1);

  const response = await api.http.post('/auth/code').type('json').send(body).expect(413);

  expect(response.body.code).toBe('payload_too_large');
});

test('refuses a large body before its upload', async ({ api }) => {
  const request = createRequest(`http://127.0.0.1:${api.port}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Length': 1_000_000 },
  });
  request.flushHeaders();

  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(413);
});

test('refuses a chunked body over 16 KB', async ({ api }) => {
  const request = api.http.post('/auth/code').type('json');
  request.write(' '.repeat(16 * 1024 + 1));

  const response = await request.expect(413);

  expect(response.body.code).toBe('payload_too_large');
});

test('answers an unknown route in the error format', async ({ api }) => {
  await api.http.get('/unknown').expect(404, { code: 'not_found', message: 'No such route' });
});
