import { groupBy } from 'es-toolkit/array';
import { sortByNewestVisit } from '../visits.js';

function listNewestFirst(venues, isIncluded) {
  return sortByNewestVisit(Array.from(venues.values()).filter(isIncluded), ({ place }) => place);
}

/** Lists the visited `venues` that have stars, by stars and then by newest visit. */
export function rankVenues(venues) {
  const ratedVenues = listNewestFirst(venues, ({ stars }) => stars !== null);
  // An object lists integer keys in ascending order.
  return Object.values(groupBy(ratedVenues, ({ stars }) => stars))
    .reverse()
    .flat();
}

/** Lists the visited `venues` that have no stars, by newest visit. */
export function listUnratedVenues(venues) {
  return listNewestFirst(venues, ({ stars, visits }) => stars === null && visits.length > 0);
}
