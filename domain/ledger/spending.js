// Spending is the sum of expenses. A settlement only moves money between the partners.
import { subMonths } from 'date-fns/subMonths';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import {
  getCalendarMonth,
  listCalendarMonths,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDate.js';

const MIN_CHART_MONTH_COUNT = 5;
const MAX_CHART_MONTH_COUNT = 36;

export function sumExpenses(expenses) {
  return sumBy(expenses, ({ amountKrw }) => amountKrw);
}

/** Returns `{ members, formerPartnerKrw }`, with one `{ userId, amountKrw }` per member. */
export function summarizeSpending(expenses, memberIds) {
  const members = memberIds.map((userId) => ({
    userId,
    amountKrw: sumExpenses(expenses.filter(({ paidBy }) => paidBy === userId)),
  }));
  return { members, formerPartnerKrw: sumExpenses(expenses) - sumExpenses(members) };
}

/** Returns `{ month, value }` for 5 to 36 consecutive months, oldest first. */
export function listMonthlySpending(expenses, today) {
  const expensesByMonth = groupBy(expenses, ({ date }) => getCalendarMonth(date));
  const latestStart = subMonths(parseCalendarDate(today), MIN_CHART_MONTH_COUNT - 1);
  const months = [
    ...Object.keys(expensesByMonth),
    getCalendarMonth(toCalendarDate(latestStart)),
    getCalendarMonth(today),
  ].sort();

  return listCalendarMonths(months[0], months.at(-1))
    .slice(-MAX_CHART_MONTH_COUNT)
    .map((month) => ({ month, value: sumExpenses(expensesByMonth[month] ?? []) }));
}
