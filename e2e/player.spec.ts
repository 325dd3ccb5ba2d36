import { expect, test, type Page } from '@playwright/test';

import { openScenario, pressControl, setSwitch } from './support/fixtures';
import { startWorkout, waitForPlayback } from './support/player';

const FILES_PER_EXERCISE = 3;

function trackPendingRequests(page: Page) {
  const requests = new Set();
  page.on('request', (request) => request.url().includes('.wav') && requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

function countVerifiedFiles() {
  return new Promise<number>((resolve) => {
    const opening = indexedDB.open('matwell-media');
    opening.onsuccess = () => {
      const names = opening.result.transaction('files').objectStore('files').getAllKeys();
      names.onsuccess = () =>
        resolve(names.result.filter((name) => !String(name).startsWith('partial-')).length);
    };
  });
}

/** The audio element is not in the document, so it is recorded when it plays. */
function recordPlayingAudio() {
  const { play } = HTMLAudioElement.prototype;
  HTMLAudioElement.prototype.play = function () {
    Object.assign(window, { playingAudio: this });
    return play.call(this);
  };
}

function getAudioSeconds(page: Page) {
  return page.evaluate<number>('window.playingAudio?.currentTime ?? 0');
}

function getVideoFrameCount(page: Page) {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
}

test('acceptance check 10: a pre-fetched workout plays video and voice offline', async ({
  page,
  context,
}) => {
  await page.addInitScript(recordPlayingAudio);
  const pendingRequests = trackPendingRequests(page);
  await openScenario(page, 'subscribed', { switches: { networkType: 'wifi' } });
  const summary = await page
    .getByText(/\d+ exercises/)
    .first()
    .innerText();
  const exerciseCount = Number(summary.match(/(\d+) exercises/)?.[1]);
  await expect
    .poll(() => page.evaluate(countVerifiedFiles), { timeout: 60_000 })
    .toBe(exerciseCount * FILES_PER_EXERCISE);
  await setSwitch(page, /network/i, 'none');
  // The files come from storage, not from memory.
  await page.reload();
  await expect(page.getByRole('button', { name: /^Start/ })).toBeVisible({ timeout: 60_000 });
  // The preview fetches the clips that a phone has in its bundle.
  await expect.poll(() => pendingRequests.size).toBe(0);
  await context.setOffline(true);

  await pressControl(page, /^Start/);
  await waitForPlayback(page);
  await pressControl(page, 'Start now');

  await expect(page.getByRole('img', { name: /^Video of/ })).toBeVisible();
  const frameCount = await getVideoFrameCount(page);
  const audioSeconds = await getAudioSeconds(page);
  await expect.poll(() => getVideoFrameCount(page)).toBeGreaterThan(frameCount + 24);
  await expect.poll(() => getAudioSeconds(page)).toBeGreaterThan(audioSeconds + 1);
  await expect(page.getByText('Media unavailable offline')).toBeHidden();
});

test('case 4: rotation keeps the same track playing', async ({ page }) => {
  await page.addInitScript(recordPlayingAudio);
  await startWorkout(page);
  await waitForPlayback(page);
  await pressControl(page, 'Start now');
  const audioSeconds = await getAudioSeconds(page);
  const trackUri = await page.evaluate('window.playingAudio.src');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => getAudioSeconds(page)).toBeGreaterThan(audioSeconds + 1);
  expect(await page.evaluate('window.playingAudio.src')).toBe(trackUri);
});
