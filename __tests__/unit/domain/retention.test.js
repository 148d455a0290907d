import { millisecondsInDay } from 'date-fns/constants';
import { countRetentionDaysLeft, listRestorableRecords } from '../../../domain/retention.js';
import { createExpense, createPlace } from '../../support/recordFactories.js';

const NOW_MS = Date.UTC(2026, 2, 1);
const subtractDays = (dayCount) => NOW_MS - dayCount * millisecondsInDay;
const indexById = (records) => new Map(records.map((record) => [record.id, record]));

test.each([
  [-1, 30],
  [0, 30],
  [1, 29],
  [29.9, 1],
  [30, 0],
])('a record deleted %d days ago has %i days left', (dayCount, expectedDaysLeft) => {
  expect(countRetentionDaysLeft(subtractDays(dayCount), NOW_MS)).toBe(expectedDaysLeft);
});

test('restorable records exclude live and expired ones, and start with the latest deletion', () => {
  const place = createPlace({ deleted: true, updatedAt: subtractDays(29) });
  const expense = createExpense({ deleted: true, updatedAt: subtractDays(2) });
  const expiredPlace = createPlace({ deleted: true, updatedAt: subtractDays(30) });
  const recordsByCollection = {
    places: indexById([createPlace({ updatedAt: NOW_MS }), expiredPlace, place]),
    expenses: indexById([expense]),
  };

  expect(listRestorableRecords(recordsByCollection, NOW_MS)).toEqual([
    { collection: 'expenses', record: expense, daysLeft: 28 },
    { collection: 'places', record: place, daysLeft: 1 },
  ]);
});

test.each([
  [{}, 0],
  [{ note: 'Ask for the counter' }, 1],
  [{ status: 'visited', visitedAt: '2026-01-10' }, 1],
  [{ michelinId: 'other-entry' }, 1],
])(
  'a deleted copy of a Michelin wish with %j gives %i restorable records',
  (fields, expectedCount) => {
    const wish = createPlace({ status: 'wish', visitedAt: null, note: '', michelinId: 'mingles' });
    const deletedCopy = { ...wish, ...fields, id: 'copy', deleted: true, updatedAt: NOW_MS };

    const records = listRestorableRecords({ places: indexById([wish, deletedCopy]) }, NOW_MS);

    expect(records).toHaveLength(expectedCount);
  },
);
