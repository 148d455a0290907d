import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { createBackendError } from '../support/createFakeServer.js';
import { advanceTime, pressControl, renderApp } from '../support/renderApp.js';

const BUTTON_LABEL = 'Sign in with Google';

async function signInWith(signInWithIdToken) {
  await renderApp({ user: null, backend: { signInWithIdToken } });
  await pressControl(BUTTON_LABEL);
}

test('a user with a couple lands on the map', async () => {
  await renderApp({ user: null });

  await pressControl(BUTTON_LABEL);

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a user without a couple lands on pairing', async () => {
  await renderApp({ user: null, members: [] });

  await pressControl(BUTTON_LABEL);

  expect(screen.getByRole('button', { name: 'Start on my own' })).toBeOnTheScreen();
});

test('the button is busy while Firebase has not answered', async () => {
  await signInWith(() => new Promise(() => {}));

  expect(screen.getByRole('button', { name: BUTTON_LABEL })).toBeBusy();
});

test('a sign-in times out after 15 s and offers a retry', async () => {
  await signInWith(() => new Promise(() => {}));

  await advanceTime(15_000);

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test.each([
  ['auth/network-request-failed', /Couldn’t connect/],
  ['auth/user-disabled', /Couldn’t sign you in/],
])('the error %s is explained', async (code, expectedMessage) => {
  await signInWith(() => Promise.reject(createBackendError(code)));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('cancelling the account picker shows no error', async () => {
  const { adapters } = await renderApp({ user: null });
  adapters.identityProvider.requestIdToken.mockResolvedValue(null);

  await pressControl(BUTTON_LABEL);

  expect(screen.getByRole('button', { name: BUTTON_LABEL })).toBeEnabled();
});

test('the language follows the first supported language of the device', async () => {
  const locales = [{ languageCode: 'ja' }, { languageCode: 'ko' }];

  await useLocales.withImplementation(
    () => locales,
    () => renderApp({ user: null }),
  );

  expect(screen.getByRole('button', { name: 'Google 계정으로 로그인' })).toBeOnTheScreen();
});
