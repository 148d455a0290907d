// The pin picker's pin is the centre of its map region.
import { maxBy } from 'es-toolkit/array';
import { createRegionAround } from '../../utils/mapRegion.js';
import { getArea, getMainlandBounds } from '../areas/areaCatalog.js';
import { resolveArea } from '../areas/resolveArea.js';
import { getLayerRegion } from '../map/viewport.js';

// About 650 m, which shows single buildings.
const PIN_SPAN_DEGREES = 0.006;
const AREA_MARGIN_SCALE = 1.3;

/** Returns a region that is centred on `location` and about as large as the area `areaCode`. */
function createAreaRegion(location, areaCode) {
  const { south, west, north, east } = getMainlandBounds(areaCode);
  const spanDegrees = Math.max(north - south, east - west) * AREA_MARGIN_SCALE;
  return createRegionAround(location, Math.max(spanDegrees, PIN_SPAN_DEGREES));
}

/** Returns the region for a `location` of placeForm.js: its street, or its dong if inexact. */
export function getLocationRegion(location) {
  const { dongCode } = resolveArea(location);
  return dongCode && (location.isApproximate || location.isWishArea)
    ? createAreaRegion(location, dongCode)
    : createRegionAround(location, PIN_SPAN_DEGREES);
}

/** Returns the region for a form without a location: the district logged last, or else Seoul. */
export function getDefaultRegion(places) {
  const placesInKorea = places.filter(({ dongCode }) => dongCode !== null);
  const latestPlace = maxBy(placesInKorea, ({ createdAt }) => createdAt);
  return latestPlace
    ? createAreaRegion(latestPlace, getArea(latestPlace.dongCode).districtCode)
    : getLayerRegion('seoul');
}

/** Returns the region for a `dong`, `district` or `alias` result of searchLocations. */
export function getAreaResultRegion(result) {
  return createAreaRegion(result, result.id);
}
