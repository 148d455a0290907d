import { resolveArea } from './areas/resolveArea.js';
import { findEntryMatchingPlace } from './michelin/michelinEntries.js';

/**
 * Returns the fields of a new place, with its area and Michelin entry resolved and optional fields
 * defaulted. `fields` needs name, category, status, lat, lng, venueId and createdBy.
 */
export function buildPlaceFields(fields) {
  return {
    grade: null,
    stars: null,
    visitedAt: null,
    note: '',
    wasWish: false,
    isWishArea: false,
    ...fields,
    ...resolveArea(fields),
    michelinId: fields.michelinId ?? findEntryMatchingPlace(fields)?.id ?? null,
  };
}
