import { test, type Page } from '@playwright/test';

import { allStates } from './screens/allStates';
import { DEVICES, setSystemTheme, THEME_NAMES, waitUntilSettled } from './support/appearances';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
/** Covers what `waitUntilSettled` cannot see: a measured layout or a script's animation. */
const SETTLE_MS = 350;
const VIDEO_DOWNLOAD_MS = 2000;

/** Each theme has its own video, which the app downloads when that theme first shows. */
async function downloadVideos(page: Page) {
  if ((await page.locator('video').count()) === 0) return;
  for (const colorScheme of THEME_NAMES) {
    await setSystemTheme(page, colorScheme);
    await page.waitForTimeout(VIDEO_DOWNLOAD_MS);
  }
}

function waitForVideoFrames(page: Page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every(
      (video) => !video.currentSrc || video.readyState >= video.HAVE_CURRENT_DATA,
    ),
  );
}

for (const state of allStates) {
  test(state.name, async ({ page }) => {
    await state.open(page);
    await page.addStyleTag({ content: '[data-testid="dev-handle"] { display: none }' });
    await downloadVideos(page);
    const openedSize = page.viewportSize();
    const isLandscapeState = openedSize !== null && openedSize.width > openedSize.height;
    const session = await page.context().newCDPSession(page);

    for (const { name: sizeName, width, height, top, bottom } of DEVICES) {
      const isRotated = isLandscapeState && height > width;
      const insets = isRotated ? { left: top, right: top, bottom: 20 } : { top, bottom };
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(isRotated ? { width: height, height: width } : { width, height });

      for (const colorScheme of THEME_NAMES) {
        await setSystemTheme(page, colorScheme);
        await page.waitForTimeout(SETTLE_MS);
        await waitUntilSettled(page);
        await waitForVideoFrames(page);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${sizeName}-${colorScheme}/${state.name}.png`,
        });
      }
    }
  });
}
