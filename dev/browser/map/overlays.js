import { createContext, use, useMemo } from 'react';
import { createPortal } from 'react-dom';
import { Image } from 'react-native';
import { buildRingsPath } from '../../../domain/areas/areaPaths.js';
import { fromCoordinate } from '../../../utils/mapRegion.js';
import { getPixelOf } from './camera.js';

/** Holds `{ camera, element }`, where `element` is the HTML layer above the map's SVG. */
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

export function Marker({
  coordinate,
  anchor = { x: 0.5, y: 1 },
  image,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}) {
  const { camera, element } = use(MarkerLayerContext);
  const [x, y] = getPixelOf(camera, fromCoordinate(coordinate));
  const transform = `translate(${x}px, ${y}px) translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`;

  function handleClick(event) {
    event.stopPropagation();
    onPress?.({ nativeEvent: { coordinate } });
  }

  return createPortal(
    <div
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={handleClick}
      style={{ transform, zIndex }}
    >
      {image ? <Image source={image} /> : children}
    </div>,
    element,
  );
}
