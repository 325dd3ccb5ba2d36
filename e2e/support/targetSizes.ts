import type { Page } from '@playwright/test';

import { sizes } from '../../src/theme/layout';

const CONTROL_ROLES = ['button', 'link', 'radio', 'checkbox', 'tab'];
// A switch's target is its whole row.
const CONTROL_SELECTOR = `:is(input, ${CONTROL_ROLES.map((role) => `[role="${role}"]`).join(', ')}):not([role="switch"], [data-testid="dev-handle"])`;

/** Returns a finding for each rendered control that is narrower or shorter than `sizes.target`. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth }) => offsetWidth > 0)
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, offsetWidth, offsetHeight }) =>
            `target-size: ${ariaLabel} is ${offsetWidth}x${offsetHeight}`,
        ),
    sizes.target,
  );
}
