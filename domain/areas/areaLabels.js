import { getArea } from './areaCatalog.js';

/** Returns `nameKo` or `nameEn` of an area, a Michelin entry or a search result. */
export function getLocalizedName({ nameKo, nameEn }, language) {
  return language === 'ko' ? nameKo : nameEn;
}

/** `areaCodes` runs from small to large, as English does; Korean addresses run the other way. */
function joinAreaNames(areaCodes, language) {
  // The Set drops the repeated name of Sejong, whose only district is the region itself.
  const names = [...new Set(areaCodes.map((code) => formatAreaName(code, language)))];
  return language === 'ko' ? names.reverse().join(' ') : names.join(', ');
}

function listParentCodes({ level, districtCode, regionCode }) {
  return { dong: [districtCode, regionCode], district: [regionCode], region: [] }[level];
}

/** Formats the name alone: "Yeonnam-dong". */
export function formatAreaName(areaCode, language) {
  return getLocalizedName(getArea(areaCode), language);
}

/** Formats the enclosing areas: "Mapo-gu, Seoul". Returns an empty string for a region. */
export function formatAreaParents(areaCode, language) {
  return joinAreaNames(listParentCodes(getArea(areaCode)), language);
}

/** Formats a unique label, in which Seoul is implied: "Yeonnam-dong, Mapo-gu". */
export function formatAreaLabel(areaCode, language) {
  const area = getArea(areaCode);
  const parentCodes = listParentCodes(area);
  const shownParentCodes = area.isSeoul ? parentCodes.slice(0, -1) : parentCodes;
  return joinAreaNames([areaCode, ...shownParentCodes], language);
}

/** Formats a dong for a list row, with its region unless that is Seoul: "U-dong, Busan". */
export function formatShortDongLabel(dongCode, language) {
  const { isSeoul, regionCode } = getArea(dongCode);
  return joinAreaNames(isSeoul ? [dongCode] : [dongCode, regionCode], language);
}
