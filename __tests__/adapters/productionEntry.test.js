import '../support/mockDeviceModules.js';
import * as Sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { loadEntry } from '../support/loadEntry.js';

const VARIABLE_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'EXPO_PUBLIC_SENTRY_DSN',
];

Object.assign(process.env, Object.fromEntries(VARIABLE_NAMES.map((name) => [name, 'demo-value'])));
const renderEntry = loadEntry(() => require('../../index.js'));

test('index.js renders the sign-in screen without an error', async () => {
  await renderEntry();

  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('index.js names every missing variable', () => {
  Object.assign(process.env, { EXPO_PUBLIC_FIREBASE_APP_ID: '', EXPO_PUBLIC_SENTRY_DSN: '' });

  jest.isolateModules(() => {
    // The error precedes rendering, so the app need not be loaded a second time.
    jest.doMock('../../App.js', () => ({}));

    expect(() => require('../../index.js')).toThrow(
      'environment variables are not set: EXPO_PUBLIC_FIREBASE_APP_ID, EXPO_PUBLIC_SENTRY_DSN;',
    );
    jest.dontMock('../../App.js');
  });
});
