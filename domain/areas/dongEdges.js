// Geometric tests against one dong. Its edges are grouped into latitude bands on first use, so a
// test reads only the few edges near the point. Loops are indexed because Hermes interprets them.
import encodedPolygons from '../../data/generated/areaPolygons.json' with { type: 'json' };
import { getLongitudeScale, METERS_PER_LATITUDE_DEGREE } from '../../utils/geometry.js';
import { decodePolygons } from './polygonEncoding.js';

const BANDS_PER_DEGREE = 500;
const NO_EDGES = [];
const edgeBandsByAreaIndex = new Array(encodedPolygons.length).fill(null);

function getBand(lat) {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

function groupEdgesByBand(areaIndex) {
  const edgesByBand = new Map();
  for (const ring of decodePolygons(encodedPolygons[areaIndex]).flat()) {
    for (let index = 1; index < ring.length; index += 1) {
      const start = ring[index - 1];
      const end = ring[index];
      const edge = { startLat: start[0], startLng: start[1], endLat: end[0], endLng: end[1] };
      const lastBand = getBand(Math.max(edge.startLat, edge.endLat));
      for (let band = getBand(Math.min(edge.startLat, edge.endLat)); band <= lastBand; band += 1) {
        const edges = edgesByBand.get(band) ?? [];
        edges.push(edge);
        edgesByBand.set(band, edges);
      }
    }
  }
  return edgesByBand;
}

function getBandEdges(areaIndex, band) {
  edgeBandsByAreaIndex[areaIndex] ??= groupEdgesByBand(areaIndex);
  return edgeBandsByAreaIndex[areaIndex].get(band) ?? NO_EDGES;
}

/** Casts a ray eastwards. The even-odd rule over all rings covers holes and multi-part dongs. */
export function containsPoint(areaIndex, lat, lng) {
  const edges = getBandEdges(areaIndex, getBand(lat));
  let isInside = false;
  for (let index = 0; index < edges.length; index += 1) {
    const { startLat, startLng, endLat, endLng } = edges[index];
    if (startLat > lat !== endLat > lat) {
      const crossingLng = startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
      if (crossingLng > lng) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

function computeEdgeDistanceDegrees(edge, lat, lng, longitudeScale) {
  const startX = (edge.startLng - lng) * longitudeScale;
  const startY = edge.startLat - lat;
  const deltaX = (edge.endLng - edge.startLng) * longitudeScale;
  const deltaY = edge.endLat - edge.startLat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(startX + fraction * deltaX, startY + fraction * deltaY);
}

/** Returns the distance to the dong's boundary. A result above `maxMeters` is not exact. */
export function computeBoundaryDistanceMeters(areaIndex, lat, lng, maxMeters) {
  const maxDegrees = maxMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeScale = getLongitudeScale(lat);
  const lastBand = getBand(lat + maxDegrees);
  let degrees = Infinity;
  for (let band = getBand(lat - maxDegrees); band <= lastBand; band += 1) {
    for (const edge of getBandEdges(areaIndex, band)) {
      degrees = Math.min(degrees, computeEdgeDistanceDegrees(edge, lat, lng, longitudeScale));
    }
  }
  return degrees * METERS_PER_LATITUDE_DEGREE;
}
