// Replaces the native modules behind adapters/. Where possible only the native half is replaced, so
// that each library's own argument validation runs. Import this before any adapter.
import { NativeModules } from 'react-native';

function createNativeModule(methodNames, constants = {}) {
  return {
    ...Object.fromEntries(methodNames.map((name) => [name, jest.fn(async () => null)])),
    ...constants,
    getConstants: () => constants,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}

Object.assign(NativeModules, {
  NotifeeApiModule: createNativeModule(
    [
      'cancelAllNotificationsWithIds',
      'cancelTriggerNotification',
      'createChannel',
      'createTriggerNotification',
      'getInitialNotification',
      'getNotificationSettings',
      'getTriggerNotificationIds',
      'requestPermission',
    ],
    { ANDROID_API_LEVEL: 36 },
  ),
  RNCDatePicker: createNativeModule(['open']),
  RNCMaterialDatePicker: createNativeModule([]),
  RNCMaterialTimePicker: createNativeModule([]),
  RNCTimePicker: createNativeModule([]),
  RNGoogleSignin: createNativeModule(['configure', 'playServicesAvailable', 'signIn', 'signOut'], {
    SIGN_IN_CANCELLED: 'SIGN_IN_CANCELLED',
  }),
  RNMapsAirModule: createNativeModule([]),
});
NativeModules.NotifeeApiModule.getTriggerNotificationIds.mockResolvedValue([]);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The JavaScript halves of these two libraries make network requests.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { slug: 'duri', version: '1.2.3', hostUri: '127.0.0.1:8081' } },
}));
