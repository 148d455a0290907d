import * as Location from 'expo-location';
import { Linking } from 'react-native';

/** Returns `granted`, `undetermined`, `denied`, or `blocked` when the system will not ask again. */
function toPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function toPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

export const location = {
  getPermissionStatus: async () =>
    toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  isServiceEnabled: () => Location.hasServicesEnabledAsync(),

  /** Has no timeout of its own. */
  getCurrentPosition: async () =>
    toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),

  /** Resolves with null when the system has no position newer than `maxAgeMs`. */
  async getLastKnownPosition(maxAgeMs) {
    const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position && toPosition(position);
  },

  openSettings: () => Linking.openSettings(),
};
