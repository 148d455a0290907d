import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useOverlayState, useShowToast } from '../../contexts/OverlayContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { useOnForeground } from '../../hooks/useOnForeground.js';
import { usePermissionStatus } from '../../hooks/usePermissionStatus.js';
import { formatOccasionAnnouncement } from '../../services/occasionText.js';
import { getReminderScheduler } from '../../services/reminders.js';
import { countDaysBetween } from '../../utils/calendarDate.js';
import { useDueReminders, useReminderSources } from './useOccasions.js';

function useScheduledReminders() {
  const { i18n } = useTranslation();
  const { notifications, crashReporter } = useAdapters();
  const { status } = usePermissionStatus(notifications);
  const sources = useReminderSources();

  const reconcileReminders = useCallback(() => {
    const scheduler = getReminderScheduler(notifications);
    if (status === 'granted') {
      scheduler.reconcileReminders(sources, i18n).catch(crashReporter.reportError);
    } else if (status !== null) {
      scheduler.cancelReminders().catch(crashReporter.reportError);
    }
  }, [notifications, crashReporter, status, sources, i18n]);

  useEffect(reconcileReminders, [reconcileReminders]);
  // The time zone can change while the app is in the background.
  useOnForeground(reconcileReminders);
}

/** Shows one toast when reminders become due, after any dialog and any toast, which may hold Undo. */
function useReminderToast(onView) {
  const { t, i18n } = useTranslation('reminders');
  const navigation = useNavigation();
  const today = useToday();
  const showToast = useShowToast();
  const hasOverlay = useOverlayState(({ toast, dialogs }) => toast !== null || dialogs.length > 0);
  const [reminders, markAnnounced] = useDueReminders('announcedReminderIds');
  const shouldAnnounce = reminders.length > 0 && !hasOverlay;

  const announceReminders = useEffectEvent(() => {
    markAnnounced(reminders);
    // Together already shows the reminder as a card.
    if (navigation.getCurrentRoute()?.name === 'Together') {
      return;
    }
    const [{ occasion }] = reminders;
    showToast({
      icon: 'notifications',
      message: formatOccasionAnnouncement(occasion, countDaysBetween(today, occasion.date), i18n),
      action: { label: t('view'), onPress: onView },
    });
  });

  useEffect(() => {
    if (shouldAnnounce) {
      announceReminders();
    }
  }, [shouldAnnounce]);
}

/** Schedules notifications, announces due reminders, and opens Together when either is tapped. */
export function ReminderObserver() {
  const navigation = useNavigation();
  const { notifications, crashReporter } = useAdapters();
  const openTogether = useCallback(
    () => navigation.navigate('Tabs', { screen: 'Together' }, { pop: true }),
    [navigation],
  );

  useScheduledReminders();
  useReminderToast(openTogether);
  useEffect(
    () => notifications.subscribeToPresses(openTogether, crashReporter.reportError),
    [notifications, crashReporter, openTogether],
  );
  return null;
}
