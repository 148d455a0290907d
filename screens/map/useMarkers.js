import { useMemo } from 'react';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { createPinClusterer } from '../../domain/map/pinClusters.js';
import { listPins } from '../../domain/map/pins.js';
import { useVenues } from '../../hooks/useRecords.js';
import { useOverlayInput } from './useOverlayInput.js';

/** Returns the pins and clusters in `viewport`. */
export function useMarkers(viewport) {
  const [includesMichelin] = usePreference('showsMichelinPins');
  const venues = useOverlayInput(useVenues());
  const listMarkers = useMemo(
    () => createPinClusterer(listPins(venues, { includesMichelin })),
    [venues, includesMichelin],
  );
  return useMemo(() => listMarkers(viewport), [listMarkers, viewport]);
}
