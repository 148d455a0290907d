import { computeBalance, computeOwedAmount } from '../../../domain/ledger.js';
import {
  createExpense,
  createSettlement,
  PARTNER_ID,
  USER_ID,
} from '../../support/recordFactories.js';

const SETTLED = { debtorId: null, creditorId: null, amountKrw: 0 };

function getBalance(expenses, settlements = [], memberIds = [USER_ID, PARTNER_ID]) {
  return computeBalance({ expenses, settlements, memberIds });
}

test.each([
  [{ amountKrw: 1, splitType: 'half' }, 1],
  [{ amountKrw: 30001, splitType: 'payerOnly' }, 0],
  [{ amountKrw: 30001, splitType: 'custom', customShareOfPayer: 20000 }, 10001],
  [{ amountKrw: 30001, splitType: 'custom', customShareOfPayer: 0 }, 30001],
])('the other member owes for %j exactly %i', (fields, expectedKrw) => {
  expect(computeOwedAmount(createExpense(fields))).toBe(expectedKrw);
});

test('₩30,001 split in half leaves the partner owing ₩15,001', () => {
  expect(getBalance([createExpense({ amountKrw: 30001 })])).toEqual({
    debtorId: PARTNER_ID,
    creditorId: USER_ID,
    amountKrw: 15001,
  });
});

test('rounding is per expense, so ₩30,001 twice gives ₩30,002', () => {
  const expenses = [createExpense({ amountKrw: 30001 }), createExpense({ amountKrw: 30001 })];

  expect(getBalance(expenses).amountKrw).toBe(30002);
});

test('expenses of opposite payers offset each other', () => {
  const expenses = [
    createExpense(),
    createExpense({ paidBy: PARTNER_ID, counterpartyId: USER_ID }),
  ];

  expect(getBalance(expenses)).toEqual(SETTLED);
});

test.each([
  [30000, SETTLED],
  [40000, { debtorId: PARTNER_ID, creditorId: USER_ID, amountKrw: 5000 }],
  [20000, { debtorId: USER_ID, creditorId: PARTNER_ID, amountKrw: 5000 }],
])('an expense edited to %i after settling ₩15,000 leaves %j', (amountKrw, expectedBalance) => {
  const settlements = [createSettlement({ amountKrw: 15000 })];

  expect(getBalance([createExpense({ amountKrw })], settlements)).toEqual(expectedBalance);
});

test('deleted records do not count', () => {
  const expenses = [createExpense({ deleted: true })];
  const settlements = [createSettlement({ amountKrw: 1, deleted: true })];

  expect(getBalance(expenses, settlements)).toEqual(SETTLED);
});

test('a former partner’s debt never passes to a new partner', () => {
  const expenses = [
    createExpense({ amountKrw: 90000 }),
    createExpense({ paidBy: PARTNER_ID, counterpartyId: USER_ID }),
  ];

  expect(getBalance(expenses, [createSettlement()], [USER_ID, 'user-c'])).toEqual(SETTLED);
});

test('a solo user is owed nothing', () => {
  expect(getBalance([createExpense({ counterpartyId: null })], [], [USER_ID])).toEqual(SETTLED);
});

test('a shared solo expense counts once a partner has joined', () => {
  expect(getBalance([createExpense({ counterpartyId: null })]).debtorId).toBe(PARTNER_ID);
});
