// An area is a list of polygons. A polygon is its outer ring followed by its holes, and a ring is
// a closed list of [lat, lng] vertices. Neither separator occurs in the polyline alphabet.
import polyline from '@mapbox/polyline';

const POLYGON_SEPARATOR = ';';
const RING_SEPARATOR = ' ';

export function encodePolygons(polygons) {
  return polygons
    .map((rings) => rings.map((ring) => polyline.encode(ring)).join(RING_SEPARATOR))
    .join(POLYGON_SEPARATOR);
}

export function decodePolygons(encodedPolygons) {
  return encodedPolygons
    .split(POLYGON_SEPARATOR)
    .map((polygon) => polygon.split(RING_SEPARATOR).map((ring) => polyline.decode(ring)));
}
