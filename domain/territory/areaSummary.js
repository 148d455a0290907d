import { partition, sortBy } from 'es-toolkit/array';
import { getAreaLevel, listDistrictCodes, listDongCodes } from '../areas/areaCatalog.js';
import { formatAreaName } from '../areas/areaLabels.js';
import { sortByProgress } from '../claims.js';
import { compareVisits, isVisit } from '../visits.js';

function isInArea({ dongCode }, areaCode) {
  return dongCode !== null && dongCode.startsWith(areaCode);
}

/** Returns `{ visitCount, firstVisit }` for a dong, district or region. `firstVisit` may be null. */
export function summarizeAreaVisits(places, areaCode) {
  let visitCount = 0;
  let firstVisit = null;
  for (const place of places) {
    if (isVisit(place) && isInArea(place, areaCode)) {
      visitCount += 1;
      if (!firstVisit || compareVisits(place, firstVisit) < 0) {
        firstVisit = place;
      }
    }
  }
  return { visitCount, firstVisit };
}

/** Returns the `{ visits, wishes }` of an area, one place per venue, both newest first. */
export function listAreaPlaces(venues, areaCode) {
  const places = [];
  venues.forEach(({ visits, wish }) => {
    const place = visits.find((visit) => isInArea(visit, areaCode)) ?? wish;
    if (place && isInArea(place, areaCode)) {
      places.push(place);
    }
  });
  const [visits, wishes] = partition(places, isVisit);
  return {
    visits: visits.sort((first, second) => compareVisits(second, first)),
    wishes: wishes.sort((first, second) => second.createdAt - first.createdAt),
  };
}

/**
 * Returns the `{ districtCodes, unclaimedDongCodes, claimedDongCodes }` of a region or district. A
 * region has hundreds of unclaimed dongs, so it lists its districts instead. Dongs are ordered by
 * their name in `language`.
 */
export function listAreaParts(claims, areaCode, language) {
  const dongCodes = sortBy(listDongCodes(areaCode), [(code) => formatAreaName(code, language)]);
  const [claimedDongCodes, unclaimedDongCodes] = partition(dongCodes, (dongCode) =>
    claims.has(dongCode),
  );
  if (getAreaLevel(areaCode) === 'district') {
    return { districtCodes: [], unclaimedDongCodes, claimedDongCodes };
  }
  const districtCodes = sortByProgress(claims, listDistrictCodes(areaCode));
  return { districtCodes, unclaimedDongCodes: [], claimedDongCodes };
}
