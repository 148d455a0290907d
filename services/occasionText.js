// Screens and notifications share this wording. `translator` is an i18next instance.
import { formatCalendarDate } from '../utils/dateFormat.js';

/** Returns the last segment of the translation key for something `dayCount` days away. */
function getTimingKey(dayCount) {
  return ['today', 'tomorrow'][dayCount] ?? 'later';
}

/** Returns "Day 700", "2 years" or the anniversary's own title. */
export function formatOccasionTitle({ kind, count, anniversary }, translator) {
  return kind === 'custom'
    ? anniversary.title
    : translator.t(`together:milestones.${kind}`, { count });
}

/** Returns "In 7 days · Wed, Apr 7" for an occasion that is `dayCount` days away. */
export function formatOccasionTiming(occasion, dayCount, translator) {
  const date = formatCalendarDate(occasion.date, 'weekday', translator.language);
  return translator.t(`reminders:when.${getTimingKey(dayCount)}`, { dayCount, date });
}

/** Returns "Day 700 is in 7 days" for an occasion that is `dayCount` days away. */
export function formatOccasionAnnouncement(occasion, dayCount, translator) {
  const title = formatOccasionTitle(occasion, translator);
  return translator.t(`reminders:announcement.${getTimingKey(dayCount)}`, { dayCount, title });
}
