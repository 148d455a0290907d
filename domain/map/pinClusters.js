import { clamp } from 'es-toolkit/math';
import Supercluster from 'supercluster';
import {
  areBoundsInside,
  computeBounds,
  computeDistanceMeters,
  getBoundsCenter,
  getLongitudeScale,
  isInBounds,
  padBounds,
} from '../../utils/geometry.js';
import { createRegionAround } from '../../utils/mapRegion.js';
import { getTileSpanDegrees, MAX_ZOOM, TILE_SIZE } from './viewport.js';

// Wide clusters leave the territory visible; close up, only overlapping pins are merged.
const CLUSTER_RADIUS_POINTS = { wide: 60, close: 40 };
const MIN_CLOSE_ZOOM = 14;
// More than a screen's width, so that most pans reuse the index.
const INDEX_MARGIN_TILES = 2;
// Pins this close stay clustered at MAX_ZOOM.
const SAME_SPOT_METERS = 18;
const EXPANSION_MARGIN_SCALE = 2;
// The radius of the selected pin plus that of an ordinary one.
const OVERLAP_DISTANCE_POINTS = 36;

function toFeature(pin) {
  return { properties: pin, geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] } };
}

function indexPinsAround(pins, { bounds, zoom }) {
  const indexedBounds = padBounds(bounds, INDEX_MARGIN_TILES * getTileSpanDegrees(zoom));
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius: zoom >= MIN_CLOSE_ZOOM ? CLUSTER_RADIUS_POINTS.close : CLUSTER_RADIUS_POINTS.wide,
    extent: TILE_SIZE,
  }).load(pins.filter((pin) => isInBounds(pin, indexedBounds)).map(toFeature));
  return { index, indexedBounds };
}

/**
 * Returns `listMarkers(viewport)`, which lists single pins and clusters of
 * `{ id, lat, lng, pinCount, listPins }`. It indexes only the zoom level and the surroundings of the
 * viewport, so a change to `pins` does not cost every level and every pin.
 */
export function createPinClusterer(pins) {
  const levelsByZoom = new Map();

  function getIndex(viewport) {
    const level = levelsByZoom.get(viewport.zoom);
    if (!level || !areBoundsInside(viewport.bounds, level.indexedBounds)) {
      levelsByZoom.set(viewport.zoom, indexPinsAround(pins, viewport));
    }
    return levelsByZoom.get(viewport.zoom).index;
  }

  return function listMarkers({ bounds, zoom }) {
    const { west, south, east, north } = bounds;
    const index = getIndex({ bounds, zoom });
    return index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
      if (!properties.cluster) {
        return properties;
      }
      const [lng, lat] = geometry.coordinates;
      return {
        // Supercluster renumbers every cluster when one pin is added, which would remount them all.
        id: `${properties.point_count}@${lat},${lng}`,
        lat,
        lng,
        pinCount: properties.point_count,
        listPins: () =>
          index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties),
      };
    });
  };
}

/** Omits the `markers` that the larger pin at `location` would partly cover in a viewport. */
export function omitOverlappedMarkers(markers, location, { degreesPerPoint }) {
  const longitudeScale = getLongitudeScale(location.lat);
  return markers.filter(({ lat, lng }) => {
    const distanceDegrees = Math.hypot((lat - location.lat) / longitudeScale, lng - location.lng);
    return distanceDegrees > OVERLAP_DISTANCE_POINTS * degreesPerPoint;
  });
}

/** Returns a region closer than `zoom` that spreads `pins` out, or null if they share one spot. */
export function findExpansionRegion(pins, zoom) {
  const bounds = computeBounds(pins.map(({ lat, lng }) => [lat, lng]));
  const { south, west, north, east } = bounds;
  const diagonalMeters = computeDistanceMeters(
    { lat: south, lng: west },
    { lat: north, lng: east },
  );
  if (zoom >= MAX_ZOOM || diagonalMeters < SAME_SPOT_METERS) {
    return null;
  }
  const spanDegrees = clamp(
    Math.max(north - south, east - west) * EXPANSION_MARGIN_SCALE,
    getTileSpanDegrees(MAX_ZOOM),
    getTileSpanDegrees(zoom + 1),
  );
  return createRegionAround(getBoundsCenter(bounds), spanDegrees);
}
