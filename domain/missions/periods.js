// A period is `{ periodStart, periodEnd }`: two calendar dates, both included.
import { addMonths } from 'date-fns/addMonths';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import {
  addCalendarDays,
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDate.js';

// Winter is December to February.
const SEASONS = ['winter', 'spring', 'summer', 'autumn'];
const MONTHS_PER_SEASON = 3;

function countMonthsSinceDecember(date) {
  return (date.getMonth() + 1) % 12;
}

function getSeasonInterval(date) {
  const firstMonth = addMonths(date, -(countMonthsSinceDecember(date) % MONTHS_PER_SEASON));
  return [startOfMonth(firstMonth), endOfMonth(addMonths(firstMonth, MONTHS_PER_SEASON - 1))];
}

const INTERVAL_GETTERS = {
  // An ISO week runs from Monday to Sunday, which keeps a weekend together.
  week: (date) => [startOfISOWeek(date), endOfISOWeek(date)],
  month: (date) => [startOfMonth(date), endOfMonth(date)],
  season: getSeasonInterval,
  year: (date) => [startOfYear(date), endOfYear(date)],
};

export const PERIOD_UNITS = Object.keys(INTERVAL_GETTERS);

export function isInPeriod(calendarDate, { periodStart, periodEnd }) {
  return calendarDate >= periodStart && calendarDate <= periodEnd;
}

export function isSamePeriod(first, second) {
  return first.periodStart === second.periodStart && first.periodEnd === second.periodEnd;
}

/** Returns `winter`, `spring`, `summer` or `autumn`. */
export function getSeason(calendarDate) {
  const monthCount = countMonthsSinceDecember(parseCalendarDate(calendarDate));
  return SEASONS[Math.floor(monthCount / MONTHS_PER_SEASON)];
}

/** Returns the week, month, season or year that contains `calendarDate`. */
export function getCalendarPeriod(unit, calendarDate) {
  const [start, end] = INTERVAL_GETTERS[unit](parseCalendarDate(calendarDate));
  return { periodStart: toCalendarDate(start), periodEnd: toCalendarDate(end) };
}

/** Returns the member of PERIOD_UNITS that `period` spans exactly, or undefined. */
export function findPeriodUnit(period) {
  return PERIOD_UNITS.find((unit) =>
    isSamePeriod(period, getCalendarPeriod(unit, period.periodStart)),
  );
}

/** Returns the current period of the same unit, or else one of equal length that starts today. */
export function getRetryPeriod(period, today) {
  const unit = findPeriodUnit(period);
  if (unit) {
    return getCalendarPeriod(unit, today);
  }
  const dayCount = countDaysBetween(period.periodStart, period.periodEnd);
  return { periodStart: today, periodEnd: addCalendarDays(today, dayCount) };
}
