import { useMemo } from 'react';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { listDueReminders } from '../../domain/reminders.js';
import { useCouple } from '../../hooks/useCouple.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Returns a memoized `{ startDate, anniversaries, today }` for domain/milestones.js. */
export function useOccasionSources() {
  const { startDate } = useCouple().couple;
  const anniversaries = useRecords('anniversaries');
  const today = useToday();
  return useMemo(() => ({ startDate, anniversaries, today }), [startDate, anniversaries, today]);
}

/** Returns the occasion sources with this phone's reminder toggles, for domain/reminders.js. */
export function useReminderSources() {
  const sources = useOccasionSources();
  const [remindsMilestones] = usePreference('remindsMilestones');
  const [remindsAnniversaries] = usePreference('remindsAnniversaries');
  return useMemo(
    () => ({ ...sources, remindsMilestones, remindsAnniversaries }),
    [sources, remindsMilestones, remindsAnniversaries],
  );
}

/**
 * Returns `[reminders, excludeReminders]`: the due reminders whose ids are not in the preference
 * `preferenceName`, and a function that adds the ids of a list of reminders to it.
 */
export function useDueReminders(preferenceName) {
  const sources = useReminderSources();
  const [excludedIds, setExcludedIds] = usePreference(preferenceName);
  const dueReminders = useMemo(() => listDueReminders(sources, sources.today), [sources]);

  function excludeReminders(reminders) {
    // Ids that are no longer due are dropped, which keeps the preference small.
    const excludedReminders = dueReminders.filter(({ id }) => excludedIds.includes(id));
    setExcludedIds([...excludedReminders, ...reminders].map(({ id }) => id));
  }

  return [dueReminders.filter(({ id }) => !excludedIds.includes(id)), excludeReminders];
}
