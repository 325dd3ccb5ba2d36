import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { chooseBackupFile, SAMPLE_BACKUP_PATH } from '../support/backupFiles';
import { expectText, openScenario, pressControl } from '../support/fixtures';

const SUBJECTS = ['goal', 'areas', 'level', 'schedule', 'measurements', 'reminder', 'coach'];
const OPEN_PAGES = ['safety', 'terms', 'privacy', 'credits', 'import'];

function openPath(page: Page, path: string) {
  return openScenario(page, 'subscribed', { path });
}

async function editGoal(page: Page) {
  await openPath(page, '/settings/goal');
  await pressControl(page, 'Better posture', 'radio');
}

async function previewBackup(page: Page) {
  await openScenario(page, 'history-six-weeks', { path: '/import' });
  await chooseBackupFile(page, SAMPLE_BACKUP_PATH);
  await expectText(page, 'What it holds');
}

/** Keeps a toast on the screen for as long as a capture takes. */
function disableLongTimeouts(page: Page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout;
    Reflect.set(window, 'setTimeout', (handler: () => void, delayMs = 0) =>
      delayMs < 3000 ? startTimer(handler, delayMs) : 0,
    );
  });
}

export const settingsStates: ScreenState[] = [
  { name: 'settings', open: (page) => openPath(page, '/settings') },
  {
    name: 'settings-end',
    async open(page) {
      await openScenario(page, 'lapsed', { path: '/settings' });
      await page.getByText(/^Matwell \d/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-reminder-denied',
    async open(page) {
      const switches = { reminderPermission: 'denied' } as const;
      await openScenario(page, 'subscribed', { path: '/settings', switches });
      await expectText(page, 'Open phone settings');
    },
  },
  ...SUBJECTS.map((subject) => ({
    name: `settings-${subject}`,
    open: (page: Page) => openPath(page, `/settings/${subject}`),
  })),
  {
    name: 'settings-schedule-error',
    async open(page) {
      await openPath(page, '/settings/schedule');
      const chosenDays = page.getByRole('checkbox', { checked: true });
      await chosenDays.first().click();
      await chosenDays.first().click();
      await pressControl(page, 'Save');
      await expectText(page, 'Choose at least 2 days');
    },
  },
  {
    name: 'settings-plan-confirmation',
    async open(page) {
      await editGoal(page);
      await pressControl(page, 'Save');
      await expectText(page, 'Start a new plan?');
    },
  },
  {
    name: 'settings-toast',
    async open(page) {
      await editGoal(page);
      await pressControl(page, 'Save');
      await disableLongTimeouts(page);
      await pressControl(page, 'Start new plan');
      await expectText(page, 'Your plan is updated');
    },
  },
  {
    name: 'settings-dev-panel',
    async open(page) {
      await openPath(page, '/settings');
      await pressControl(page, 'Open dev panel');
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'settings-discard-confirmation',
    async open(page) {
      await editGoal(page);
      await pressControl(page, 'Back');
      await expectText(page, 'Discard your changes?');
    },
  },
  {
    name: 'settings-backup',
    open: (page) => openScenario(page, 'history-six-weeks', { path: '/settings/backup' }),
  },
  ...OPEN_PAGES.map((pageName) => ({
    name: `settings-${pageName}`,
    open: (page: Page) => openScenario(page, 'first-launch', { path: `/${pageName}` }),
  })),
  {
    name: 'settings-import-refused',
    async open(page) {
      await openScenario(page, 'first-launch', { path: '/import' });
      await chooseBackupFile(page, 'package.json');
      await expectText(page, "That isn't a Matwell backup");
    },
  },
  {
    name: 'settings-render-error',
    async open(page) {
      // The paywall formats a price with this method while it renders.
      await page.addInitScript(() => Reflect.set(Number.prototype, 'toLocaleString', undefined));
      await openScenario(page, 'lapsed');
      await expectText(page, 'Something went wrong');
    },
  },
  { name: 'settings-import-preview', open: previewBackup },
  {
    name: 'settings-import-confirmation',
    async open(page) {
      await previewBackup(page);
      await pressControl(page, 'Import this backup');
      await expectText(page, 'Which plan and settings?');
    },
  },
];
