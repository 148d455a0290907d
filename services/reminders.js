import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { listFutureReminders } from '../domain/reminders.js';
import { memoizeWeakly } from '../utils/memoizeWeakly.js';
import { createTaskQueue } from '../utils/taskQueue.js';
import { formatOccasionTiming, formatOccasionTitle } from './occasionText.js';

function buildNotification({ id, occasion, daysBefore, triggerAtMs }, translator) {
  return {
    id,
    title: formatOccasionTitle(occasion, translator),
    body: formatOccasionTiming(occasion, daysBefore, translator),
    triggerAtMs,
    channelName: translator.t('reminders:title'),
  };
}

function createReminderScheduler(notifications) {
  const enqueueTask = createTaskQueue();
  // Empty at launch, so everything is scheduled again: Android drops alarms on a force stop.
  const lastScheduledById = new Map();

  async function replaceNotifications(expectedNotifications) {
    const scheduledIds = await notifications.listScheduledIds();
    const expectedIds = expectedNotifications.map(({ id }) => id);

    for (const id of difference(scheduledIds, expectedIds)) {
      await notifications.cancelNotification(id);
    }
    for (const notification of expectedNotifications) {
      const { id } = notification;
      if (!scheduledIds.includes(id) || !isEqual(lastScheduledById.get(id), notification)) {
        await notifications.scheduleNotification(notification);
        lastScheduledById.set(id, notification);
      }
    }
  }

  return {
    /** Makes the scheduled notifications equal to the future reminders of `sources`. */
    reconcileReminders: (sources, translator) =>
      enqueueTask(() => {
        // The clock is read inside the task, because a trigger in the past is rejected.
        const reminders = listFutureReminders(sources, Date.now());
        return replaceNotifications(
          reminders.map((reminder) => buildNotification(reminder, translator)),
        );
      }),

    cancelReminders: () => enqueueTask(() => replaceNotifications([])),
  };
}

/** Returns the one scheduler of the `notifications` adapter. Its calls run in order. */
export const getReminderScheduler = memoizeWeakly(createReminderScheduler);
