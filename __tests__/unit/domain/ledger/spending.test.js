import { listMonthlySpending, summarizeSpending } from '../../../../domain/ledger/spending.js';
import { createExpense, PARTNER_ID, USER_ID } from '../../../support/recordFactories.js';

test('summarizeSpending separates the members from a former partner', () => {
  const expenses = [
    createExpense({ amountKrw: 1000 }),
    createExpense({ amountKrw: 2000, splitType: 'payerOnly' }),
    createExpense({ amountKrw: 400, paidBy: 'former-partner' }),
  ];

  expect(summarizeSpending(expenses, [USER_ID, PARTNER_ID])).toEqual({
    members: [
      { userId: USER_ID, amountKrw: 3000 },
      { userId: PARTNER_ID, amountKrw: 0 },
    ],
    formerPartnerKrw: 400,
  });
});

test('listMonthlySpending includes the months without expenses', () => {
  const expenses = [createExpense({ date: '2025-11-30', amountKrw: 700 })];

  expect(listMonthlySpending(expenses, '2026-01-31')).toEqual([
    { month: '2025-09', value: 0 },
    { month: '2025-10', value: 0 },
    { month: '2025-11', value: 700 },
    { month: '2025-12', value: 0 },
    { month: '2026-01', value: 0 },
  ]);
});

test('listMonthlySpending returns at most 36 months', () => {
  expect(listMonthlySpending([createExpense({ date: '2001-01-01' })], '2026-01-15')).toHaveLength(
    36,
  );
});
