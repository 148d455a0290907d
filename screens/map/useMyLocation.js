import { useState } from 'react';
import { STREET_SPAN_DEGREES } from '../../domain/map/selection.js';
import { useCurrentLocation } from '../../hooks/useCurrentLocation.js';
import { createRegionAround } from '../../utils/mapRegion.js';

/** Returns the state of useCurrentLocation, `showMyLocation()` and whether it has ever succeeded. */
export function useMyLocation(moveCamera) {
  const { requestLocation, ...locationState } = useCurrentLocation();
  const [hasLocated, setHasLocated] = useState(false);

  async function showMyLocation() {
    const location = await requestLocation();
    if (location) {
      setHasLocated(true);
      moveCamera(createRegionAround(location, STREET_SPAN_DEGREES));
    }
  }

  return { ...locationState, hasLocated, showMyLocation };
}
