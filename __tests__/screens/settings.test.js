import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import { buildCouplePath, buildRecordPath, buildUserPath } from '../../domain/documentPaths.js';
import { createTestAdapters } from '../support/createTestAdapters.js';
import { COUPLE_ID, RECORD_FACTORIES, USER_ID } from '../support/recordFactories.js';
import {
  advanceTime,
  enterText,
  pickDate,
  pressControl,
  renderApp,
  TODAY,
} from '../support/renderApp.js';
import { navigateToSettings } from '../support/screenActions.js';
import { STALLED_WRITES } from '../support/startFakePhone.js';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function openSettings(options) {
  const app = await renderApp(options);
  await navigateToSettings();
  return app;
}

async function saveNickname(text) {
  await pressControl(/Change nickname/);
  await enterText('Nickname', text);
  await pressControl('Save');
}

describe('the nickname', () => {
  test('is saved trimmed and composed', async () => {
    const { server } = await openSettings();

    await saveNickname(` ${'지우'.normalize('NFD')} `);

    expect(server.getDocument(buildUserPath(USER_ID)).nickname).toBe('지우');
  });

  test('is refused beyond 20 characters', async () => {
    await openSettings();

    await saveNickname('a'.repeat(21));

    expect(screen.getByText('Keep it to 20 characters.')).toBeOnTheScreen();
  });

  test('has its error spoken by a screen reader', async () => {
    await openSettings();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await saveNickname('a'.repeat(21));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Keep it to 20 characters.',
    );
  });

  test('stays in its form when the disk is full, and saves on the next attempt', async () => {
    const { adapters, server } = await openSettings();
    jest.spyOn(adapters.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

    await saveNickname('Jiji');
    // An open sheet hides the toast from the accessibility tree; the toast announces itself.
    expect(screen.getByText(/Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();
    await pressControl('Save');

    expect(server.getDocument(buildUserPath(USER_ID)).nickname).toBe('Jiji');
  });
});

test('a toast appears above a keyboard that is already open', async () => {
  const { adapters } = await openSettings();
  const getToastLayer = () =>
    screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  fireEvent(getToastLayer(), 'layout', {
    persist() {},
    nativeEvent: { layout: { y: 0, height: 800 } },
  });
  const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }));
  jest.spyOn(adapters.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

  await saveNickname('Jiji');

  expect(getToastLayer()).toHaveTextContent(/Couldn’t save/);
  expect(getToastLayer()).toHaveStyle({ paddingBottom: 300 });
});

test('a new start date reaches the server', async () => {
  const { server } = await openSettings();

  await pickDate('Our first day', TODAY);

  expect(server.getDocument(buildCouplePath(COUPLE_ID)).startDate).toBe(TODAY);
});

test('choosing Korean translates the open screen', async () => {
  await openSettings();

  await pressControl(/Language/);
  await pressControl('한국어', 'radio');

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

test('choosing a theme applies it to native UI', async () => {
  const { adapters } = await openSettings();

  await pressControl(/Theme/);
  await pressControl(/Dark/, 'radio');

  expect(adapters.appearance.setTheme).toHaveBeenLastCalledWith('dark');
});

test('the dark theme darkens the street map only on iOS', async () => {
  await openSettings();

  await pressControl(/Theme/);
  await pressControl(/Dark/, 'radio');

  const expectedStyle = Platform.select({ ios: 'dark', android: 'light' });
  const map = screen.getByTestId('territory-map', { includeHiddenElements: true });
  expect(map).toHaveProp('userInterfaceStyle', expectedStyle);
});

test('blocked location access links to the system settings', async () => {
  const adapters = createTestAdapters();
  adapters.location.getPermissionStatus.mockResolvedValue('blocked');
  await openSettings({ adapters });

  await pressControl(/Location access/);

  expect(adapters.location.openSettings).toHaveBeenCalled();
});

test('signing out warns about an unsent change', async () => {
  const { adapters } = await openSettings({ backend: STALLED_WRITES });
  act(() => adapters.connectivity.setOnline(false));
  await saveNickname('Jiji');

  await pressControl('Sign out');
  expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
  await pressControl('Sign out anyway');

  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

test('Recently deleted restores a record of every collection', async () => {
  const deletion = { id: 'deleted', deleted: true, updatedAt: Date.parse(TODAY) };
  const records = Object.fromEntries(
    Object.entries(RECORD_FACTORIES).map(([name, createRecord]) => [
      name,
      [createRecord(deletion)],
    ]),
  );
  const { server } = await openSettings({ records });
  await pressControl(/Recently deleted/);

  for (const collection of Object.keys(records)) {
    fireEvent.press(screen.getAllByRole('button', { name: /^Restore / })[0]);
    await advanceTime();
    expect(server.getDocument(buildRecordPath(COUPLE_ID, collection, 'deleted')).deleted).toBe(
      false,
    );
  }

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('About shows the version and credits the guide', async () => {
  await openSettings();

  await pressControl('About Duri');

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText('MICHELIN Guide Seoul & Busan 2026')).toBeOnTheScreen();
});

describe('an error at launch', () => {
  const error = new Error('database is locked');

  function launchWithError() {
    const adapters = createTestAdapters();
    jest.spyOn(adapters.storage, 'getAllKeys').mockRejectedValueOnce(error);
    adapters.storage.setItem('duri:v1:user', JSON.stringify({ userId: USER_ID }));
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    SplashScreen.hide.mockClear();
    return renderApp({ adapters });
  }

  test('is reported once and hides the splash screen', async () => {
    const { adapters } = await launchWithError();

    expect(adapters.crashReporter.reportError.mock.calls).toEqual([[error]]);
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('offers a retry that opens the app', async () => {
    await launchWithError();

    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});
