import { addCalendarDays } from '../../utils/calendarDate.js';
import { buildSampleMetadata } from './sampleMetadata.js';

const SAMPLE_ANNIVERSARIES = [
  { title: 'Minjun’s birthday', daysFromToday: 12, repeatsYearly: true, remindDaysBefore: 7 },
  { title: 'Jiwoo’s birthday', daysFromToday: 203, repeatsYearly: true, remindDaysBefore: 7 },
  { title: 'Our first trip', daysFromToday: -480, repeatsYearly: true, remindDaysBefore: 0 },
  {
    title: 'Meeting the parents',
    daysFromToday: -75,
    repeatsYearly: false,
    remindDaysBefore: null,
  },
];

export function buildSampleAnniversaries({ today, startDate, memberIds }) {
  return SAMPLE_ANNIVERSARIES.map(({ daysFromToday, ...fields }, index) => ({
    ...buildSampleMetadata({ id: `anniversary-${index}`, date: startDate, userId: memberIds[0] }),
    ...fields,
    date: addCalendarDays(today, daysFromToday),
  }));
}
