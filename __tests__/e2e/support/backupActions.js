import { createTranslator } from '../../../services/translator.js';

const translateToEnglish = createTranslator('en').t;

export async function openBackupScreen(page, t = translateToEnglish) {
  await page.getByRole('tab', { name: t('tabs.Together'), exact: true }).click();
  await page.getByRole('button', { name: t('settings:title'), exact: true }).click();
  await page.getByRole('button', { name: t('settings:backup.title') }).click();
}

/** `file` is a path or Playwright's `{ name, mimeType, buffer }`. */
export async function chooseBackupFile(page, file, t = translateToEnglish) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('backup:restore.choose') }).click();
  await (await fileChooser).setFiles(file);
}
