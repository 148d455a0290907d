// Converts between the app's `{ lat, lng }` and bounds, and the shapes of react-native-maps.
import { getBoundsCenter } from './geometry.js';

export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

export function createRegionAround(location, spanDegrees) {
  return { ...toCoordinate(location), latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

/** Returns the region that shows `bounds`, enlarged by the factor `scale`. */
export function convertBoundsToRegion(bounds, scale = 1) {
  return {
    ...toCoordinate(getBoundsCenter(bounds)),
    latitudeDelta: (bounds.north - bounds.south) * scale,
    longitudeDelta: (bounds.east - bounds.west) * scale,
  };
}

export function convertRegionToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}
