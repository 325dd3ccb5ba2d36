import { expect, test, type Page } from '@playwright/test';

import { expectWhollyInView, openScenario, pressControl, setSwitch } from './support/fixtures';
import { trackRequests } from './support/network';
import { startWorkout, waitForPlayback } from './support/player';

/** The music is the last file that a pre-fetch requests. */
async function openPrefetchedApp(page: Page) {
  await page.addInitScript(recordPlayingAudio);
  const waitUntilIdle = trackRequests(page);
  const musicRequest = page.waitForEvent('requestfinished', {
    predicate: (request) => request.url().endsWith('.m4a') && request.method() === 'GET',
    timeout: 60_000,
  });
  await openScenario(page, 'subscribed', { switches: { networkType: 'wifi' } });
  await musicRequest;
  await waitUntilIdle();
}

/** The audio elements are not in the document, so they are recorded when they play. */
function recordPlayingAudio() {
  const { play } = HTMLAudioElement.prototype;
  HTMLAudioElement.prototype.play = function () {
    Object.assign(window, { [this.loop ? 'playingMusic' : 'playingAudio']: this });
    return play.call(this);
  };
}

async function startFirstSet(page: Page) {
  await pressControl(page, /^Start/);
  await waitForPlayback(page);
  await pressControl(page, 'Start now');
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
  await openPrefetchedApp(page);
  await setSwitch(page, /network/i, 'none');
  // The files come from storage, not from memory.
  const waitUntilIdle = trackRequests(page);
  // The preview fetches the clips that a phone has in its bundle.
  await Promise.all([page.waitForResponse(/\.mp3$/), page.reload()]);
  await waitUntilIdle();
  await context.setOffline(true);

  await startFirstSet(page);

  await expect(page.getByRole('img', { name: /^Video of/ })).toBeVisible();
  const frameCount = await getVideoFrameCount(page);
  const audioSeconds = await getAudioSeconds(page);
  await expect.poll(() => getVideoFrameCount(page)).toBeGreaterThan(frameCount + 24);
  await expect.poll(() => getAudioSeconds(page)).toBeGreaterThan(audioSeconds + 1);
  await expect(page.getByText('Media unavailable offline')).toBeHidden();
});

test('case 4: rotation keeps the same track playing', async ({ page }) => {
  await openPrefetchedApp(page);
  await startFirstSet(page);
  const audioSeconds = await getAudioSeconds(page);
  const trackUri = await page.evaluate('window.playingAudio.src');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => getAudioSeconds(page)).toBeGreaterThan(audioSeconds + 1);
  expect(await page.evaluate('window.playingAudio.src')).toBe(trackUri);
});

test('a change in the sound sheet applies at the same position, with the new music', async ({
  page,
}) => {
  await openPrefetchedApp(page);
  await startFirstSet(page);
  await pressControl(page, 'Sound');
  const pausedSeconds = await getAudioSeconds(page);
  const trackUri = await page.evaluate('window.playingAudio.src');
  const musicUri = await page.evaluate('window.playingMusic.src');

  await pressControl(page, 'Counts only', 'radio');
  await pressControl(page, 'Morning light', 'radio');
  await pressControl(page, 'Carry on');

  await expect.poll(() => getAudioSeconds(page)).toBeGreaterThan(pausedSeconds);
  expect(await getAudioSeconds(page)).toBeLessThan(pausedSeconds + 10);
  expect(await page.evaluate('window.playingAudio.src')).not.toBe(trackUri);
  await expect.poll(() => page.evaluate('window.playingMusic.src')).not.toBe(musicUri);
  await expect.poll(() => page.evaluate('window.playingMusic.duration')).toBeGreaterThan(100);
  expect(await page.evaluate('window.playingMusic.paused')).toBe(false);
});

test('case 73: at 667 × 375 the offline banner cuts nothing off', async ({ page }) => {
  await page.setViewportSize({ width: 667, height: 375 });

  await startWorkout(page, { networkType: 'none' });

  const parts = [
    page.getByRole('alert'),
    page.getByRole('img', { name: /^Picture of/ }),
    page.getByRole('timer'),
    ...['How to do it', 'More time', 'Start now', 'Pause', 'Close'].map((name) =>
      page.getByRole('button', { name }),
    ),
  ];
  for (const part of parts) await expectWhollyInView(part);
});
