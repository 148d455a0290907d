import { useCallback } from 'react';
import { useLanguage } from '../contexts/LanguageContext.js';
import { useToday } from '../contexts/TodayContext.js';
import { formatCalendarDate } from '../utils/dateFormat.js';

/** Returns `formatDate(calendarDate, patternName)`. By default it omits only the current year. */
export function useFormatDate() {
  const language = useLanguage();
  const currentYear = useToday().slice(0, 4);

  return useCallback(
    (calendarDate, patternName) => {
      const defaultPatternName = calendarDate.startsWith(currentYear) ? 'monthDay' : 'full';
      return formatCalendarDate(calendarDate, patternName ?? defaultPatternName, language);
    },
    [currentYear, language],
  );
}
