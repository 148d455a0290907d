import { orderBy } from 'es-toolkit/array';
import { KOREA_BOUNDS, SEOUL_REGION_CODE } from '../constants/areas.js';
import {
  getAreaBounds,
  getAreaLevel,
  listDongCodes,
  listRegionCodes,
} from './areas/areaCatalog.js';
import { compareVisits, isVisit } from './visits.js';

export const LAYERS = ['seoul', 'korea'];

/**
 * Returns a Map of dong or region code to `{ areaCode, firstPlaceId, firstVisitedAt, visitCount }`
 * for every area that has a non-deleted visit.
 */
export function computeClaims(places) {
  const tallies = new Map();

  function countVisit(areaCode, visit) {
    const tally = tallies.get(areaCode);
    if (!tally) {
      tallies.set(areaCode, { firstVisit: visit, visitCount: 1 });
      return;
    }
    tally.visitCount += 1;
    if (compareVisits(visit, tally.firstVisit) < 0) {
      tally.firstVisit = visit;
    }
  }

  for (const place of places) {
    if (isVisit(place) && place.dongCode) {
      countVisit(place.dongCode, place);
      countVisit(place.regionCode, place);
    }
  }

  const claims = new Map();
  tallies.forEach(({ firstVisit, visitCount }, areaCode) => {
    claims.set(areaCode, {
      areaCode,
      firstPlaceId: firstVisit.id,
      firstVisitedAt: firstVisit.visitedAt,
      visitCount,
    });
  });
  return claims;
}

export function listClaimedDongCodes(claims) {
  return Array.from(claims.keys()).filter((areaCode) => getAreaLevel(areaCode) === 'dong');
}

/** Returns `{ claimedCount, totalCount, ratio }` for `areaCodes`. */
export function computeProgress(claims, areaCodes) {
  const claimedCount = areaCodes.filter((areaCode) => claims.has(areaCode)).length;
  return { claimedCount, totalCount: areaCodes.length, ratio: claimedCount / areaCodes.length };
}

/** Orders districts or regions by the share of their dongs that is claimed, highest first. */
export function sortByProgress(claims, areaCodes) {
  const areas = areaCodes.map((areaCode) => ({
    areaCode,
    ratio: computeProgress(claims, listDongCodes(areaCode)).ratio,
  }));
  return orderBy(areas, ['ratio', 'areaCode'], ['desc', 'asc']).map(({ areaCode }) => areaCode);
}

/** Lists the areas that a layer counts: Seoul's dongs for `seoul`, the regions for `korea`. */
export function listLayerAreaCodes(layer) {
  return layer === 'seoul' ? listDongCodes(SEOUL_REGION_CODE) : listRegionCodes();
}

export function getLayerBounds(layer) {
  return layer === 'seoul' ? getAreaBounds(SEOUL_REGION_CODE) : KOREA_BOUNDS;
}

/** Returns the shade step of `claim`: 0 when undefined, 1 for one visit, 2 for 2 to 4, else 3. */
export function getShadeStep(claim) {
  const visitCount = claim?.visitCount ?? 0;
  return visitCount >= 5 ? 3 : Math.min(visitCount, 2);
}

/** Returns `{ dongCode, regionCode, isNewRegion }`, or null unless `place` claims a new dong. */
export function findNewClaim(place, previousClaims) {
  const { dongCode, regionCode } = place;
  if (!isVisit(place) || !dongCode || previousClaims.has(dongCode)) {
    return null;
  }
  return { dongCode, regionCode, isNewRegion: !previousClaims.has(regionCode) };
}
