// `claims` is the Map that domain/claims.js returns.
import { isVisit } from '../visits.js';

/**
 * Returns what a visit in the area would add: `newRegion` (with its dong), `newDong`, or nothing
 * because the area is `claimed` or `abroad`.
 */
export function getClaimEffect(claims, { dongCode, regionCode }) {
  if (dongCode === null) {
    return 'abroad';
  }
  if (claims.has(dongCode)) {
    return 'claimed';
  }
  return claims.has(regionCode) ? 'newDong' : 'newRegion';
}

/** Returns whether `place` is the visit that claimed its dong, or a wish that would claim it. */
export function isInNewDong(claims, place) {
  const claim = claims.get(place.dongCode);
  return isVisit(place) ? claim?.firstPlaceId === place.id : place.dongCode !== null && !claim;
}

/** Lists the codes of the dong and then the region that only `place` claims. */
export function listSoleClaimCodes(claims, place) {
  const areaCodes = isVisit(place) ? [place.dongCode, place.regionCode] : [];
  return areaCodes.filter((areaCode) => claims.get(areaCode)?.visitCount === 1);
}
