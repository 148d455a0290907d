import { useCallback, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { computeViewport, findRegionAboveCard, getLayerRegion } from '../../domain/map/viewport.js';

const MOVE_DURATION_MS = 450;

/** Returns the settled `viewport`, the functions that move it and the `cameraProps` of the MapView. */
export function useMapCamera(initialLayer) {
  const { width } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const [initialRegion] = useState(() => getLayerRegion(initialLayer));
  const [region, setRegion] = useState(initialRegion);
  const viewport = useMemo(() => computeViewport(region, width), [region, width]);
  const mapRef = useRef(null);
  // Android recreates the native map when its screen reappears, and drops moves until it is ready.
  const pendingRegionRef = useRef(initialRegion);

  const moveCamera = useCallback(
    (nextRegion) => {
      pendingRegionRef.current = nextRegion;
      mapRef.current?.animateToRegion(nextRegion, durationMs);
    },
    [durationMs],
  );

  function revealAboveCard(location) {
    const nextRegion = findRegionAboveCard(location, { region, width });
    if (nextRegion) {
      moveCamera(nextRegion);
    }
  }

  const cameraProps = {
    ref: mapRef,
    initialRegion,
    onMapReady() {
      if (pendingRegionRef.current) {
        mapRef.current.animateToRegion(pendingRegionRef.current, 0);
      }
    },
    onRegionChangeComplete(nextRegion) {
      pendingRegionRef.current = null;
      setRegion(nextRegion);
    },
  };

  return { viewport, moveCamera, revealAboveCard, cameraProps };
}
