import { compareVisits } from '../visits.js';

function compareNewestFirst(firstVenue, secondVenue) {
  return compareVisits(secondVenue.place, firstVenue.place);
}

/** Lists the visited `venues` that have stars, by stars and then by newest visit. */
export function rankVenues(venues) {
  return Array.from(venues.values())
    .filter((venue) => venue.stars !== null)
    .sort((first, second) => second.stars - first.stars || compareNewestFirst(first, second));
}

/** Lists the visited `venues` that have no stars, by newest visit. */
export function listUnratedVenues(venues) {
  return Array.from(venues.values())
    .filter((venue) => venue.stars === null && venue.visits.length > 0)
    .sort(compareNewestFirst);
}
