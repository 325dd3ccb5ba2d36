import type { Page } from '@playwright/test';

import { API_PORT } from './addresses';

function getApiUrl(path: string) {
  return `http://localhost:${API_PORT}${path}`;
}

/** Makes requests to `path` fail as they do without a network. Returns the function that ends it. */
export async function blockApiPath(page: Page, path: string) {
  await page.route(getApiUrl(path), (route) => route.abort());
  return () => page.unroute(getApiUrl(path));
}

/** Lets the next request to `path` reach the server, and drops its response. */
export async function loseNextResponse(page: Page, path: string) {
  await page.route(
    getApiUrl(path),
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Answers requests to `path` with an error in the server's format. */
export async function refuseApiPath(
  page: Page,
  path: string,
  status: number,
  error: { code: string; retryAfterSeconds?: number },
) {
  await page.route(getApiUrl(path), (route) =>
    route.fulfill({ status, json: { ...error, message: '' } }),
  );
}

/** Removes the tokens from the browser's stand-in for the secure store, and reloads. */
export async function expireSignIn(page: Page) {
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.endsWith('tokens'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
}
