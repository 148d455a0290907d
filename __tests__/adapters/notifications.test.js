import '../support/mockDeviceModules.js';
import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules, Platform } from 'react-native';

const { NotifeeApiModule } = NativeModules;
const NOTIFICATION = {
  id: 'reminder-1',
  title: 'Day 100',
  body: 'It’s today!',
  triggerAtMs: Date.now() + 3_600_000,
  channelName: 'Reminders',
};

let notifications;

// The adapter registers its event handlers at import, so each test imports it again.
beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  jest.spyOn(notifee, 'onForegroundEvent');
  jest.spyOn(notifee, 'onBackgroundEvent');
  const notifeeExports = require('@notifee/react-native');
  jest.isolateModules(() => {
    jest.doMock('@notifee/react-native', () => notifeeExports);
    ({ notifications } = require('../../adapters/notifications.js'));
  });
});

function setAuthorizationStatus(statusName) {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };
  NotifeeApiModule.getNotificationSettings.mockResolvedValue(settings);
  NotifeeApiModule.requestPermission.mockResolvedValue(settings);
}

function emitEvent(registrationName, type) {
  const [handleEvent] = notifee[registrationName].mock.lastCall;
  return handleEvent({ type, detail: {} });
}

/** Subscribes, runs `action`, unsubscribes, and resolves with the number of presses received. */
async function countPresses(action) {
  const onPress = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(onPress);
  await action?.();
  await new Promise(setImmediate);
  unsubscribe();
  return onPress.mock.calls.length;
}

describe('permission', () => {
  test.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'undetermined'],
  ])('before any request, %s is %s', async (statusName, expectedStatus) => {
    setAuthorizationStatus(statusName);

    expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
  });

  test('after a request, DENIED is denied', async () => {
    setAuthorizationStatus('DENIED');

    await notifications.requestPermission();

    expect(await notifications.getPermissionStatus()).toBe('denied');
  });
});

describe('scheduling', () => {
  test('sets an inexact alarm at triggerAtMs', async () => {
    await notifications.scheduleNotification(NOTIFICATION);

    expect(NotifeeApiModule.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'reminder-1', title: 'Day 100', body: 'It’s today!' },
      {
        timestamp: NOTIFICATION.triggerAtMs,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    ]);
  });

  test('passes the options that the platform needs', async () => {
    const expectedOptions = Platform.select({
      ios: { sound: 'default' },
      android: {
        channelId: 'reminders',
        smallIcon: 'notification_icon',
        pressAction: { launchActivity: 'default' },
      },
    });

    await notifications.scheduleNotification(NOTIFICATION);

    const [notification] = NotifeeApiModule.createTriggerNotification.mock.lastCall;
    expect(notification[Platform.OS]).toMatchObject(expectedOptions);
  });

  test('rejects a triggerAtMs in the past', async () => {
    await expect(
      notifications.scheduleNotification({ ...NOTIFICATION, triggerAtMs: 1 }),
    ).rejects.toThrow('must be in the future');
  });

  test('cancels by id', async () => {
    const nativeMethod = Platform.select({
      ios: NotifeeApiModule.cancelTriggerNotification,
      android: NotifeeApiModule.cancelAllNotificationsWithIds,
    });

    await notifications.cancelNotification('reminder-1');

    expect(nativeMethod.mock.lastCall.flat()).toContain('reminder-1');
  });
});

describe('presses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    '%s reports a press',
    async (registrationName) => {
      expect(await countPresses(() => emitEvent(registrationName, EventType.PRESS))).toBe(1);
    },
  );

  test('a delivery is not a press', async () => {
    expect(await countPresses(() => emitEvent('onBackgroundEvent', EventType.DELIVERED))).toBe(0);
  });

  test('a press before any subscription reaches only the first subscriber', async () => {
    await emitEvent('onBackgroundEvent', EventType.PRESS);

    expect([await countPresses(), await countPresses()]).toEqual([1, 0]);
  });

  test('the press that launched the app reaches only the first subscriber', async () => {
    await NotifeeApiModule.getInitialNotification.withImplementation(
      async () => ({ notification: NOTIFICATION }),
      async () => expect([await countPresses(), await countPresses()]).toEqual([1, 0]),
    );
  });
});
