import { expect, test, type Page } from '@playwright/test';

import { openScenario, press, setSwitch } from './support/fixtures';
import { startWorkout, waitForPlayback } from './support/player';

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
  await openScenario(page, 'subscribed');
  await page.waitForLoadState('networkidle');
  await setSwitch(page, /network/i, 'none');
  // The files come from storage, not from memory.
  await page.reload({ waitUntil: 'networkidle' });
  await context.setOffline(true);

  await press(page, /^Start/);
  await waitForPlayback(page);
  await press(page, 'Start now');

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
  await press(page, 'Start now');
  const audioSeconds = await getAudioSeconds(page);
  const trackUri = await page.evaluate('window.playingAudio.src');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => getAudioSeconds(page)).toBeGreaterThan(audioSeconds + 1);
  expect(await page.evaluate('window.playingAudio.src')).toBe(trackUri);
});
