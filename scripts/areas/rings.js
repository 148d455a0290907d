import polylabel from 'polylabel';
import { getLongitudeScale, METERS_PER_LATITUDE_DEGREE } from '../../utils/geometry.js';

const CIRCLE_VERTEX_COUNT = 12;
const INTERIOR_POINT_PRECISION_DEGREES = 0.00002;

/** Returns each `[start, end]` pair of consecutive vertices. */
export function listEdges(ring) {
  return ring.slice(1).map((end, index) => [ring[index], end]);
}

/** Returns the shoelace area of `ring` in square degrees. */
export function computeRingArea(ring) {
  const doubledArea = listEdges(ring).reduce(
    (sum, [start, end]) => sum + start[0] * end[1] - end[0] * start[1],
    0,
  );
  return Math.abs(doubledArea) / 2;
}

export function createCircleRing({ lat, lng }, radiusMeters) {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / getLongitudeScale(lat);
  const vertices = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return [lat + latRadius * Math.sin(angle), lng + lngRadius * Math.cos(angle)];
  });
  return [...vertices, vertices[0]];
}

/** Returns the `[lat, lng]` inside `polygon` that is farthest from its rings. */
export function findInteriorPoint(polygon) {
  const [lat, lng] = polylabel(polygon, INTERIOR_POINT_PRECISION_DEGREES);
  return [lat, lng];
}
