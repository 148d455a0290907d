import { useMemo } from 'react';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { createPinClusterer } from '../../domain/map/pinClusters.js';
import { listPins } from '../../domain/map/pins.js';
import { useVenues } from '../../hooks/useRecords.js';
import { useOverlayInput } from './useOverlayInput.js';

/** Returns the pins and clusters in `viewport`, without the selected pin, which is drawn apart. */
export function useMarkers(viewport, selectedPinId) {
  const [includesMichelin] = usePreference('showsMichelinPins');
  const venues = useOverlayInput(useVenues());
  const omittedPinId = useOverlayInput(selectedPinId);
  const pins = useMemo(() => listPins(venues, { includesMichelin }), [venues, includesMichelin]);
  const listMarkers = useMemo(
    () => createPinClusterer(pins.filter(({ id }) => id !== omittedPinId)),
    [pins, omittedPinId],
  );
  return useMemo(() => listMarkers(viewport), [listMarkers, viewport]);
}
