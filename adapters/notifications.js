import notifee, { AlarmType, AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { Linking } from 'react-native';

const CHANNEL_ID = 'reminders';

function toPermissionStatus({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export const notifications = {
  getPermissionStatus: async () => toPermissionStatus(await notifee.getNotificationSettings()),
  requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: (id) => notifee.cancelTriggerNotification(id),

  async scheduleNotification({ id, title, body, triggerAtMs, channelName }) {
    const channelId = await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    await notifee.createTriggerNotification(
      { id, title, body, android: { channelId, pressAction: { id: 'default' } } },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAtMs,
        // An exact alarm needs a permission that Android 14 denies by default.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  openSettings: () => Linking.openSettings(),
};
