import { findCurrentLocation, POSITION_TIMEOUT_MS } from '../../../services/currentLocation.js';

const POSITION = { lat: 37.5635, lng: 126.9225, accuracyMeters: 10 };

function createLocationAdapter(overrides) {
  return {
    isServiceEnabled: async () => true,
    getPermissionStatus: async () => 'granted',
    requestPermission: jest.fn(async () => 'granted'),
    getCurrentPosition: async () => POSITION,
    ...overrides,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not request a permission that is already granted', async () => {
  const adapter = createLocationAdapter();

  await findCurrentLocation(adapter);

  expect(adapter.requestPermission).not.toHaveBeenCalled();
});

test('requests a permission that is reported as blocked', async () => {
  const adapter = createLocationAdapter({ getPermissionStatus: async () => 'blocked' });

  expect(await findCurrentLocation(adapter)).toHaveProperty('location.lat', POSITION.lat);
});

test('falls back to a recent position after the timeout', async () => {
  const adapter = createLocationAdapter({
    getCurrentPosition: () => new Promise(() => {}),
    getLastKnownPosition: async () => POSITION,
  });

  const result = findCurrentLocation(adapter);
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toHaveProperty('location.lat', POSITION.lat);
});
