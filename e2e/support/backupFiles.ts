import type { Page } from '@playwright/test';

import { pressControl } from './fixtures';

export const SAMPLE_BACKUP_PATH = 'src/storage/__tests__/samples/backup-v1.json';

/** Presses "Choose a file" on the import screen, and picks `filePath`. */
export async function chooseBackupFile(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  await (await fileChooser).setFiles(filePath);
}
