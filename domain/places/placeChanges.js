// Converts the validated values of placeForm.js to record fields.
import { pick, pickBy } from 'es-toolkit/object';
import { resolveArea } from '../areas/resolveArea.js';

const VISIT_FIELD_NAMES = ['visitedAt', 'grade', 'stars'];
const LOCATION_FIELD_NAMES = ['lat', 'lng', 'isWishArea'];
const VENUE_FIELD_NAMES = [
  'name',
  'category',
  'michelinId',
  'lat',
  'lng',
  'dongCode',
  'regionCode',
];

/** Omits the visit's fields for a wish, so a new wish has none and a former visit keeps its own. */
export function convertToPlaceFields(values) {
  return {
    ...pick(values, ['name', 'category', 'status', 'note', 'michelinId']),
    ...pick(values.location, LOCATION_FIELD_NAMES),
    ...(values.status === 'visited' && pick(values, VISIT_FIELD_NAMES)),
  };
}

/** Returns only the fields in which `values` differ from `place`, with those derived from them. */
export function computePlaceChanges(place, values) {
  const fields = convertToPlaceFields(values);
  const changes = pickBy(fields, (value, fieldName) => value !== place[fieldName]);
  const hasMoved = 'lat' in changes || 'lng' in changes;
  return {
    ...changes,
    ...(hasMoved && { ...pick(fields, LOCATION_FIELD_NAMES), ...resolveArea(fields) }),
    ...(changes.status === 'visited' && { wasWish: true }),
  };
}

/** Returns the part of `changes` that applies to every record of the same venue. */
export function pickVenueChanges(changes) {
  return pick(changes, VENUE_FIELD_NAMES);
}
