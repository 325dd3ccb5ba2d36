import { expect, type Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { openScenario, pressControl, pressLocator } from '../support/fixtures';

const MONTH_BUTTON_NAME = /^\w+ \d{4}, \d+ active days?$/;

function getFirstExerciseRow(page: Page) {
  return page.getByRole('button', { name: / · (up|down|steady)/ }).first();
}

async function openFirstExercise(page: Page, scenario: 'history-six-weeks' | 'history-ten-years') {
  await openScenario(page, scenario, { path: '/progress' });
  await getFirstExerciseRow(page).click();
  await expect(page.getByRole('img', { name: /^Chart of/ })).toBeVisible();
}

export const progressStates: ScreenState[] = [
  {
    name: 'progress-empty',
    open: (page) => openScenario(page, 'subscribed', { path: '/progress' }),
  },
  {
    name: 'progress-six-weeks',
    open: (page) => openScenario(page, 'history-six-weeks', { path: '/progress' }),
  },
  {
    name: 'progress-exercises',
    async open(page) {
      await openScenario(page, 'history-six-weeks', { path: '/progress' });
      await page.getByText('Your exercises').evaluate((text) => text.scrollIntoView());
    },
  },
  {
    name: 'progress-day',
    async open(page) {
      await openScenario(page, 'history-six-weeks', { path: '/progress' });
      await pressControl(page, 'Previous month');
      await pressLocator(page.getByRole('button', { name: /, active$/ }).last());
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'progress-month-picker',
    async open(page) {
      await openScenario(page, 'history-ten-years', { path: '/progress' });
      await pressControl(page, MONTH_BUTTON_NAME);
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  { name: 'progress-chart', open: (page) => openFirstExercise(page, 'history-six-weeks') },
  {
    name: 'progress-chart-ten-years',
    open: (page) => openFirstExercise(page, 'history-ten-years'),
  },
  {
    name: 'progress-chart-empty',
    open: (page) =>
      openScenario(page, 'subscribed', { path: '/exercise-progress/side-lying-triceps-press' }),
  },
];
