import { toSearchKey, toSearchKeys } from '../search/searchKey.js';
import { isVisit, isWish, sortByNewestVisit } from '../visits.js';

/** Returns `searchPlaces(query)`, which matches names and lists visits newest first, then wishes. */
export function createPlaceSearch(places) {
  const candidates = [...sortByNewestVisit(places.filter(isVisit)), ...places.filter(isWish)];
  const nameKeys = toSearchKeys(candidates.map(({ name }) => name));

  return function searchPlaces(query) {
    const queryKey = toSearchKey(query);
    return candidates.filter((_place, index) => nameKeys[index].includes(queryKey));
  };
}
