import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import NativeMapView, { Marker, Polygon } from 'react-native-maps';

/**
 * Android detaches an unfocused screen, and a map that is detached before it is ready never draws
 * its markers and polygons. Such a map is unmounted instead, and created anew on return.
 */
function AndroidMapView({ onMapReady, ...props }) {
  const isFocused = useIsFocused();
  const [isReady, setIsReady] = useState(false);

  function handleMapReady(event) {
    setIsReady(true);
    onMapReady?.(event);
  }

  return isFocused || isReady ? <NativeMapView onMapReady={handleMapReady} {...props} /> : null;
}

export const maps = {
  MapView: Platform.OS === 'android' ? AndroidMapView : NativeMapView,
  Marker,
  Polygon,
  // Google's MapView crashes without a key; Apple's needs none.
  isAvailable: Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY),
};
