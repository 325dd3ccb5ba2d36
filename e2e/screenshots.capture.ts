import { test } from '@playwright/test';

import { allStates } from './screens/allStates';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const SETTLE_MS = 500;

const DEVICES = {
  phone: { width: 390, height: 844, top: 47, bottom: 34 },
  small: { width: 320, height: 568, top: 20, bottom: 0 },
  tablet: { width: 820, height: 1180, top: 24, bottom: 20 },
};

for (const state of allStates) {
  test(state.name, async ({ page }) => {
    await state.open(page);
    await page.addStyleTag({ content: '[data-testid="dev-handle"] { display: none }' });
    const openedSize = page.viewportSize();
    const isLandscape = openedSize !== null && openedSize.width > openedSize.height;

    const session = await page.context().newCDPSession(page);

    for (const [sizeName, { width, height, top, bottom }] of Object.entries(DEVICES)) {
      const insets = isLandscape ? { left: top, right: top, bottom: 20 } : { top, bottom };
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(
        isLandscape ? { width: height, height: width } : { width, height },
      );
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${sizeName}/${state.name}.png` });
    }
  });
}
