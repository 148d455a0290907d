import { describeVenue } from '../venues.js';
import { findMichelinEntry } from './michelinEntries.js';

/**
 * Returns a Map of michelinId to the couple's venue for that entry, in the format of groupVenues.
 * Venues that were logged separately but are linked to one entry are combined.
 */
export function groupEntryVenues(venues) {
  const placesByMichelinId = new Map();
  venues.forEach(({ michelinId, visits, wish }) => {
    if (findMichelinEntry(michelinId)) {
      const places = placesByMichelinId.get(michelinId) ?? [];
      placesByMichelinId.set(michelinId, places.concat(visits, wish ?? []));
    }
  });
  return new Map(
    Array.from(placesByMichelinId, ([michelinId, places]) => [
      michelinId,
      describeVenue(places[0].venueId, places),
    ]),
  );
}

/** `entryVenue` is undefined for an entry that the couple has not logged. */
export function isEntryVisited(entryVenue) {
  return entryVenue !== undefined && entryVenue.visits.length > 0;
}

export function countVisitedEntries(entryVenues) {
  return Array.from(entryVenues.values()).filter(isEntryVisited).length;
}
