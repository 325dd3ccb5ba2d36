import { expect, type Page } from '@playwright/test';

const IDLE_MS = 1500;

/**
 * Returns a function that waits until `page` has had no request for `IDLE_MS`. Playwright's
 * `networkidle` is reached once for each navigation, before the app starts to pre-fetch.
 */
export function trackRequests(page: Page) {
  const pendingRequests = new Set();
  let lastEndTimeMs = Date.now();
  function endRequest(request) {
    pendingRequests.delete(request);
    lastEndTimeMs = Date.now();
  }
  page.on('request', (request) => request.url().startsWith('http') && pendingRequests.add(request));
  page.on('requestfinished', endRequest);
  page.on('requestfailed', endRequest);

  return async function waitUntilIdle() {
    const isIdle = () => pendingRequests.size === 0 && Date.now() - lastEndTimeMs > IDLE_MS;
    await expect.poll(isIdle, { timeout: 60_000 }).toBe(true);
  };
}
