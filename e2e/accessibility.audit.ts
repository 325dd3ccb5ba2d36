import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { allStates } from './screens/allStates';
import { setSystemTheme, THEME_NAMES, waitUntilSettled } from './support/appearances';
import { findSmallTargets } from './support/targetSizes';

// Text that is still fading in would fail the contrast rule.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

for (const state of allStates) {
  test(`${state.name} has no serious or critical accessibility finding`, async ({ page }) => {
    await state.open(page);
    const findings: string[] = [];

    for (const colorScheme of THEME_NAMES) {
      await setSystemTheme(page, colorScheme);
      await waitUntilSettled(page);
      const violations = await findAxeViolations(page);
      findings.push(...violations.map((violation) => `${colorScheme} ${violation}`));
    }

    expect([...findings, ...(await findSmallTargets(page))]).toEqual([]);
  });
}
