import type { Page } from '@playwright/test';

interface ReactFiber {
  type: unknown;
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

const BUNDLE_URL = /\.(bundle|js)(\?|$)/;

/**
 * react-native-web always reports a `fontScale` of 1. Call this before the page loads to make
 * `useWindowDimensions` report the value given to `setFontScale`.
 */
export async function enableFontScale(page: Page): Promise<void> {
  await page.route(BUNDLE_URL, async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    const body = source.replace(/fontScale: ?1,/g, 'fontScale:globalThis.fontScale??1,');
    await route.fulfill({ response, body });
  });
}

/** Emulates the phone's text size setting for the text that is on the page. Call it once a page. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(async (scale) => {
    Object.assign(globalThis, { fontScale: scale });
    window.visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise((resolve) => setTimeout(resolve, 200));

    // `maxFontSizeMultiplier` does not reach the DOM, so it is read from the element's components.
    // Icons have none, and do not scale on a phone either.
    function getMaxFontScale(element: Element): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      let fiber = (entry?.[1] as ReactFiber | undefined)?.return;
      while (fiber && typeof fiber.type !== 'string') {
        const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (maxFontScale) return maxFontScale;
        fiber = fiber.return;
      }
      return 1;
    }

    const texts = [...document.querySelectorAll<HTMLElement>('[dir], span, input')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, factor: Math.min(scale, getMaxFontScale(element)) };
      },
    );
    for (const { element, fontSize, lineHeight, factor } of texts) {
      if (factor === 1) continue;
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, fontScale);
}
