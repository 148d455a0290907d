import { useState } from 'react';
import { useCurrentLocation } from '../../hooks/useCurrentLocation.js';
import { createRegionAround } from '../../utils/mapRegion.js';

// About 2 km: the dongs within walking distance.
const NEARBY_SPAN_DEGREES = 0.024;

/** Returns the state of useCurrentLocation, `showMyLocation()` and whether it has ever succeeded. */
export function useMyLocation(moveCamera) {
  const { requestLocation, ...locationState } = useCurrentLocation();
  const [hasLocated, setHasLocated] = useState(false);

  async function showMyLocation() {
    const location = await requestLocation();
    if (location) {
      setHasLocated(true);
      moveCamera(createRegionAround(location, NEARBY_SPAN_DEGREES));
    }
  }

  return { ...locationState, hasLocated, showMyLocation };
}
