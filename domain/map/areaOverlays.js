import { memoize } from 'es-toolkit/function';
import { SEOUL_REGION_CODE } from '../../constants/areas.js';
import { toCoordinate } from '../../utils/mapRegion.js';
import {
  filterAreaCodesInBounds,
  getAreaPolygons,
  listDistrictCodes,
  listDongCodesInBounds,
  listRegionCodes,
} from '../areas/areaCatalog.js';
import { resolveArea } from '../areas/resolveArea.js';
import { listClaimedDongCodes } from '../claims.js';

// From this zoom the screen spans at most about 12 km, and both layers show every dong.
const MIN_STREET_ZOOM = 12;

export function isStreetZoom(zoom) {
  return zoom >= MIN_STREET_ZOOM;
}

/**
 * Lists the areas to draw in a viewport. Each costs a native view, so the zoomed-out Seoul layer
 * outlines 25 districts instead of several hundred unclaimed dongs.
 */
export function listVisibleAreaCodes({ layer, claims, viewport: { bounds, zoom } }) {
  if (isStreetZoom(zoom)) {
    return listDongCodesInBounds(bounds);
  }
  const areaCodes =
    layer === 'seoul'
      ? [...listDistrictCodes(SEOUL_REGION_CODE), ...listClaimedDongCodes(claims)]
      : listRegionCodes();
  return filterAreaCodesInBounds(areaCodes, bounds);
}

/** Returns the dong or region that the map draws at `location`, or null outside Korea. */
export function findPressedAreaCode(location, { layer, zoom }) {
  const { dongCode, regionCode } = resolveArea(location);
  return layer === 'seoul' || isStreetZoom(zoom) ? dongCode : regionCode;
}

/** Returns one `{ coordinates, holes }` per part of an area, since a Polygon has one outer ring. */
export const listAreaShapes = memoize((areaCode) =>
  getAreaPolygons(areaCode).map((rings) => {
    const [coordinates, ...holes] = rings.map((ring) =>
      ring.map(([lat, lng]) => toCoordinate({ lat, lng })),
    );
    return { coordinates, holes };
  }),
);
