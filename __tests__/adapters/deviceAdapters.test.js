import '../support/mockDeviceModules.js';
import NetInfo from '@react-native-community/netinfo';
import { useIsFocused } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Appearance, NativeModules, Platform } from 'react-native';
import { deviceAdapters } from '../../adapters/deviceAdapters.js';
import { emitAppState } from '../support/emitAppState.js';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn(() => true) }));
jest.mock('expo-document-picker');
jest.mock('expo-location');
jest.mock('expo-sharing');

const { appearance, connectivity, location, maps, sharing } = deviceAdapters;

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the native color scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

describe('connectivity', () => {
  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('the state %j gives isOnline %s', (state, expectedIsOnline) => {
    const onChange = jest.fn();
    const unsubscribe = connectivity.subscribe(onChange);

    NetInfo.addEventListener.mock.lastCall[0](state);
    unsubscribe();

    expect(onChange).toHaveBeenCalledWith(expectedIsOnline);
  });

  test('refreshes on foreground only while subscribed', () => {
    const unsubscribe = connectivity.subscribe(jest.fn());

    emitAppState('active');
    unsubscribe();
    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('location', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('the permission %j is %s', async (permission, expectedStatus) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getPermissionStatus()).toBe(expectedStatus);
  });

  test('a position has lat, lng and accuracyMeters', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 37.5, longitude: 127, accuracy: 12 },
    });

    expect(await location.getCurrentPosition()).toEqual({
      lat: 37.5,
      lng: 127,
      accuracyMeters: 12,
    });
  });

  test('a missing last known position is null', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await location.getLastKnownPosition(60_000)).toBeNull();
  });
});

describe('maps', () => {
  test('without a Google Maps key only iOS has a map', () => {
    expect(maps.isAvailable).toBe(Platform.OS === 'ios');
  });

  test('MapView renders the native map view', () => {
    render(<maps.MapView testID="map" />);

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  test('only Android unmounts a map that loses focus before it is ready', () => {
    useIsFocused.mockReturnValueOnce(false);

    render(<maps.MapView testID="map" />);

    expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  test('a ready map stays mounted when it loses focus', () => {
    render(<maps.MapView testID="map" />);
    fireEvent(screen.getByTestId('map'), 'mapReady');
    useIsFocused.mockReturnValueOnce(false);

    screen.rerender(<maps.MapView testID="map" />);

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

  test('shareFile replaces an earlier file of the same name', async () => {
    const file = { fileName: 'expenses.csv', mimeType: 'text/csv' };
    await sharing.shareFile({ ...file, contents: 'earlier contents' });

    await sharing.shareFile({ ...file, contents: '연남동' });

    expect(await getSharedFile().text()).toBe('연남동');
  });

  test('shareViewImage shares the decoded bytes of the capture', async () => {
    const viewHandle = 1;
    NativeModules.RNViewShot.captureRef.mockResolvedValue(btoa('\x89PNG'));

    await sharing.shareViewImage(viewHandle);

    expect([...(await getSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test('pickFile resolves with the size and text of the picked file', async () => {
    const file = new File(Paths.cache, 'backup.json');
    file.write('{}');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

    const { byteCount, readText } = await sharing.pickFile();

    expect([byteCount, await readText()]).toEqual([2, '{}']);
  });

  test('pickFile resolves with null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await sharing.pickFile()).toBeNull();
  });
});
