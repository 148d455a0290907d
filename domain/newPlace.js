import { resolveArea } from './areas/resolveArea.js';

/**
 * Returns the fields of a new place, with its area resolved and optional fields defaulted.
 * `fields` needs name, category, status, lat, lng, venueId and createdBy.
 */
export function buildPlaceFields(fields) {
  return {
    grade: null,
    stars: null,
    visitedAt: null,
    note: '',
    michelinId: null,
    wasWish: false,
    isWishArea: false,
    ...fields,
    ...resolveArea(fields),
  };
}
