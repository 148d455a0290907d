import { createSeededCouple, expect, test } from './support/fixtures.js';

const EXPECTED_SUMMARY = 'Minjun owes Jiwoo ₩15,001';

test('acceptance check 9: Ledger', async ({ openPhone }) => {
  const { logins } = await createSeededCouple();
  const page = await openPhone(logins[0]);
  await page.getByRole('tab', { name: 'Ledger' }).click();

  await page.getByRole('button', { name: 'Add your first expense' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).pressSequentially('30001');
  await page.getByRole('tab', { name: 'Half each' }).click();
  await page.getByRole('button', { name: 'Save expense' }).click();

  await expect(page.getByRole('region', { name: EXPECTED_SUMMARY })).toContainText('₩15,001');
  const partnerPage = await openPhone(logins[1]);
  await partnerPage.getByRole('tab', { name: 'Ledger' }).click();
  await expect(partnerPage.getByRole('region', { name: EXPECTED_SUMMARY })).toBeVisible();
});
