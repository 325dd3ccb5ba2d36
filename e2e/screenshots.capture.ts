import { test } from '@playwright/test';

import { allStates } from './screens/allStates';
import { DEVICES, setSystemTheme, THEME_NAMES, waitUntilSettled } from './support/appearances';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
/** Covers what `waitUntilSettled` cannot see: a measured layout, a script's animation, a video. */
const SETTLE_MS = 350;

for (const state of allStates) {
  test(state.name, async ({ page }) => {
    await state.open(page);
    await page.addStyleTag({ content: '[data-testid="dev-handle"] { display: none }' });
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
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${sizeName}-${colorScheme}/${state.name}.png`,
        });
      }
    }
  });
}
