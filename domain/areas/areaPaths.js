// Projects areas into one Web Mercator plane, so that a path string is computed once and every
// SVG chooses its part of the plane through its viewBox.
import { memoize } from 'es-toolkit/function';
import { getAreaPolygons } from './areaCatalog.js';

// One unit is about 9 m. An origin in Seoul keeps coordinates exact in 32-bit native renderers.
const UNITS_PER_DEGREE = 10_000;
const ORIGIN = { lat: 37.55, lng: 127 };
const RADIANS_PER_DEGREE = Math.PI / 180;

function toMercatorDegrees(lat) {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

const ORIGIN_MERCATOR_DEGREES = toMercatorDegrees(ORIGIN.lat);

export function projectPoint({ lat, lng }) {
  return {
    x: (lng - ORIGIN.lng) * UNITS_PER_DEGREE,
    y: (ORIGIN_MERCATOR_DEGREES - toMercatorDegrees(lat)) * UNITS_PER_DEGREE,
  };
}

export function unprojectPoint({ x, y }) {
  const mercatorRadians = (ORIGIN_MERCATOR_DEGREES - y / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE;
  return {
    lat: Math.atan(Math.sinh(mercatorRadians)) / RADIANS_PER_DEGREE,
    lng: ORIGIN.lng + x / UNITS_PER_DEGREE,
  };
}

/** Returns the SVG path of `[lat, lng]` rings. Fill it with the even-odd rule. */
export function buildRingsPath(rings) {
  const formatVertex = ([lat, lng]) => {
    const { x, y } = projectPoint({ lat, lng });
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  };
  return rings.map((ring) => `M${ring.map(formatVertex).join('L')}Z`).join('');
}

export const getAreaPath = memoize((areaCode) => buildRingsPath(getAreaPolygons(areaCode).flat()));

/** Returns one path for all of `areaCodes`, which costs one native view instead of one per area. */
export function joinAreaPaths(areaCodes) {
  return areaCodes.map((areaCode) => getAreaPath(areaCode)).join('');
}

/**
 * Centres `bounds` in an SVG of `width` by `height` pixels. Returns its `viewBox`, the
 * `unitsPerPixel` that scales stroke widths, the `visibleBounds` and `toPixels({ lat, lng })`.
 */
export function fitViewport(bounds, { width, height, padding = 0 }) {
  const topLeft = projectPoint({ lat: bounds.north, lng: bounds.west });
  const bottomRight = projectPoint({ lat: bounds.south, lng: bounds.east });
  const unitsPerPixel = Math.max(
    (bottomRight.x - topLeft.x) / (width - 2 * padding),
    (bottomRight.y - topLeft.y) / (height - 2 * padding),
  );
  const viewWidth = width * unitsPerPixel;
  const viewHeight = height * unitsPerPixel;
  const left = (topLeft.x + bottomRight.x - viewWidth) / 2;
  const top = (topLeft.y + bottomRight.y - viewHeight) / 2;
  const { lat: north, lng: west } = unprojectPoint({ x: left, y: top });
  const { lat: south, lng: east } = unprojectPoint({ x: left + viewWidth, y: top + viewHeight });

  return {
    viewBox: `${left} ${top} ${viewWidth} ${viewHeight}`,
    unitsPerPixel,
    visibleBounds: { south, west, north, east },
    toPixels(location) {
      const { x, y } = projectPoint(location);
      return { x: (x - left) / unitsPerPixel, y: (y - top) / unitsPerPixel };
    },
  };
}
