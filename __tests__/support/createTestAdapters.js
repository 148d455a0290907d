import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createFakeConnectivity } from './createFakeConnectivity.js';
import { createFakeNotifications } from './createFakeNotifications.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { LOCATIONS } from './recordFactories.js';
import { USER } from './seedFakeCouple.js';

function mockAsyncFunction(result) {
  return jest.fn().mockResolvedValue(result);
}

function createMaps() {
  const animateToRegion = jest.fn();

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View {...props} />;
  }

  return { MapView, Marker: View, Polygon: View, isAvailable: true, animateToRegion };
}

/** A test picks a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function DatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
DatePicker.isDialog = true;

/** Returns adapters that succeed. Their methods are Jest mocks that a test can change or inspect. */
export function createTestAdapters() {
  const { lat, lng } = LOCATIONS.yeonnam;
  return {
    appearance: { setTheme: jest.fn() },
    DatePicker,
    maps: createMaps(),
    connectivity: createFakeConnectivity(),
    storage: createMemoryStorage(),
    crashReporter: { reportError: jest.fn() },
    identityProvider: {
      requestIdToken: mockAsyncFunction(JSON.stringify(USER)),
      signOut: mockAsyncFunction(),
    },
    location: {
      getPermissionStatus: mockAsyncFunction('undetermined'),
      requestPermission: mockAsyncFunction('granted'),
      isServiceEnabled: mockAsyncFunction(true),
      getCurrentPosition: mockAsyncFunction({ lat, lng, accuracyMeters: 10 }),
      getLastKnownPosition: mockAsyncFunction(null),
      openSettings: mockAsyncFunction(),
    },
    notifications: createFakeNotifications(),
    sharing: {
      openUrl: mockAsyncFunction(),
      copyText: mockAsyncFunction(),
      shareText: mockAsyncFunction(),
      shareFile: mockAsyncFunction(),
      shareViewImage: mockAsyncFunction(),
      pickFile: mockAsyncFunction(null),
    },
  };
}
