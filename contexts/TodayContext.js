import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '../utils/calendarDate.js';

const TodayContext = createContext(null);

export function TodayProvider({ children }) {
  const [today, setToday] = useState(() => toCalendarDate(Date.now()));

  useEffect(() => {
    let midnightTimer;
    function refreshToday() {
      setToday(toCalendarDate(Date.now()));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshToday, startOfTomorrow() - Date.now());
    }
    refreshToday();
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns today's calendar date, which changes at midnight and on return to the foreground. */
export function useToday() {
  return use(TodayContext);
}
