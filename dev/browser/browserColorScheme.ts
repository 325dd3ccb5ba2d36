import type { SystemColorScheme } from '../fakeAppearance';

/**
 * Has a media query of its own. Chromium drops a query's change event when `matches` is read first,
 * and React Native for the web reads its shared query in every render that uses the colour scheme.
 */
export function createBrowserColorScheme(): SystemColorScheme {
  const query = window.matchMedia('(prefers-color-scheme: dark)');
  let isDark = query.matches;
  query.addEventListener('change', ({ matches }) => (isDark = matches));
  return {
    getThemeName: () => (isDark ? 'dark' : 'light'),
    subscribe(listener) {
      query.addEventListener('change', listener);
      return () => query.removeEventListener('change', listener);
    },
  };
}
