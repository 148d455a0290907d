import { convertBoundsToRegion, createRegionAround } from '../../utils/mapRegion.js';
import { getMainlandBounds } from '../areas/areaCatalog.js';
import { getLocalizedName } from '../areas/areaLabels.js';
import { findMichelinEntry, getEntryDongCode } from '../michelin/michelinEntries.js';
import { createEntryPin, createVenuePin } from './pins.js';

// About 1 km: a point among its neighbouring streets.
const POINT_SPAN_DEGREES = 0.009;
const AREA_MARGIN_SCALE = 1.3;
// The height that a selection's card covers, relative to the height left above it.
const CARD_HEIGHT_RATIOS = { area: 0.6, pin: 2 };

function selectVenue(venue) {
  return { pin: createVenuePin(venue), areaCode: venue.place.dongCode };
}

function selectEntry(michelinId, venues) {
  const linkedVenue = Array.from(venues.values()).find((venue) => venue.michelinId === michelinId);
  if (linkedVenue) {
    return selectVenue(linkedVenue);
  }
  const entry = findMichelinEntry(michelinId);
  return entry && { pin: createEntryPin(entry), areaCode: getEntryDongCode(entry) };
}

/**
 * Resolves a `target` of `{ placeId }`, `{ michelinId }` or `{ areaCode, landmark }` to
 * `{ areaCode, pin, landmark }`. Returns null without a target, or when its place is deleted.
 */
export function resolveSelection(target, { placesById, venues }) {
  if (target?.placeId) {
    const place = placesById.get(target.placeId);
    return place && !place.deleted ? selectVenue(venues.get(place.venueId)) : null;
  }
  if (target?.michelinId) {
    return selectEntry(target.michelinId, venues);
  }
  return target ?? null;
}

/** Returns the map region that shows `selection` above its card. */
export function getSelectionRegion({ areaCode, pin, landmark }) {
  const location = pin ?? landmark;
  const region = location
    ? createRegionAround(location, POINT_SPAN_DEGREES)
    : convertBoundsToRegion(getMainlandBounds(areaCode), AREA_MARGIN_SCALE);
  const cardDegrees = region.latitudeDelta * CARD_HEIGHT_RATIOS[pin ? 'pin' : 'area'];

  return {
    ...region,
    latitude: region.latitude - cardDegrees / 2,
    latitudeDelta: region.latitudeDelta + cardDegrees,
  };
}

/** Returns the target that selects a result of searchLocations. */
export function getSearchResultTarget(result, language) {
  const { id, kind, dongCode, lat, lng } = result;
  switch (kind) {
    case 'place':
      return { placeId: id };
    case 'michelin':
      return { michelinId: id };
    case 'alias':
      return {
        areaCode: dongCode,
        landmark: { name: getLocalizedName(result, language), lat, lng },
      };
    default:
      return { areaCode: id };
  }
}
