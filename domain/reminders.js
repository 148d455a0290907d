// A reminder is `{ id, occasion, daysBefore, date }`, where `date` is the day on which it is due.
import { setHours } from 'date-fns/setHours';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../utils/calendarDate.js';
import { buildCustomOccasion, getNextOccurrence, listUpcomingOccasions } from './milestones.js';

const REMINDER_HOUR = 9;
const MILESTONE_DAYS_BEFORE = [0, 7];
const SCHEDULED_MILESTONE_COUNT = 4;
/** Android keeps 50 scheduled notifications per app, and iOS 64. */
const MAX_SCHEDULED_REMINDERS = 40;

/** Returns the enabled reminders of `occasion`, latest first. */
function listReminders(occasion, { remindsMilestones, remindsAnniversaries }) {
  const buildReminder = (daysBefore) => {
    const date = addCalendarDays(occasion.date, -daysBefore);
    return { id: `${occasion.id}@${date}`, occasion, daysBefore, date };
  };

  if (occasion.kind !== 'custom') {
    return remindsMilestones ? MILESTONE_DAYS_BEFORE.map(buildReminder) : [];
  }
  const { remindDaysBefore } = occasion.anniversary;
  return remindsAnniversaries && remindDaysBefore !== null ? [buildReminder(remindDaysBefore)] : [];
}

// Next year's reminder must arrive even if the app is not opened after this year's.
function appendRepetition(occasion) {
  const { anniversary, date } = occasion;
  const nextDate = anniversary && getNextOccurrence(anniversary, addCalendarDays(date, 1));
  return nextDate ? [occasion, buildCustomOccasion(anniversary, nextDate)] : [occasion];
}

/**
 * Returns the nearest MAX_SCHEDULED_REMINDERS reminders after `nowMs`, each with its `triggerAtMs`.
 * `sources` is `{ startDate, anniversaries, remindsMilestones, remindsAnniversaries }`.
 */
export function listFutureReminders(sources, nowMs) {
  const today = toCalendarDate(nowMs);
  return listUpcomingOccasions({ ...sources, today, milestoneCount: SCHEDULED_MILESTONE_COUNT })
    .flatMap(appendRepetition)
    .flatMap((occasion) => listReminders(occasion, sources))
    .map((reminder) => ({
      ...reminder,
      triggerAtMs: setHours(parseCalendarDate(reminder.date), REMINDER_HOUR).getTime(),
    }))
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs)
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

/** Returns the latest due reminder of each occasion that has not passed, nearest occasion first. */
export function listDueReminders(sources, today) {
  return listUpcomingOccasions({ ...sources, today }).flatMap(
    (occasion) => listReminders(occasion, sources).find(({ date }) => date <= today) ?? [],
  );
}
