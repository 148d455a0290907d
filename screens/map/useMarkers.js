import { useMemo } from 'react';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { createPinClusterer, omitOverlappedMarkers } from '../../domain/map/pinClusters.js';
import { listPins } from '../../domain/map/pins.js';
import { useVenues } from '../../hooks/useRecords.js';
import { useOverlayInput } from './useOverlayInput.js';

/** Returns the pins and clusters in `viewport`, clear of `selectedPin`, which is drawn apart. */
export function useMarkers(viewport, selectedPin) {
  const [includesMichelin] = usePreference('showsMichelinPins');
  const venues = useOverlayInput(useVenues());
  const omittedPinId = useOverlayInput(selectedPin?.id);
  const pins = useMemo(() => listPins(venues, { includesMichelin }), [venues, includesMichelin]);
  const listMarkers = useMemo(
    () => createPinClusterer(pins.filter(({ id }) => id !== omittedPinId)),
    [pins, omittedPinId],
  );
  const markers = useMemo(() => listMarkers(viewport), [listMarkers, viewport]);
  return useMemo(
    () => (selectedPin ? omitOverlappedMarkers(markers, selectedPin, viewport) : markers),
    [markers, selectedPin, viewport],
  );
}
