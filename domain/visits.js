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
