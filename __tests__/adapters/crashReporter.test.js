import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { connectivity } from '../../adapters/connectivity.js';
import { createCrashReporter } from '../../adapters/crashReporter.js';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { slug: 'duri', version: '1.2.3' } }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const crashReporter = createCrashReporter({ dsn: 'test-dsn', connectivity });
const [sentryOptions] = Sentry.init.mock.lastCall;
const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;

test('the release comes from the app configuration', () => {
  expect(sentryOptions.release).toBe('duri@1.2.3');
});

test('events carry neither personal data nor breadcrumbs', () => {
  expect(sentryOptions).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
});

test('reportError passes the error to Sentry', () => {
  const error = new Error('example');

  crashReporter.reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('in network state %j, whether an event is sent is %s', (networkState, expectedIsSent) => {
  emitNetworkState(networkState);

  expect(sentryOptions.beforeSend({}) !== null).toBe(expectedIsSent);
});
