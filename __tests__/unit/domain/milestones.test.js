import {
  countDaysTogether,
  getNextOccurrence,
  listPastOccasions,
  listUpcomingOccasions,
} from '../../../domain/milestones.js';
import { createAnniversary } from '../../support/recordFactories.js';

const START_DATE = '2026-01-01';

function listIds(listOccasions, today, options) {
  return listOccasions({ startDate: START_DATE, anniversaries: [], today, ...options }).map(
    ({ id }) => id,
  );
}

describe('countDaysTogether', () => {
  test.each([
    ['2026-01-01', 1],
    ['2026-01-02', 2],
    ['2025-12-31', -1],
    ['2025-12-22', -10],
  ])('on %s it returns %i', (today, expectedCount) => {
    expect(countDaysTogether(START_DATE, today)).toBe(expectedCount);
  });
});

describe('getNextOccurrence', () => {
  test.each([
    ['2024-01-01', '2026-03-14'],
    ['2027-03-13', '2027-03-14'],
    ['2027-03-14', '2027-03-14'],
    ['2027-03-15', '2028-03-14'],
  ])('on %s a yearly 2026-03-14 next falls on %s', (today, expectedDate) => {
    expect(getNextOccurrence({ date: '2026-03-14', repeatsYearly: true }, today)).toBe(
      expectedDate,
    );
  });

  test.each([
    ['2025-01-01', '2026-03-14'],
    ['2026-03-14', '2026-03-14'],
    ['2026-03-15', null],
  ])('on %s a one-time 2026-03-14 next falls on %s', (today, expectedDate) => {
    expect(getNextOccurrence({ date: '2026-03-14', repeatsYearly: false }, today)).toBe(
      expectedDate,
    );
  });

  test('a deleted anniversary has no occurrence', () => {
    expect(getNextOccurrence(createAnniversary({ deleted: true }), START_DATE)).toBeNull();
  });
});

describe('listUpcomingOccasions', () => {
  test.each([
    ['2025-06-01', ['days-100', 'years-1']],
    ['2026-01-01', ['days-100', 'years-1']],
    ['2026-04-10', ['days-100', 'years-1']],
    ['2026-04-11', ['days-200', 'years-1']],
    ['2027-01-01', ['years-1', 'days-400']],
    ['2027-01-02', ['days-400', 'years-2']],
  ])('on %s the next milestones are %j', (today, expectedIds) => {
    expect(listIds(listUpcomingOccasions, today)).toEqual(expectedIds);
  });

  test('sorts anniversaries among the milestones by date', () => {
    const anniversaries = [createAnniversary({ id: 'birthday', date: '1998-06-01' })];

    expect(
      listIds(listUpcomingOccasions, START_DATE, { anniversaries, milestoneCount: 2 }),
    ).toEqual(['days-100', 'birthday-2026-06-01', 'days-200', 'years-1', 'years-2']);
  });
});

describe('listPastOccasions', () => {
  test('lists past milestones and one-time anniversaries, latest first', () => {
    const anniversaries = [
      createAnniversary({ id: 'trip', date: '2026-05-01', repeatsYearly: false }),
    ];

    expect(listIds(listPastOccasions, '2027-01-02', { anniversaries })).toEqual([
      'years-1',
      'days-300',
      'days-200',
      'trip-2026-05-01',
      'days-100',
    ]);
  });

  test('omits yearly and deleted anniversaries', () => {
    const anniversaries = [
      createAnniversary({ date: '2025-05-01' }),
      createAnniversary({ date: '2025-05-01', repeatsYearly: false, deleted: true }),
    ];

    expect(listIds(listPastOccasions, START_DATE, { anniversaries })).toEqual([]);
  });

  test('omits a milestone that falls on today', () => {
    expect(listIds(listPastOccasions, '2026-04-10')).toEqual([]);
  });
});
