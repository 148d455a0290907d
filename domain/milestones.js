// An occasion is one dated event: `{ id, kind, date }`. A milestone has the kind `days` or `years`
// and a `count` of that unit; the kind `custom` has the `anniversary` record that it comes from.
import { addYears } from 'date-fns/addYears';
import { range } from 'es-toolkit/math';
import {
  addCalendarDays,
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
} from '../utils/calendarDate.js';
import { compareStrings } from '../utils/text.js';

const MILESTONE_STEP_DAYS = 100;

/** Returns 1 on `startDate` and counts up from there. Returns -n while the start is n days away. */
export function countDaysTogether(startDate, today) {
  const elapsedDays = countDaysBetween(startDate, today);
  return elapsedDays < 0 ? elapsedDays : elapsedDays + 1;
}

/** February 29 becomes February 28 in a common year. */
function addCalendarYears(calendarDate, yearCount) {
  return toCalendarDate(addYears(parseCalendarDate(calendarDate), yearCount));
}

/** Returns the smallest number of years, 0 or more, that moves `date` to `today` or later. */
function countYearsToReach(date, today) {
  const yearCount = Math.max(0, Number(today.slice(0, 4)) - Number(date.slice(0, 4)));
  return addCalendarYears(date, yearCount) < today ? yearCount + 1 : yearCount;
}

/** Returns the first date of `anniversary` on or after `today`, or null when none remains. */
export function getNextOccurrence({ date, repeatsYearly, deleted }, today) {
  if (deleted || (!repeatsYearly && date < today)) {
    return null;
  }
  return addCalendarYears(date, countYearsToReach(date, today));
}

function buildDayMilestone(startDate, stepNumber) {
  const count = stepNumber * MILESTONE_STEP_DAYS;
  return { id: `days-${count}`, kind: 'days', count, date: addCalendarDays(startDate, count - 1) };
}

function buildYearMilestone(startDate, count) {
  return { id: `years-${count}`, kind: 'years', count, date: addCalendarYears(startDate, count) };
}

export function buildCustomOccasion(anniversary, date) {
  return { id: `${anniversary.id}-${date}`, kind: 'custom', anniversary, date };
}

/** Returns the numbers of the first 100-day step and the first year on or after `today`. */
function getNextMilestoneNumbers(startDate, today) {
  const dayCount = countDaysTogether(startDate, today);
  return {
    nextStep: Math.max(1, Math.ceil(dayCount / MILESTONE_STEP_DAYS)),
    nextYear: Math.max(1, countYearsToReach(startDate, today)),
  };
}

function compareOccasions(first, second) {
  return compareStrings(first.date, second.date) || compareStrings(first.id, second.id);
}

/**
 * Returns the occasions from `today` on, nearest first: the next date of every anniversary, and the
 * next `milestoneCount` milestones of each kind.
 */
export function listUpcomingOccasions({ startDate, anniversaries, today, milestoneCount = 1 }) {
  const { nextStep, nextYear } = getNextMilestoneNumbers(startDate, today);
  const milestones = range(milestoneCount).flatMap((offset) => [
    buildDayMilestone(startDate, nextStep + offset),
    buildYearMilestone(startDate, nextYear + offset),
  ]);
  const customOccasions = anniversaries.flatMap((anniversary) => {
    const date = getNextOccurrence(anniversary, today);
    return date ? [buildCustomOccasion(anniversary, date)] : [];
  });
  return [...milestones, ...customOccasions].sort(compareOccasions);
}

/** Returns the milestones and one-time anniversaries before `today`, latest first. */
export function listPastOccasions({ startDate, anniversaries, today }) {
  const { nextStep, nextYear } = getNextMilestoneNumbers(startDate, today);
  return [
    ...range(1, nextStep).map((stepNumber) => buildDayMilestone(startDate, stepNumber)),
    ...range(1, nextYear).map((count) => buildYearMilestone(startDate, count)),
    ...anniversaries
      .filter(({ deleted, repeatsYearly, date }) => !deleted && !repeatsYearly && date < today)
      .map((anniversary) => buildCustomOccasion(anniversary, anniversary.date)),
  ].sort((first, second) => compareOccasions(second, first));
}
