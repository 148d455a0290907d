import { fetchServerRecords } from '../emulator/support/serverData.js';
import { createExpense, createPlace } from '../support/recordFactories.js';
import { chooseBackupFile, openBackupScreen } from './support/backupActions.js';
import { createSeededCouple, expect, test } from './support/fixtures.js';

test('an exported backup restores into an empty account', async ({ openPhone }) => {
  const source = await createSeededCouple({
    buildRecords: ({ memberIds: [paidBy, counterpartyId] }) => ({
      places: [createPlace({ name: '연남 옥상 카페' })],
      expenses: [createExpense({ paidBy, counterpartyId })],
    }),
  });
  const sourcePage = await openPhone(source.logins[0]);
  await openBackupScreen(sourcePage);
  const download = sourcePage.waitForEvent('download');
  await sourcePage.getByRole('button', { name: 'Export a backup' }).click();
  const backupPath = await (await download).path();

  const target = await createSeededCouple({ names: ['Seoyeon'] });
  const page = await openPhone(target.logins[0]);
  await openBackupScreen(page);
  await chooseBackupFile(page, backupPath);
  await expect(page.getByText('1 ledger entry will be skipped')).toBeVisible();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect
    .poll(() => fetchServerRecords(target.coupleId, 'places'))
    .toMatchObject([{ name: '연남 옥상 카페', createdBy: target.logins[0].id }]);
});
