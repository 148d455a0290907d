// An entry is `{ collection, date, record }`: an expense or a settlement on its calendar date.
import { groupBy } from 'es-toolkit/array';
import { getCalendarMonth, toCalendarDate } from '../../utils/calendarDate.js';
import { compareStrings } from '../../utils/text.js';

/** Orders records oldest first. Ties break by id, so both phones agree. */
export function compareByCreation(first, second) {
  return first.createdAt - second.createdAt || compareStrings(first.id, second.id);
}

/** Orders expenses oldest first. */
export function compareExpenses(first, second) {
  return compareStrings(first.date, second.date) || compareByCreation(first, second);
}

/** Returns an object of `YYYY-MM` month to its entries, in no particular order. */
export function groupEntriesByMonth({ expenses, settlements }) {
  const entries = [
    ...expenses.map((record) => ({ collection: 'expenses', date: record.date, record })),
    ...settlements.map((record) => ({
      collection: 'settlements',
      date: toCalendarDate(record.createdAt),
      record,
    })),
  ];
  return groupBy(entries, ({ date }) => getCalendarMonth(date));
}

/** Returns one `{ date, entries }` per day. Days and their entries are ordered newest first. */
export function groupEntriesByDay(entries) {
  return Object.entries(groupBy(entries, ({ date }) => date))
    .map(([date, dayEntries]) => ({
      date,
      entries: dayEntries.sort((first, second) => compareByCreation(second.record, first.record)),
    }))
    .sort((first, second) => compareStrings(second.date, first.date));
}

/** Returns the members of `months` that are nearest to `month` on each side, or null. */
export function findAdjacentMonths(months, month) {
  const sortedMonths = [...months].sort();
  return {
    previousMonth: sortedMonths.findLast((candidate) => candidate < month) ?? null,
    nextMonth: sortedMonths.find((candidate) => candidate > month) ?? null,
  };
}
