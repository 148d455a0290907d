// The generated files are parallel arrays, ordered by area code. Rows are parsed on first use.
import { memoize, once } from 'es-toolkit/function';
import {
  DISTRICT_CODE_LENGTH,
  DONG_CODE_LENGTH,
  REGION_CODE_LENGTH,
  SEOUL_REGION_CODE,
} from '../../constants/areas.js';
import areaCodes from '../../data/generated/areaCodes.json' with { type: 'json' };
import areaDetails from '../../data/generated/areaDetails.json' with { type: 'json' };
import encodedPolygons from '../../data/generated/areaPolygons.json' with { type: 'json' };
import { areBoundsOverlapping, computeBounds } from '../../utils/geometry.js';
import { decodePolygons } from './polygonEncoding.js';

const LEVELS_BY_CODE_LENGTH = {
  [REGION_CODE_LENGTH]: 'region',
  [DISTRICT_CODE_LENGTH]: 'district',
  [DONG_CODE_LENGTH]: 'dong',
};

const getIndexesByCode = once(() => new Map(areaCodes.map((code, index) => [code, index])));

function getAreaIndex(areaCode) {
  const areaIndex = getIndexesByCode().get(areaCode);
  if (areaIndex === undefined) {
    throw new RangeError(`areaCode must name a bundled area, received ${areaCode}`);
  }
  return areaIndex;
}

export function isKnownAreaCode(areaCode) {
  return getIndexesByCode().has(areaCode);
}

/** Returns `region`, `district` or `dong`. */
export function getAreaLevel(areaCode) {
  return LEVELS_BY_CODE_LENGTH[areaCode.length];
}

/**
 * Returns `{ code, level, nameKo, nameEn, districtCode, regionCode, isSeoul, lat, lng }`.
 * `lat` and `lng` are a point inside the area; `districtCode` is null for a region.
 */
export const getArea = memoize((code) => {
  const [nameKo, nameEn, lat, lng] = areaDetails[getAreaIndex(code)].split('|');
  const level = getAreaLevel(code);
  const regionCode = code.slice(0, REGION_CODE_LENGTH);
  return {
    code,
    level,
    nameKo,
    nameEn,
    districtCode: level === 'region' ? null : code.slice(0, DISTRICT_CODE_LENGTH),
    regionCode,
    isSeoul: regionCode === SEOUL_REGION_CODE,
    lat: Number(lat),
    lng: Number(lng),
  };
});

/** Returns the area's polygons, largest first, in the format of polygonEncoding.js. */
export const getAreaPolygons = memoize((areaCode) =>
  decodePolygons(encodedPolygons[getAreaIndex(areaCode)]),
);

/** Returns `{ south, west, north, east }`. Districts and regions store theirs to avoid decoding. */
export const getAreaBounds = memoize((areaCode) => {
  if (getAreaLevel(areaCode) === 'dong') {
    return computeBounds(getAreaPolygons(areaCode).flat(2));
  }
  const columns = areaDetails[getAreaIndex(areaCode)].split('|');
  const [south, west, north, east] = columns.slice(-4).map(Number);
  return { south, west, north, east };
});

/** Returns the bounds of the area's largest part, which distant islands do not stretch. */
export const getMainlandBounds = memoize((areaCode) => {
  const [[outerRing]] = getAreaPolygons(areaCode);
  return computeBounds(outerRing);
});

function filterAreaCodes(level, parentCode) {
  return areaCodes.filter((code) => code.startsWith(parentCode) && getAreaLevel(code) === level);
}

export const listRegionCodes = once(() => filterAreaCodes('region', ''));

/** Lists the districts of `regionCode`, or of the whole country when it is omitted. */
export const listDistrictCodes = memoize((regionCode = '') =>
  filterAreaCodes('district', regionCode),
);

/** Lists the dongs of a region or district, or of the whole country when `parentCode` is omitted. */
export const listDongCodes = memoize((parentCode = '') => filterAreaCodes('dong', parentCode));

/** Returns the members of `candidateCodes` whose bounds overlap `bounds`. */
export function filterAreaCodesInBounds(candidateCodes, bounds) {
  return candidateCodes.filter((code) => areBoundsOverlapping(getAreaBounds(code), bounds));
}

export function listDongCodesInBounds(bounds) {
  return filterAreaCodesInBounds(listDistrictCodes(), bounds).flatMap((districtCode) =>
    filterAreaCodesInBounds(listDongCodes(districtCode), bounds),
  );
}
