import { parseCalendarDate } from '../../utils/calendarDate.js';

/** Returns the metadata of a record that `userId` saved at the start of the calendar date `date`. */
export function buildSampleMetadata({ id, date, userId }) {
  const savedAtMs = parseCalendarDate(date).getTime();
  return { id, createdAt: savedAtMs, updatedAt: savedAtMs, updatedBy: userId, deleted: false };
}
