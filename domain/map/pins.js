// A pin is `{ id, lat, lng, venue, entry }`: a venue of the couple, a Michelin entry, or both.
import { getLocalizedName } from '../areas/areaLabels.js';
import { findMichelinEntry, MICHELIN_ENTRIES } from '../michelin/michelinEntries.js';

export function createVenuePin(venue) {
  const { lat, lng } = venue.place;
  return { id: venue.venueId, lat, lng, venue, entry: findMichelinEntry(venue.michelinId) };
}

export function createEntryPin(entry) {
  return { id: entry.id, lat: entry.lat, lng: entry.lng, venue: null, entry };
}

/** Lists a pin per venue and, if `includesMichelin`, per entry that no venue is linked to. */
export function listPins(venues, { includesMichelin }) {
  const venuePins = Array.from(venues.values(), createVenuePin);
  if (!includesMichelin) {
    return venuePins;
  }
  const linkedEntries = new Set(venuePins.map(({ entry }) => entry));
  const unlinkedEntries = MICHELIN_ENTRIES.filter((entry) => !linkedEntries.has(entry));
  return venuePins.concat(unlinkedEntries.map(createEntryPin));
}

export function getPinName({ venue, entry }, language) {
  return venue ? venue.place.name : getLocalizedName(entry, language);
}

/** Returns the target that selects `pin`; see resolveSelection. */
export function getPinTarget({ venue, entry }) {
  return venue ? { placeId: venue.place.id } : { michelinId: entry.id };
}
