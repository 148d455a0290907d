import {
  buildExpenseChanges,
  buildExpenseFields,
  toExpenseValues,
} from '../../../../domain/ledger/expenseForm.js';
import { expenseFormSchema } from '../../../../domain/ledger/formSchemas.js';
import { createExpense, PARTNER_ID, USER_ID } from '../../../support/recordFactories.js';

const expense = createExpense({ amountKrw: 30000 });

function parseValues(overrides) {
  return expenseFormSchema.safeParse({ ...toExpenseValues(expense), ...overrides });
}

function listErrors(overrides) {
  return parseValues(overrides).error.issues.map(({ path, message }) => [path[0], message]);
}

describe('expenseFormSchema', () => {
  test.each([
    ['1', 1],
    ['10,000,000', 10_000_000],
  ])('accepts the amount %j', (amountKrw, expectedKrw) => {
    expect(parseValues({ amountKrw }).data.amountKrw).toBe(expectedKrw);
  });

  test.each([
    [' ', 'amountRequired'],
    ['12.5', 'wholeWon'],
    ['0', 'amountRange|₩10,000,000'],
    ['10,000,001', 'amountRange|₩10,000,000'],
  ])('rejects the amount %j with %s', (amountKrw, expectedKey) => {
    expect(listErrors({ amountKrw })).toEqual([['amountKrw', `ledger:validation.${expectedKey}`]]);
  });

  test.each([
    ['0', 0],
    ['30,000', 30000],
  ])('accepts the share %j', (customShareOfPayer, expectedKrw) => {
    const { data } = parseValues({ splitType: 'custom', customShareOfPayer });

    expect(data.customShareOfPayer).toBe(expectedKrw);
  });

  test.each([
    ['', 'amountRequired'],
    ['-1', 'wholeWon'],
    ['30,001', 'shareRange|₩30,000'],
  ])('rejects the share %j with %s', (customShareOfPayer, expectedKey) => {
    expect(listErrors({ splitType: 'custom', customShareOfPayer })).toEqual([
      ['customShareOfPayer', `ledger:validation.${expectedKey}`],
    ]);
  });

  test('ignores the share unless the split is custom', () => {
    expect(parseValues({ customShareOfPayer: 'abc' }).data.customShareOfPayer).toBeNull();
  });
});

describe('buildExpenseChanges', () => {
  function getChanges(overrides, memberIds = [USER_ID, PARTNER_ID]) {
    return buildExpenseChanges(expense, parseValues(overrides).data, memberIds);
  }

  test('returns only the changed field', () => {
    expect(getChanges({ memo: 'Lunch' })).toEqual({ memo: 'Lunch' });
  });

  test('swaps both parties when the payer changes', () => {
    expect(getChanges({ paidBy: PARTNER_ID })).toEqual({
      paidBy: PARTNER_ID,
      counterpartyId: USER_ID,
    });
  });

  test('writes the split together with a new amount', () => {
    expect(getChanges({ amountKrw: '500' })).toEqual({
      amountKrw: 500,
      splitType: 'half',
      customShareOfPayer: null,
    });
  });

  test('does not replace a former partner with the new one', () => {
    expect(getChanges({ memo: 'Lunch' }, [USER_ID, 'user-c'])).toEqual({ memo: 'Lunch' });
  });
});

test('buildExpenseFields assigns the expense to the user when the chosen payer has left', () => {
  expect(buildExpenseFields({ paidBy: PARTNER_ID }, [USER_ID])).toEqual({
    paidBy: USER_ID,
    counterpartyId: null,
  });
});
