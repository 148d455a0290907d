import {
  addCalendarDays,
  countDaysBetween,
  listCalendarMonths,
  toCalendarDate,
} from '../../../utils/calendarDate.js';

test('toCalendarDate uses the local day just after midnight', () => {
  expect(toCalendarDate(new Date(2026, 7, 1, 0, 5))).toBe('2026-08-01');
});

test('addCalendarDays crosses a leap day', () => {
  expect(addCalendarDays('2024-02-28', 2)).toBe('2024-03-01');
});

test('countDaysBetween is negative when toDate is earlier', () => {
  expect(countDaysBetween('2026-01-10', '2026-01-07')).toBe(-3);
});

test('listCalendarMonths includes both ends across a year boundary', () => {
  expect(listCalendarMonths('2025-11', '2026-01')).toEqual(['2025-11', '2025-12', '2026-01']);
});
