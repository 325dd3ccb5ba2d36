import { expect } from 'vitest';

import privacy from '../legal/privacy.json' with { type: 'json' };
import terms from '../legal/terms.json' with { type: 'json' };
import { test } from './support/fixtures.js';

test.for([
  ['/privacy', privacy],
  ['/terms', terms],
] as const)('%s shows the whole text that the app imports', async ([path, source], { api }) => {
  const response = await api.http.get(path).expect(200).expect('Content-Type', /html/);

  const pageText = response.text.replaceAll('&#39;', "'");
  for (const { heading, paragraphs } of source.sections) {
    for (const text of [heading, ...paragraphs]) expect(pageText).toContain(text);
  }
});

test('a page answers HEAD and ignores query parameters', async ({ api }) => {
  await api.http.head('/privacy').expect(200);
  await api.http.get('/privacy?utm_source=store').expect(200);
});

test('the icon, the stylesheet and its fonts are served', async ({ api }) => {
  const { text: stylesheet } = await api.http.get('/assets/page.css').expect(200);
  const fontNames = stylesheet.match(/[\w-]+\.woff2/g)!;

  for (const name of ['icon.png', ...fontNames]) await api.http.get(`/assets/${name}`).expect(200);
});

test('a page carries the security headers and allows no other origin', async ({ api }) => {
  const { headers } = await api.http.get('/privacy');

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'cross-origin-resource-policy': 'same-origin',
    'strict-transport-security': expect.any(String),
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
  expect(headers).not.toHaveProperty('x-powered-by');
});
