import { toSearchKey } from '../search/searchKey.js';
import { compareVisits, isVisit, isWish } from '../visits.js';

/** Returns `searchPlaces(query)`, which matches names and lists visits newest first, then wishes. */
export function createPlaceSearch(places) {
  const newestVisits = places.filter(isVisit).sort(compareVisits).reverse();
  const candidates = [...newestVisits, ...places.filter(isWish)].map((place) => ({
    place,
    nameKey: toSearchKey(place.name),
  }));

  return function searchPlaces(query) {
    const queryKey = toSearchKey(query);
    return candidates.filter(({ nameKey }) => nameKey.includes(queryKey)).map(({ place }) => place);
  };
}
