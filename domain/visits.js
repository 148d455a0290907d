import { groupBy } from 'es-toolkit/array';
import { compareStrings } from '../utils/text.js';

export function isVisit(place) {
  return place.status === 'visited' && !place.deleted;
}

export function isWish(place) {
  return place.status === 'wish' && !place.deleted;
}

/** Orders visits oldest first. Ties break by creation time and id, so both phones agree. */
export function compareVisits(first, second) {
  return (
    compareStrings(first.visitedAt, second.visitedAt) ||
    first.createdAt - second.createdAt ||
    compareStrings(first.id, second.id)
  );
}

/**
 * Returns `items` in the reverse order of compareVisits. Grouping them by day first replaces most
 * comparator calls, which Hermes interprets, with a native sort of the dates.
 */
export function sortByNewestVisit(items, getVisit = (item) => item) {
  const itemsByDate = groupBy(items, (item) => getVisit(item).visitedAt);
  const compareNewestFirst = (first, second) => compareVisits(getVisit(second), getVisit(first));
  return Object.keys(itemsByDate)
    .sort()
    .reverse()
    .flatMap((date) => itemsByDate[date].sort(compareNewestFirst));
}
