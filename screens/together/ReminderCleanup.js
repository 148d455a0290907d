import { useEffect } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { getReminderScheduler } from '../../services/reminders.js';

/**
 * Cancels every scheduled reminder; mounted while the user is signed out or has no couple.
 * ReminderObserver cannot do this on unmount, because Android also unmounts it on closing the app.
 */
export function ReminderCleanup() {
  const { notifications, crashReporter } = useAdapters();

  useEffect(() => {
    getReminderScheduler(notifications).cancelReminders().catch(crashReporter.reportError);
  }, [notifications, crashReporter]);
  return null;
}
