import {
  findAdjacentMonths,
  groupEntriesByDay,
  groupEntriesByMonth,
} from '../../../../domain/ledger/entries.js';
import { createExpense, createSettlement } from '../../../support/recordFactories.js';

test.each(['2026-08-01T00:30', '2026-08-31T23:30'])(
  'a settlement at the local time %s is in August',
  (localTime) => {
    const settlements = [createSettlement({ createdAt: new Date(localTime).getTime() })];

    expect(Object.keys(groupEntriesByMonth({ expenses: [], settlements }))).toEqual(['2026-08']);
  },
);

test('days and their entries are ordered newest first', () => {
  const expenses = [
    createExpense({ date: '2026-01-08', memo: 'Dinner' }),
    createExpense({ date: '2026-01-03', memo: 'Coffee' }),
    createExpense({ date: '2026-01-08', memo: 'Taxi' }),
  ];

  const days = groupEntriesByDay(groupEntriesByMonth({ expenses, settlements: [] })['2026-01']);

  expect(days.map(({ entries }) => entries.map(({ record }) => record.memo))).toEqual([
    ['Taxi', 'Dinner'],
    ['Coffee'],
  ]);
});

test('findAdjacentMonths skips the months that are not listed', () => {
  expect(findAdjacentMonths(['2026-01', '2025-03', '2025-10'], '2026-01')).toEqual({
    previousMonth: '2025-10',
    nextMonth: null,
  });
});
