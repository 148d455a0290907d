import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit/function';
import { Linking } from 'react-native';
import { STORAGE_KEY_PREFIX } from '../constants/storage.js';

const CHANNEL_ID = 'reminders';
/** The name of a drawable that app.config.js adds to the Android project. */
const SMALL_ICON = 'notification_icon';
const HAS_REQUESTED_KEY = `${STORAGE_KEY_PREFIX}hasRequestedNotifications`;

async function getPermissionStatus() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before its first prompt as well.
  const hasRequested = (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) !== null;
  return authorizationStatus === AuthorizationStatus.DENIED && hasRequested
    ? 'denied'
    : 'undetermined';
}

// A press that starts the app arrives before anything has subscribed, so it is buffered.
let pressListener = null;
let hasBufferedPress = false;

function emitPress() {
  hasBufferedPress = pressListener === null;
  pressListener?.();
}

async function handleEvent({ type }) {
  if (type === EventType.PRESS) {
    emitPress();
  }
}

// Android runs the background handler without a React tree, so it is registered at import.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

const emitLaunchPress = once(async () => {
  if (await notifee.getInitialNotification()) {
    emitPress();
  }
});

export const notifications = {
  /** Resolves with `granted`, `denied` or `undetermined`. */
  getPermissionStatus,

  async requestPermission() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
    return getPermissionStatus();
  },

  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: (id) => notifee.cancelTriggerNotification(id),

  /** Replaces any notification with the same `id`. Rejects if `triggerAtMs` is not in the future. */
  async scheduleNotification({ id, title, body, triggerAtMs, channelName }) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        ios: { sound: 'default' },
        android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAtMs,
        // An exact alarm needs a permission that Android 14 denies by default.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  /** Calls `onPress` when a notification is tapped, including the tap that started the app. */
  subscribeToPresses(onPress, onError) {
    pressListener = onPress;
    if (hasBufferedPress) {
      emitPress();
    }
    emitLaunchPress().catch(onError);
    return () => {
      pressListener = null;
    };
  },

  openSettings: () => Linking.openSettings(),
};
