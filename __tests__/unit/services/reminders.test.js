import { getReminderScheduler } from '../../../services/reminders.js';
import { createTranslator } from '../../../services/translator.js';
import { createFakeNotifications } from '../../support/createFakeNotifications.js';
import { createReminderSources } from '../../support/createReminderSources.js';
import { createAnniversary } from '../../support/recordFactories.js';

const CONCERT = createAnniversary({
  title: 'Concert',
  date: '2026-03-14',
  repeatsYearly: false,
  remindDaysBefore: 3,
});

let notifications;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-01-15T12:00') });
  notifications = createFakeNotifications();
});

function reconcileReminders(anniversaries, language = 'en') {
  return getReminderScheduler(notifications).reconcileReminders(
    createReminderSources(anniversaries),
    createTranslator(language),
  );
}

test.each([
  [0, 'It’s today!'],
  [1, 'Tomorrow · Sat, Mar 14'],
  [30, 'In 30 days · Sat, Mar 14'],
])('remindDaysBefore %i gives the body "%s"', async (remindDaysBefore, body) => {
  await reconcileReminders([{ ...CONCERT, remindDaysBefore }]);

  expect(notifications.listScheduled()).toMatchObject([{ title: 'Concert', body }]);
});

test('a changed date replaces the notification', async () => {
  await reconcileReminders([CONCERT]);

  await reconcileReminders([{ ...CONCERT, date: '2026-05-04' }]);

  expect(notifications.listScheduled()).toMatchObject([
    { triggerAtMs: new Date('2026-05-01T09:00').getTime() },
  ]);
});

test('a language change rewrites the notification', async () => {
  await reconcileReminders([CONCERT]);

  await reconcileReminders([CONCERT], 'ko');

  expect(notifications.listScheduled()).toMatchObject([{ body: '3일 뒤 · 3월 14일 토요일' }]);
});

test('an unchanged reminder is scheduled once', async () => {
  await reconcileReminders([CONCERT]);

  await reconcileReminders([CONCERT]);

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('a notification that failed to schedule is retried by the next call', async () => {
  notifications.scheduleNotification.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(reconcileReminders([CONCERT])).rejects.toThrow('scheduling failed');

  await reconcileReminders([CONCERT]);

  expect(notifications.listScheduled()).toHaveLength(1);
});

test('a cancellation also covers a reconciliation that is still running', async () => {
  await Promise.all([
    reconcileReminders([CONCERT]),
    getReminderScheduler(notifications).cancelReminders(),
  ]);

  expect(notifications.listScheduled()).toEqual([]);
});
