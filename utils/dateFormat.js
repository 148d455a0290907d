import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { RESOURCES } from '../locales/resources.js';
import { parseCalendarDate } from './calendarDate.js';

const DATE_LOCALES = { en: enUS, ko };

/** Formats a calendar date or month with a pattern named under `dates.patterns` in common.json. */
export function formatCalendarDate(calendarDate, patternName, language) {
  const pattern = RESOURCES[language].common.dates.patterns[patternName];
  return format(parseCalendarDate(calendarDate), pattern, { locale: DATE_LOCALES[language] });
}
