import '../support/mockDeviceModules.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { createCrashReporter } from '../../adapters/crashReporter.js';
import { createFirebase } from '../../adapters/firebase.js';
import { createIdentityProvider } from '../../adapters/identityProvider.js';
import { FUNCTIONS_REGION } from '../../constants/backend.js';
import { createTestAdapters } from '../support/createTestAdapters.js';

describe('firebase', () => {
  const firebase = createFirebase({ apiKey: 'api-key', appId: 'app-id', projectId: 'demo-duri' });

  test('Auth restores its user from AsyncStorage', async () => {
    await firebase.auth.authStateReady();

    expect(AsyncStorage.getItem).toHaveBeenCalledWith('firebase:authUser:api-key:[DEFAULT]');
  });

  test('callables use FUNCTIONS_REGION', () => {
    expect(firebase.functions.region).toBe(FUNCTIONS_REGION);
  });
});

describe('identityProvider', () => {
  const { RNGoogleSignin } = NativeModules;
  const clientIds = { webClientId: 'web-client', iosClientId: 'ios-client' };
  const identityProvider = createIdentityProvider(clientIds);

  function rejectSignIn(code) {
    RNGoogleSignin.signIn.mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  test('configures both client ids', () => {
    expect(RNGoogleSignin.configure).toHaveBeenCalledWith(clientIds);
  });

  test('resolves with the ID token', async () => {
    RNGoogleSignin.signIn.mockResolvedValue({ idToken: 'id-token' });

    expect(await identityProvider.requestIdToken()).toBe('id-token');
  });

  test('resolves with null when the user cancels', async () => {
    rejectSignIn(RNGoogleSignin.SIGN_IN_CANCELLED);

    expect(await identityProvider.requestIdToken()).toBeNull();
  });

  test('rejects on any other error', async () => {
    rejectSignIn('NETWORK_ERROR');

    await expect(identityProvider.requestIdToken()).rejects.toThrow('NETWORK_ERROR');
  });
});

describe('crashReporter', () => {
  const { connectivity } = createTestAdapters();
  const crashReporter = createCrashReporter({ dsn: 'test-dsn', connectivity });
  const [options] = Sentry.init.mock.lastCall;
  const event = { message: 'crash' };

  test('names the release after the app version', () => {
    expect(options.release).toBe('duri@1.2.3');
  });

  test('collects no personal data, breadcrumbs or sessions', () => {
    expect(options).toMatchObject({
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
    });
  });

  test.each([
    [true, event],
    [false, null],
  ])('when isOnline is %s, beforeSend returns %j', (isOnline, expectedResult) => {
    connectivity.setOnline(isOnline);

    expect(options.beforeSend(event)).toEqual(expectedResult);
  });

  test('reportError captures the error', () => {
    const error = new Error('write failed');

    crashReporter.reportError(error);

    expect(Sentry.captureException).toHaveBeenCalledWith(error);
  });
});
