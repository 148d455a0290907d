import { groupEntriesByMonth } from '../../../domain/ledger/entries.js';
import { listMonthlySpending } from '../../../domain/ledger/spending.js';
import {
  countDaysTogether,
  getNextOccurrence,
  listUpcomingOccasions,
} from '../../../domain/milestones.js';
import { buildNewPlaceValues, createPlaceFormSchema } from '../../../domain/places/placeForm.js';
import { listFutureReminders } from '../../../domain/reminders.js';
import { toCalendarDate } from '../../../utils/calendarDate.js';
import { formatCalendarDate } from '../../../utils/dateFormat.js';
import { createReminderSources } from '../../support/createReminderSources.js';
import { createAnniversary, createExpense, LOCATIONS } from '../../support/recordFactories.js';

/** Defines the date tests for a time zone with the UTC offsets `winterOffset` and `summerOffset`. */
export function defineDateTests({ winterOffset, summerOffset }) {
  const parseSummerTime = (localTime) => Date.parse(localTime + summerOffset);

  test.each([
    ['2026-01-01T00:00', winterOffset],
    ['2026-04-10T00:00', summerOffset],
  ])('the time zone is in force: %s has the offset %s', (localTime, offset) => {
    expect(Date.parse(localTime)).toBe(Date.parse(localTime + offset));
  });

  test('the day count from 2026-01-01 is 100 on 2026-04-10', () => {
    expect(countDaysTogether('2026-01-01', '2026-04-10')).toBe(100);
  });

  test.each([
    ['2026-01-01', '2026-04-10'],
    ['2026-09-01', '2026-12-09'],
  ])('a start on %s has its 100-day milestone on %s', (startDate, expectedDate) => {
    const [milestone] = listUpcomingOccasions({ startDate, anniversaries: [], today: startDate });

    expect(milestone).toMatchObject({ count: 100, date: expectedDate });
  });

  test.each([
    ['2024-03-01', '2025-02-28'],
    ['2027-03-01', '2028-02-29'],
  ])('after %s a yearly 2024-02-29 falls on %s', (today, expectedDate) => {
    expect(getNextOccurrence({ date: '2024-02-29', repeatsYearly: true }, today)).toBe(
      expectedDate,
    );
  });

  test('a reminder on the day that daylight saving starts triggers at 09:00', () => {
    const sources = createReminderSources([
      createAnniversary({ date: '2026-03-09', remindDaysBefore: 1 }),
    ]);

    const [{ triggerAtMs }] = listFutureReminders(sources, Date.parse('2026-03-01T12:00'));

    expect(triggerAtMs).toBe(parseSummerTime('2026-03-08T09:00'));
  });

  describe('an expense dated August 1 stays in August', () => {
    const expense = createExpense({ date: '2026-08-01' });

    test('in the list', () => {
      expect(Object.keys(groupEntriesByMonth({ expenses: [expense], settlements: [] }))).toEqual([
        '2026-08',
      ]);
    });

    test('in the chart', () => {
      expect(listMonthlySpending([expense], '2026-09-01')).toContainEqual({
        month: '2026-08',
        value: expense.amountKrw,
      });
    });

    test('in its label', () => {
      expect(formatCalendarDate(expense.date, 'full', 'en')).toBe('Aug 1, 2026');
    });
  });

  describe.each(['00:00', '08:00', '23:59'])('at %s on August 1', (time) => {
    function isVisitDateValid(visitedAt) {
      const today = toCalendarDate(parseSummerTime(`2026-08-01T${time}`));
      const values = buildNewPlaceValues({ ...LOCATIONS.yeonnam, name: 'Bakery' }, today);
      return createPlaceFormSchema(today).safeParse({ ...values, visitedAt }).success;
    }

    test('a visit today is valid', () => {
      expect(isVisitDateValid('2026-08-01')).toBe(true);
    });

    test('a visit tomorrow is invalid', () => {
      expect(isVisitDateValid('2026-08-02')).toBe(false);
    });
  });
}
