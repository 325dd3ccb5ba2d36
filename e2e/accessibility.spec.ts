import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { allStates } from './screens/allStates';
import { findSmallTargets } from './support/targetSizes';

// Text that is still fading in would fail the contrast rule.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const state of allStates) {
  test(`${state.name} has no serious or critical accessibility finding`, async ({ page }) => {
    await state.open(page);
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          ({ effect, playState }) =>
            playState !== 'running' || effect?.getTiming().iterations === Infinity,
        ),
    );

    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    expect([...findings, ...(await findSmallTargets(page))]).toEqual([]);
  });
}
