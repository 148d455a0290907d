import { screen } from '@testing-library/react-native';
import {
  createExpense,
  createPlace,
  createSettlement,
  PARTNER_ID,
  USER_ID,
} from '../support/recordFactories.js';
import { enterText, pickDate, pressControl, renderApp } from '../support/renderApp.js';
import { receivePartnerWrite } from '../support/screenActions.js';
import { USER } from '../support/seedFakeCouple.js';

const SETTLED_AT_MS = new Date('2026-01-12T12:00').getTime();
const dinner = createExpense({ amountKrw: 30000, memo: 'Dinner' });

async function openLedger(records, options) {
  const app = await renderApp({ records, ...options });
  await pressControl('Ledger', 'tab');
  return app;
}

async function startExpense(amountText) {
  await pressControl('Add an expense');
  await enterText('Amount', amountText);
}

function getBalanceLabel() {
  return screen.getByRole('summary').props['aria-label'];
}

test('shows an expense that arrived while another tab was selected', async () => {
  const { server } = await openLedger();
  await pressControl('Together', 'tab');
  await receivePartnerWrite(server, 'expenses', dinner);

  await pressControl('Ledger', 'tab');

  expect(screen.getByRole('button', { name: /Dinner/ })).toBeOnTheScreen();
});

describe('the list', () => {
  const taxi = createExpense({
    memo: 'Taxi',
    date: '2025-11-03',
    amountKrw: 8000,
    paidBy: PARTNER_ID,
    counterpartyId: USER_ID,
  });

  test('totals one month while the balance covers all of them', async () => {
    await openLedger({ expenses: [dinner, taxi] });

    await pressControl('Previous month');

    expect(screen.getByRole('heading', { name: /November 2025/ })).toHaveTextContent(/₩8,000/);
    expect(getBalanceLabel()).toBe('Minjun owes Jiwoo ₩11,000');
  });

  test('a bar of the spending chart opens its month', async () => {
    await openLedger({ expenses: [dinner, taxi] });
    await pressControl('Spending');

    await pressControl(/^8k/);

    expect(screen.getByText('Taxi')).toBeOnTheScreen();
  });

  test('keeps an expense whose place was deleted', async () => {
    const place = createPlace({ deleted: true });

    await openLedger({ places: [place], expenses: [{ ...dinner, placeId: place.id }] });

    expect(screen.getByText('Dinner')).toBeOnTheScreen();
    expect(screen.queryByText(place.name)).toBeNull();
  });

  test('lists the expense of a former partner without counting it', async () => {
    await openLedger({ expenses: [{ ...dinner, paidBy: 'user-c', counterpartyId: USER_ID }] });

    expect(screen.getByText('Former partner paid')).toBeOnTheScreen();
    expect(getBalanceLabel()).toMatch('All settled');
  });
});

