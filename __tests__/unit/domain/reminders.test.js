import { range } from 'es-toolkit/math';
import { listDueReminders, listFutureReminders } from '../../../domain/reminders.js';
import { addCalendarDays } from '../../../utils/calendarDate.js';
import { createReminderSources } from '../../support/createReminderSources.js';
import { createAnniversary } from '../../support/recordFactories.js';

const BIRTHDAY = createAnniversary({ date: '1998-03-14', remindDaysBefore: 3 });
const MILESTONE_SOURCES = createReminderSources([], { remindsMilestones: true });

function listFutureDates(sources, localTime = '2026-01-15T12:00') {
  return listFutureReminders(sources, new Date(localTime).getTime()).map(({ date }) => date);
}

describe('listFutureReminders', () => {
  test('covers the next two occurrences of a yearly anniversary', () => {
    expect(listFutureDates(createReminderSources([BIRTHDAY]))).toEqual([
      '2026-03-11',
      '2027-03-11',
    ]);
  });

  test.each([
    ['2026-03-11T08:59', '2026-03-11'],
    ['2026-03-11T09:00', '2027-03-11'],
  ])('at %s the nearest reminder is on %s', (localTime, expectedDate) => {
    expect(listFutureDates(createReminderSources([BIRTHDAY]), localTime)[0]).toBe(expectedDate);
  });

  test('reminds of a milestone a week before and on the day', () => {
    expect(listFutureDates(MILESTONE_SOURCES).slice(0, 2)).toEqual(['2026-04-03', '2026-04-10']);
  });

  test('omits an anniversary whose remindDaysBefore is null', () => {
    expect(
      listFutureDates(createReminderSources([{ ...BIRTHDAY, remindDaysBefore: null }])),
    ).toEqual([]);
  });

  test('omits anniversaries when remindsAnniversaries is false', () => {
    expect(
      listFutureDates(createReminderSources([BIRTHDAY], { remindsAnniversaries: false })),
    ).toEqual([]);
  });

  test('keeps only the nearest 40', () => {
    const dates = range(60).map((offset) => addCalendarDays('2026-02-01', offset));
    const anniversaries = dates
      .toReversed()
      .map((date) => createAnniversary({ date, remindDaysBefore: 0 }));

    expect(listFutureDates(createReminderSources(anniversaries))).toEqual(dates.slice(0, 40));
  });
});

describe('listDueReminders', () => {
  test.each([
    ['2026-03-10', 0],
    ['2026-03-11', 1],
    ['2026-03-14', 1],
    ['2026-03-15', 0],
  ])('on %s it returns %i for a reminder 3 days before March 14', (today, expectedCount) => {
    expect(listDueReminders(createReminderSources([BIRTHDAY]), today)).toHaveLength(expectedCount);
  });

  test('returns only the latest reminder of a milestone', () => {
    expect(listDueReminders(MILESTONE_SOURCES, '2026-04-10')).toMatchObject([{ daysBefore: 0 }]);
  });
});
