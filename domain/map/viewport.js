import { clamp } from 'es-toolkit/math';
import { getLongitudeScale } from '../../utils/geometry.js';
import { convertBoundsToRegion, convertRegionToBounds } from '../../utils/mapRegion.js';
import { getLayerBounds } from '../claims.js';

export const TILE_SIZE = 256;
export const MAX_ZOOM = 18;

// Overlays extend past the reported region, so that a short pan reveals no gap. The vertical factor
// is larger because Google's region excludes the strips that `mapPadding` reserves.
const OVERSCAN = { horizontal: 1.5, vertical: 2.5 };
const LAYER_MARGIN_SCALE = 1.01;
// On a short phone the map's buttons would otherwise cover Jeju.
const SOUTH_MARGIN_DEGREES = { seoul: 0, korea: 1.4 };
// The height of a pin's card, with room for the pin above it.
const CARD_CLEARANCE_POINTS = 250;

/** Returns the degrees of longitude that one tile spans at `zoom`. */
export function getTileSpanDegrees(zoom) {
  return 360 / 2 ** zoom;
}

/**
 * Returns the integer `zoom`, the `degreesPerPoint` of longitude and the `bounds` to draw overlays
 * in, for a map `width` points wide.
 */
export function computeViewport(region, width) {
  const degreesPerPoint = Math.abs(region.longitudeDelta) / width;
  const tileSpanDegrees = degreesPerPoint * TILE_SIZE;
  return {
    degreesPerPoint,
    zoom: clamp(Math.floor(Math.log2(360 / tileSpanDegrees)), 0, MAX_ZOOM),
    bounds: convertRegionToBounds({
      ...region,
      latitudeDelta: region.latitudeDelta * OVERSCAN.vertical,
      longitudeDelta: Math.abs(region.longitudeDelta) * OVERSCAN.horizontal,
    }),
  };
}

/** Returns the map region that shows all of the `seoul` or `korea` layer. */
export function getLayerRegion(layer) {
  const bounds = getLayerBounds(layer);
  const south = bounds.south - SOUTH_MARGIN_DEGREES[layer];
  return convertBoundsToRegion({ ...bounds, south }, LAYER_MARGIN_SCALE);
}

/** Returns `region` panned until a card no longer covers `lat`, or null if none would. */
export function findRegionAboveCard({ lat }, { region, width }) {
  const degreesPerPoint = (region.longitudeDelta / width) * getLongitudeScale(lat);
  const cardTopLat = convertRegionToBounds(region).south + CARD_CLEARANCE_POINTS * degreesPerPoint;
  return lat < cardTopLat ? { ...region, latitude: region.latitude - (cardTopLat - lat) } : null;
}
