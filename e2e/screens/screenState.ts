import type { Page } from '@playwright/test';

/** One screen in one state. Each is captured by `npm run screenshots` and checked with axe-core. */
export interface ScreenState {
  /** Kebab-case; the screenshot's file name. */
  name: string;
  /** Brings a new page into the state and waits until it shows. */
  open(page: Page): Promise<void>;
}
