import { useAccountState } from '../contexts/SessionContext.js';
import { useToday } from '../contexts/TodayContext.js';
import { countDaysTogether } from '../domain/milestones.js';
import { selectCouple } from '../services/account/selectors.js';

/** Returns `{ dayCount, shortLabel }`: 612 and `D+612`, or -3 and `D-3` before the start date. */
export function useDayCount() {
  const startDate = useAccountState((state) => selectCouple(state)?.startDate);
  const dayCount = countDaysTogether(startDate, useToday());
  return { dayCount, shortLabel: dayCount > 0 ? `D+${dayCount}` : `D${dayCount}` };
}
