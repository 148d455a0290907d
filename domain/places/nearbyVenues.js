// `venues` is the Map that domain/venues.js returns, and `location` is `{ lat, lng }`.
import { computeDistanceMeters } from '../../utils/geometry.js';
import { copyEntryFields } from '../michelin/entryWishes.js';
import { findMichelinEntry, MICHELIN_ENTRIES } from '../michelin/michelinEntries.js';
import { toSearchKey } from '../search/searchKey.js';
import { pickVenueValues } from './placeForm.js';

const SAME_VENUE_RADIUS_METERS = 100;
// Wider, because the guide's coordinates can be a block away from the door.
const MICHELIN_LINK_RADIUS_METERS = 300;
const MAX_SUGGESTION_COUNT = 3;

/** Lists the `items` within SAME_VENUE_RADIUS_METERS of `location`, nearest first. */
function listNearbyItems(items, location, getItemLocation) {
  const getDistance = (item) => computeDistanceMeters(location, getItemLocation(item));
  return items
    .filter((item) => getDistance(item) <= SAME_VENUE_RADIUS_METERS)
    .sort((first, second) => getDistance(first) - getDistance(second));
}

/** Returns `{ nearbyVenues, nearbyEntries }`: the venues and unlogged Michelin entries in 100 m. */
export function findNearbyCandidates(venues, location) {
  const allVenues = Array.from(venues.values()).filter(({ place }) => !place.isWishArea);
  const nearbyVenues = listNearbyItems(allVenues, location, ({ place }) => place);
  const nearbyEntries = listNearbyItems(MICHELIN_ENTRIES, location, (entry) => entry).filter(
    (entry) => !nearbyVenues.some(({ michelinId }) => michelinId === entry.id),
  );
  return { nearbyVenues, nearbyEntries };
}

/** Returns the nearest venue with this `name` or `michelinId`, or null. Ignores case and spacing. */
export function findSameVenue({ nearbyVenues }, { name, michelinId }) {
  const nameKey = toSearchKey(name);
  // An empty name and every name of only punctuation share the empty key.
  const hasSameName = ({ place }) =>
    nameKey === '' ? place.name === name.trim() : toSearchKey(place.name) === nameKey;
  const hasSameEntry = (venue) => michelinId !== null && venue.michelinId === michelinId;
  return nearbyVenues.find((venue) => hasSameName(venue) || hasSameEntry(venue)) ?? null;
}

/** Returns the venue values of placeForm.js for a Michelin `entry`. */
export function buildEntryValues(entry, language) {
  const { lat, lng, ...fields } = copyEntryFields(entry, language);
  return { ...fields, location: { lat, lng } };
}

/** Lists the venue values of the nearby candidates whose name contains `partialName`. */
export function listNameSuggestions({ nearbyVenues, nearbyEntries }, partialName, language) {
  const partialKey = toSearchKey(partialName);
  const isMatch = (name) => toSearchKey(name).includes(partialKey);
  return [
    ...nearbyVenues.map(({ place }) => pickVenueValues(place)).filter(({ name }) => isMatch(name)),
    ...nearbyEntries
      .filter(({ nameKo, nameEn }) => isMatch(nameKo) || isMatch(nameEn))
      .map((entry) => buildEntryValues(entry, language)),
  ].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns whether a place at `location` can still be the Michelin entry `michelinId`. */
export function isNearMichelinEntry(location, michelinId) {
  const entry = findMichelinEntry(michelinId);
  return entry !== null && computeDistanceMeters(location, entry) <= MICHELIN_LINK_RADIUS_METERS;
}