describe('the expense form', () => {
  async function enterCustomSplit() {
    await openLedger();
    await startExpense('₩50,000');
    await pressControl('Minjun', 'tab');
    await pressControl('Custom', 'tab');
    await enterText('Minjun’s share', '30000');
  }

  test('previews the debt of a custom split', async () => {
    await enterCustomSplit();

    expect(screen.getByText('Jiwoo owes Minjun ₩20,000 for this')).toBeOnTheScreen();
  });

  test('saves a custom split that the partner paid', async () => {
    await enterCustomSplit();

    await pressControl('Save expense');

    expect(getBalanceLabel()).toBe('Jiwoo owes Minjun ₩20,000');
  });

  test('shows a field error until the amount covers the share', async () => {
    await openLedger();
    await startExpense('1000');
    await pressControl('Custom', 'tab');
    await enterText('Jiwoo’s share', '2000');

    await pressControl('Save expense');
    expect(screen.getByText('Enter a share from ₩0 to ₩1,000.')).toBeOnTheScreen();

    await enterText('Amount', '3000');
    expect(screen.queryByText(/Enter a share/)).toBeNull();
  });

  test('defaults to payerOnly for a solo user', async () => {
    await openLedger({}, { members: [USER] });
    await startExpense('9000');

    await pressControl('Save expense');

    expect(screen.getByText('Jiwoo’s treat')).toBeOnTheScreen();
  });

  test('returns to the month of the saved expense', async () => {
    await openLedger({ expenses: [dinner] });
    await startExpense('9000');
    await pickDate('Date', '2025-08-01');

    await pressControl('Save expense');

    expect(screen.getByRole('heading', { name: /August 2025/ })).toHaveTextContent(/₩9,000/);
  });

  test('links a place that was found by search', async () => {
    await openLedger({ places: [createPlace({ name: '망원 갈비' }), createPlace()] });
    await startExpense('9000');
    await pressControl('Link a place');
    await enterText('Search your places', '망원갈비'.normalize('NFD'));
    await pressControl(/망원 갈비/);

    await pressControl('Save expense');

    expect(screen.getByRole('link', { name: '망원 갈비' })).toBeOnTheScreen();
  });

  test('opened from a place, links the expense to it and takes its visit date', async () => {
    const place = createPlace({ visitedAt: '2026-01-04' });
    await openLedger({ places: [place], expenses: [{ ...dinner, placeId: place.id }] });
    await pressControl(place.name, 'link');

    await startExpense('9000');
    expect(screen.getByRole('button', { name: 'Date: Jan 4, 2026' })).toBeOnTheScreen();

    await pressControl('Save expense');
    expect(screen.getByText('₩39,000 in total')).toBeOnTheScreen();
  });

  test('keeps the partner’s concurrent change to another field', async () => {
    const { server } = await openLedger({ expenses: [dinner] });
    await pressControl(/Dinner/);
    await enterText('Memo', 'Brunch');
    await receivePartnerWrite(server, 'expenses', { ...dinner, amountKrw: 40000 });

    await pressControl('Save expense');

    expect(screen.getByRole('button', { name: /Brunch/ })).toHaveTextContent(/₩40,000/);
  });

  test('explains that the partner deleted the open expense', async () => {
    const { server } = await openLedger({ expenses: [dinner] });
    await pressControl(/Dinner/);

    await receivePartnerWrite(server, 'expenses', { ...dinner, deleted: true });

    expect(screen.getByText('This expense was deleted')).toBeOnTheScreen();
  });

  test('keeps the input when the save fails', async () => {
    const { adapters } = await openLedger();
    await startExpense('9000');
    adapters.storage.multiSet = () => Promise.reject(new Error('disk is full'));

    await pressControl('Save expense');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9,000');
  });

  test('deletes an expense after confirmation', async () => {
    await openLedger({ expenses: [dinner] });
    await pressControl(/Dinner/);

    await pressControl('Delete expense');
    await pressControl('Delete');

    expect(screen.getByText('Who paid for the last date?')).toBeOnTheScreen();
  });
});

describe('settling up', () => {
  const duplicates = [
    createSettlement({ amountKrw: 10000, createdAt: SETTLED_AT_MS }),
    createSettlement({ amountKrw: 4000, createdAt: SETTLED_AT_MS + 1 }),
  ];

  async function settleAmount(amountText) {
    await pressControl('Settle up');
    await enterText('Amount paid back', amountText);
    await pressControl('Record settlement');
  }

  test('clears the balance without adding to the spending', async () => {
    await openLedger({ expenses: [dinner] });

    await pressControl('Settle up');
    await pressControl('Record settlement');

    expect(getBalanceLabel()).toMatch('All settled');
    expect(screen.getByRole('heading', { name: /January 2026/ })).toHaveTextContent(/₩30,000/);
  });

  test('counts two equal partial payments separately', async () => {
    await openLedger({ expenses: [dinner] });

    await settleAmount('4000');
    await settleAmount('4000');

    expect(getBalanceLabel()).toBe('Minjun owes Jiwoo ₩7,000');
  });

  test('refuses more than the balance', async () => {
    await openLedger({ expenses: [dinner] });

    await settleAmount('15001');

    expect(screen.getByText('Enter an amount from ₩1 to ₩15,000.')).toBeOnTheScreen();
  });

  test('stops when the partner settles first', async () => {
    const { server } = await openLedger({ expenses: [dinner] });
    await pressControl('Settle up');

    await receivePartnerWrite(server, 'settlements', createSettlement({ amountKrw: 15000 }));

    expect(screen.getByText(/nothing to record/)).toBeOnTheScreen();
  });

  test('undoing a settlement returns its amount to the balance', async () => {
    await openLedger({ expenses: [dinner], settlements: duplicates });

    await pressControl(/₩4,000/);
    await pressControl('Undo settlement');

    expect(getBalanceLabel()).toBe('Minjun owes Jiwoo ₩5,000');
  });

  test('keeping both possible duplicates removes only the warning', async () => {
    await openLedger({ expenses: [dinner], settlements: duplicates });

    await pressControl('Keep both');

    expect(screen.queryByText(/Possible duplicate/)).toBeNull();
    expect(getBalanceLabel()).toBe('Minjun owes Jiwoo ₩1,000');
  });
});
