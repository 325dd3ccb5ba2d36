import { expect, test, type Page } from '@playwright/test';

import { openScenario, pressControl } from './support/fixtures';

function getExerciseRows(page: Page) {
  return page.getByRole('button', { name: /, .*(reps|sec)/ });
}

async function listExerciseNames(page: Page) {
  await expect(page.getByRole('heading', { name: 'Warm-up' })).toBeVisible({ timeout: 60_000 });
  const labels = await getExerciseRows(page).evaluateAll((rows) =>
    rows.map((row) => row.ariaLabel),
  );
  return labels.map((label) => label?.split(',')[0] ?? '');
}

test('the library finds an exercise by area and name, and opens it', async ({ page }) => {
  await openScenario(page, 'subscribed');
  await pressControl(page, 'Browse exercises');
  await pressControl(page, 'Arms', 'radio');
  await page.getByRole('textbox', { name: 'Search exercises' }).fill(' BRIDGES ');
  await pressControl(page, 'Search all areas');

  await pressControl(page, /^Frog bridge,/);

  await expect(page.getByRole('heading', { name: 'Frog bridge' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Easier version' })).toBeVisible();
});

test('a swap for good changes one exercise and survives a reload', async ({ page }) => {
  await openScenario(page, 'history-six-weeks', { path: '/workout' });
  const names = await listExerciseNames(page);
  await getExerciseRows(page).nth(1).click();
  await pressControl(page, 'Swap exercise');
  const option = page.getByRole('radio').last();
  const replacementName = await option.getAttribute('aria-label');
  await option.click();

  await pressControl(page, 'Swap for good');
  await expect(page).toHaveURL(/\/workout/);
  await page.reload();

  const expectedNames = names.map((name, index) => (index === 1 ? replacementName : name));
  expect((await listExerciseNames(page)).sort()).toEqual(expectedNames.sort());
});
