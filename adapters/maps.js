import { Platform } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';

export const maps = {
  MapView,
  Marker,
  Polygon,
  // Google's MapView crashes without a key; Apple's needs none.
  isAvailable: Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY),
};
