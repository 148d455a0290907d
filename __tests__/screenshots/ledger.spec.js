import { seedRecords } from '../../dev/sampleData/seedCouple.js';
import { createSeededCouple } from '../e2e/support/fixtures.js';
import { createExpense, createPlace, createSettlement } from '../support/recordFactories.js';
import { createSampleCouple, test } from './fixtures.js';

async function openLedger({ openPhone, t }, { logins }) {
  const page = await openPhone(logins[0]);
  await page.getByRole('tab', { name: t('tabs.Ledger') }).click();
  const getControl = (key, role = 'button') => page.getByRole(role, { name: t(key), exact: true });
  return { page, getControl };
}

test('ledger of the sample couple', async ({ openPhone, captureScreen, t }) => {
  const { page, getControl } = await openLedger({ openPhone, t }, await createSampleCouple());
  await getControl('ledger:settle.action').waitFor();
  await captureScreen(page, 'ledger');

  // The current month has no visits on its first day.
  await getControl('ledger:month.previous').click();
  await page.getByRole('link').first().click();
  await page.getByRole('heading', { name: t('ledger:place.title') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ledger-place-expenses');
  await getControl('actions.back').click();

  await getControl('ledger:spending.title').click();
  await captureScreen(page, 'ledger-spending');
  await getControl('actions.close').click();

  await getControl('ledger:addExpense').click();
  await getControl('ledger:form.save').click();
  await captureScreen(page, 'ledger-form-error');
  await getControl('ledger:form.amount', 'textbox').fill('68000');
  await getControl('ledger:form.choosePlace').click();
  await captureScreen(page, 'ledger-place-picker');
  await page.getByRole('dialog').getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'ledger-place-picker-no-match');
  await getControl('actions.clear').click();
  await page.getByRole('dialog').getByText('Charcoal galbi house').click();
  await getControl('ledger:form.splits.custom', 'tab').click();
  await page.getByLabel(t('ledger:form.share', { name: 'Jiwoo' })).fill('40000');
  await captureScreen(page, 'ledger-form-custom');
  await getControl('actions.close').click();
  await getControl('discard.confirm').click();

  await getControl('ledger:settle.action').click();
  await getControl('ledger:settle.half', 'radio').click();
  await captureScreen(page, 'ledger-settle');
  await getControl('ledger:settle.full', 'radio').click();
  await page.context().setOffline(true);
  await getControl('ledger:settle.confirm').click();
  await page.getByText(t('ledger:balance.settled')).waitFor();
  await captureScreen(page, 'ledger-settled-offline');
});

test('ledger of a solo user', async ({ openPhone, captureScreen, t }) => {
  const couple = await createSeededCouple({ names: ['Jiwoo'] });
  const { page, getControl } = await openLedger({ openPhone, t }, couple);
  await getControl('ledger:empty.action').waitFor();
  await captureScreen(page, 'ledger-empty');

  await getControl('ledger:empty.action').click();
  await getControl('ledger:form.amount', 'textbox').fill('30001');
  await getControl('ledger:form.splits.half', 'tab').click();
  await captureScreen(page, 'ledger-form-solo');
  await getControl('ledger:form.save').click();
  await page.getByText(t('ledger:balance.spent')).waitFor();
  await captureScreen(page, 'ledger-solo');
});

const CONCERT = createExpense({ paidBy: 'former', memo: 'Concert' });

function buildEdgeCaseRecords({ today, memberIds: [userId, partnerId] }) {
  const place = createPlace({ name: 'The little restaurant at the very top of the hill in Ihwa' });
  const trip = { date: today, paidBy: userId, counterpartyId: partnerId, amountKrw: 10_000_000 };
  const payment = { fromUser: partnerId, toUser: userId, createdAt: Date.now() };
  return {
    places: [place],
    expenses: [
      createExpense({ ...trip, placeId: place.id, memo: 'Flights, hotel and car. '.repeat(4) }),
      { ...CONCERT, date: today, counterpartyId: userId },
    ],
    settlements: [100_000, 50_000].map((amountKrw) => createSettlement({ ...payment, amountKrw })),
  };
}

test('ledger with long text and a former partner', async ({ openPhone, captureScreen, t }) => {
  const couple = await createSeededCouple({
    names: ['Alexandria Catherine', '세상에서 제일 귀여운 우리 민준이'],
    buildRecords: buildEdgeCaseRecords,
  });
  const { page, getControl } = await openLedger({ openPhone, t }, couple);
  await getControl('ledger:settle.action').waitFor();
  await captureScreen(page, 'ledger-long-names');
  await page.getByRole('link').evaluate((link) => link.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'ledger-duplicate');

  await page.getByText(CONCERT.memo).click();
  await captureScreen(page, 'ledger-form-former-partner');
  await getControl('ledger:delete.action').click();
  await captureScreen(page, 'ledger-delete');
  await getControl('actions.cancel').click();
  const deletion = { counterpartyId: couple.logins[0].id, deleted: true, updatedAt: Date.now() };
  await seedRecords(couple.coupleId, { expenses: [{ ...CONCERT, ...deletion }] });
  await page.getByText(t('ledger:deletedTitle')).waitFor();
  await captureScreen(page, 'ledger-deleted-by-partner');
  await getControl('actions.back').click();
  await getControl('actions.undo').click();
  await captureScreen(page, 'ledger-undo-settlement');
});

test('ledger with an empty month', async ({ openPhone, captureScreen, t }) => {
  const couple = await createSeededCouple({
    buildRecords: ({ memberIds: [paidBy, counterpartyId] }) => ({
      expenses: [createExpense({ paidBy, counterpartyId, date: '2025-08-01' })],
    }),
  });
  const { page, getControl } = await openLedger({ openPhone, t }, couple);
  await getControl('ledger:settle.action').waitFor();
  await captureScreen(page, 'ledger-empty-month');

  await getControl('ledger:addExpense').click();
  await getControl('ledger:form.choosePlace').click();
  await captureScreen(page, 'ledger-place-picker-empty');
});
