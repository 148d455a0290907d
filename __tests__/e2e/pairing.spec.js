import { createExpense, createPlace } from '../support/recordFactories.js';
import { createLogin, createSeededCouple, expect, test } from './support/fixtures.js';

test('acceptance check 1: Pairing', async ({ openPhone }) => {
  const inviterPage = await openPhone(createLogin('Jiwoo'));
  await inviterPage.getByRole('button', { name: 'Create invite code' }).click();
  const joinerPage = await openPhone(createLogin('Minjun'));
  const code = await inviterPage.getByRole('img', { name: /^Your code/ }).textContent();

  await joinerPage.getByRole('tab', { name: 'Join' }).click();
  await joinerPage.getByLabel('Invite code').click();
  await joinerPage.keyboard.type(code.toLowerCase());
  await joinerPage.getByRole('button', { name: 'Join my partner' }).click();

  for (const [page, partnerName] of [
    [inviterPage, 'Minjun'],
    [joinerPage, 'Jiwoo'],
  ]) {
    await expect(
      page.getByRole('dialog', { name: `You and ${partnerName} are paired` }),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Let’s go' }).click();
    await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
    await expect(page.getByText('0 / 467')).toBeVisible();
    await expect(page.getByText('D+1', { exact: true })).toBeVisible();
  }
});

test('a user unpairs and leaves the records, and the partner is told and keeps them', async ({
  openPhone,
}) => {
  const { logins } = await createSeededCouple({
    buildRecords: ({ memberIds: [paidBy, counterpartyId] }) => ({
      places: [createPlace()],
      expenses: [createExpense({ paidBy, counterpartyId })],
    }),
  });
  const [leaverPage, partnerPage] = await Promise.all(logins.map((login) => openPhone(login)));
  await expect(partnerPage.getByText('1 / 467')).toBeVisible();

  await leaverPage.getByRole('tab', { name: 'Together' }).click();
  await leaverPage.getByRole('button', { name: 'Settings', exact: true }).click();
  await leaverPage.getByRole('button', { name: 'Unpair' }).click();
  await expect(leaverPage.getByText(/Minjun owes Jiwoo ₩15,000/)).toBeVisible();
  await leaverPage.getByRole('radio', { name: /Leave the records/ }).click();
  await leaverPage.getByRole('button', { name: 'Unpair now' }).click();

  await expect(leaverPage.getByText('0 / 467')).toBeVisible();
  await expect(partnerPage.getByRole('dialog', { name: 'You’re no longer paired' })).toBeVisible();
  await partnerPage.getByRole('button', { name: 'OK' }).click();
  await expect(partnerPage.getByText('1 / 467')).toBeVisible();
});
