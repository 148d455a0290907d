import { chooseBackupFile, openBackupScreen } from '../e2e/support/backupActions.js';
import { BACKUP_V1_PATH, BACKUP_V1_TEXT } from '../support/backupFixture.js';
import { createSampleCouple, test } from './fixtures.js';

test('backup', async ({ openPhone, captureScreen, t }) => {
  const { logins } = await createSampleCouple();
  const page = await openPhone(logins[0]);
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });
  await openBackupScreen(page, t);
  await getButton('backup:export.action').waitFor();
  await captureScreen(page, 'backup');

  const buffer = Buffer.from(BACKUP_V1_TEXT.replace('30001', '-5'));
  await chooseBackupFile(page, { name: 'damaged.json', mimeType: 'application/json', buffer }, t);
  await getButton('actions.cancel').waitFor();
  await captureScreen(page, 'backup-refused');
  await getButton('actions.cancel').click();

  await chooseBackupFile(page, BACKUP_V1_PATH, t);
  await getButton('backup:preview.confirm').waitFor();
  await captureScreen(page, 'backup-preview');
  await getButton('backup:preview.confirm').click();
  await page.getByText(t('backup:preview.done')).waitFor();
  await page.getByText(t('backup:preview.done')).waitFor({ state: 'hidden' });

  await chooseBackupFile(page, BACKUP_V1_PATH, t);
  await getButton('actions.done').waitFor();
  await captureScreen(page, 'backup-nothing-to-add');
});
