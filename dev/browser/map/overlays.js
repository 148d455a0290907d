import { createContext, use, useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { buildRingsPath } from '../../../domain/areas/areaPaths.js';
import { fromCoordinate, toCoordinate } from '../../../utils/mapRegion.js';
import { getPixelOf } from './camera.js';

/** Connects a Marker to its MapView. Its `element` is the HTML layer above the map's SVG. */
export const MarkerLayerContext = createContext(null);

export function Polygon({ coordinates, holes, fillColor, strokeColor, strokeWidth, testID }) {
  const path = useMemo(() => {
    const rings = [coordinates, ...(holes ?? [])];
    return buildRingsPath(
      rings.map((ring) => ring.map(({ latitude, longitude }) => [latitude, longitude])),
    );
  }, [coordinates, holes]);

  return (
    <path
      className="map-polygon"
      data-testid={testID}
      d={path}
      fill={fillColor}
      stroke={strokeColor}
      strokeWidth={strokeWidth}
    />
  );
}

export function Marker({ identifier, coordinate, anchor, zIndex, accessibilityLabel, children }) {
  const { camera, element, onMarkerPress, setMarkerLocations } = use(MarkerLayerContext);
  const { lat, lng } = fromCoordinate(coordinate);
  const [x, y] = getPixelOf(camera, { lat, lng });
  const transform = `translate(${x}px, ${y}px) translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`;

  // Labels avoid the registered locations.
  useEffect(() => {
    const location = { lat, lng };
    setMarkerLocations((locations) => [...locations, location]);
    return () => setMarkerLocations((locations) => locations.filter((other) => other !== location));
  }, [lat, lng, setMarkerLocations]);

  function handleClick(event) {
    event.stopPropagation();
    onMarkerPress?.({ nativeEvent: { id: identifier, coordinate } });
  }

  return createPortal(
    <div
      className="map-marker"
      role={identifier ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={handleClick}
      style={{ transform, zIndex }}
    >
      {children}
    </div>,
    element,
  );
}

/** The dot of `showsUserLocation`, at the position of the location stand-in. */
export function UserLocationMarker() {
  const { position } = window.previewLocation;
  return (
    position && (
      <Marker
        coordinate={toCoordinate(position)}
        anchor={{ x: 0.5, y: 0.5 }}
        accessibilityLabel="Current position"
      >
        <div className="map-user-location" />
      </Marker>
    )
  );
}
