import { expect, type Page } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import type { ThemeName } from '../../src/types/theme';

/** Window sizes with their safe-area insets. `wide` is last: its layout mounts a hero again. */
const ALL_DEVICES = [
  { name: 'phone', width: 390, height: 844, top: 47, bottom: 34 },
  { name: 'small', width: 320, height: 568, top: 20, bottom: 0 },
  { name: 'tablet', width: 820, height: 1180, top: 24, bottom: 20 },
  { name: 'wide', width: 1180, height: 820, top: 24, bottom: 20 },
];
const ALL_THEME_NAMES = ['light', 'dark'] as const;

function isSelected(name: string, commaSeparatedNames: string | undefined) {
  return commaSeparatedNames?.split(',').includes(name) ?? true;
}

/** `SCREEN_SIZES=phone,small` narrows a run to those sizes. */
export const DEVICES = ALL_DEVICES.filter(({ name }) => isSelected(name, process.env.SCREEN_SIZES));

/** `SCREEN_THEMES=dark` narrows a run to that theme. */
export const THEME_NAMES = ALL_THEME_NAMES.filter((name) =>
  isSelected(name, process.env.SCREEN_THEMES),
);

/** Waits until the pictures in view have loaded and every finite animation has ended. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.waitForFunction(
    () =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy') &&
      document
        .getAnimations()
        .every(
          ({ effect, playState }) =>
            playState !== 'running' || effect?.getTiming().iterations === Infinity,
        ),
  );
}

export function expectTheme(page: Page, themeName: ThemeName) {
  const { page: pageColor } = themeName === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const channels = pageColor.match(/\w\w/g)?.map((digits) => parseInt(digits, 16));
  return expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels?.join(', ')})`);
}

/** Sets the phone's colour scheme, and waits until the app has followed it. */
export async function setSystemTheme(page: Page, colorScheme: ThemeName) {
  await page.emulateMedia({ colorScheme });
  await expectTheme(page, colorScheme);
}
