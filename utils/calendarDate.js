// A calendar date is a `YYYY-MM-DD` string in the device's calendar. Such strings sort
// chronologically, and they never pass through UTC, where the day can differ.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `instant`, a Date or epoch milliseconds. */
export function toCalendarDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns a Date at local midnight of `calendarDate`, or of the first day of a `YYYY-MM` month. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Returns `toDate` minus `fromDate` in days; negative when `toDate` is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseCalendarDate(toDate), parseCalendarDate(fromDate));
}

/** Returns the `YYYY-MM` month of `calendarDate`. */
export function getCalendarMonth(calendarDate) {
  return calendarDate.slice(0, 7);
}

/** Returns every `YYYY-MM` month from `firstMonth` to `lastMonth`, both included. */
export function listCalendarMonths(firstMonth, lastMonth) {
  const interval = { start: parseCalendarDate(firstMonth), end: parseCalendarDate(lastMonth) };
  return eachMonthOfInterval(interval).map((date) => lightFormat(date, 'yyyy-MM'));
}
