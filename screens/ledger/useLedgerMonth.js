import { useMemo } from 'react';
import { useToday } from '../../contexts/TodayContext.js';
import {
  findAdjacentMonths,
  groupEntriesByDay,
  groupEntriesByMonth,
} from '../../domain/ledger/entries.js';
import { useRecords } from '../../hooks/useRecords.js';
import { getCalendarMonth } from '../../utils/calendarDate.js';

/** Returns the contents of `selectedMonth`, or of the current month when it is undefined. */
export function useLedgerMonth(selectedMonth) {
  const currentMonth = getCalendarMonth(useToday());
  const month = selectedMonth ?? currentMonth;
  const expenses = useRecords('expenses');
  const settlements = useRecords('settlements');
  const entriesByMonth = useMemo(
    () => groupEntriesByMonth({ expenses, settlements }),
    [expenses, settlements],
  );

  return useMemo(() => {
    const monthsWithEntries = Object.keys(entriesByMonth);
    const entries = entriesByMonth[month] ?? [];
    return {
      month,
      ...findAdjacentMonths([...monthsWithEntries, currentMonth], month),
      days: groupEntriesByDay(entries),
      expenses: entries
        .filter(({ collection }) => collection === 'expenses')
        .map(({ record }) => record),
      isLedgerEmpty: monthsWithEntries.length === 0,
    };
  }, [entriesByMonth, month, currentMonth]);
}
