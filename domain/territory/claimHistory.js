import { subMonths } from 'date-fns/subMonths';
import { countBy } from 'es-toolkit/array';
import {
  getCalendarMonth,
  listCalendarMonths,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDate.js';
import { compareStrings } from '../../utils/text.js';
import { listClaimedDongCodes } from '../claims.js';

const MIN_MONTH_COUNT = 6;

/** Lists dong and region claims by first visit, newest first. */
export function listClaimsNewestFirst(claims) {
  return Array.from(claims.values()).sort(
    (first, second) =>
      compareStrings(second.firstVisitedAt, first.firstVisitedAt) ||
      compareStrings(first.areaCode, second.areaCode),
  );
}

/**
 * Returns `{ month, value }`, the number of dongs first visited, for every month from the first
 * claim to `today`, and for at least the last six months.
 */
export function countNewDongsByMonth(claims, today) {
  const countsByMonth = countBy(listClaimedDongCodes(claims), (dongCode) =>
    getCalendarMonth(claims.get(dongCode).firstVisitedAt),
  );
  const defaultStartDate = toCalendarDate(subMonths(parseCalendarDate(today), MIN_MONTH_COUNT - 1));
  const requiredMonths = [
    ...Object.keys(countsByMonth),
    getCalendarMonth(defaultStartDate),
    getCalendarMonth(today),
  ].sort();

  return listCalendarMonths(requiredMonths[0], requiredMonths.at(-1)).map((month) => ({
    month,
    value: countsByMonth[month] ?? 0,
  }));
}
