import { test } from '@playwright/test';

import { allStates } from './screens/allStates';
import { enableFontScale, setFontScale } from './support/fontScale';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const SETTLE_MS = 500;

const PHONE = { width: 390, height: 844, top: 47, bottom: 34, fontScale: 1 };
/** Large text comes last, because a page cannot return to the normal text size. */
const DEVICES = {
  phone: PHONE,
  small: { width: 320, height: 568, top: 20, bottom: 0, fontScale: 1 },
  tablet: { width: 820, height: 1180, top: 24, bottom: 20, fontScale: 1 },
  'large-text': { ...PHONE, fontScale: 2 },
};

for (const state of allStates) {
  test(state.name, async ({ page }) => {
    await enableFontScale(page);
    await state.open(page);
    await page.addStyleTag({ content: '[data-testid="dev-handle"] { display: none }' });
    const openedSize = page.viewportSize();
    const isLandscape = openedSize !== null && openedSize.width > openedSize.height;

    const session = await page.context().newCDPSession(page);

    for (const [sizeName, { width, height, top, bottom, fontScale }] of Object.entries(DEVICES)) {
      const insets = isLandscape ? { left: top, right: top, bottom: 20 } : { top, bottom };
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(
        isLandscape ? { width: height, height: width } : { width, height },
      );
      if (fontScale !== 1) await setFontScale(page, fontScale);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${sizeName}/${state.name}.png` });
    }
  });
}
