import { memoize } from 'es-toolkit/function';
import { getArea } from '../areas/areaCatalog.js';
import { toSearchKey, toWordKeys } from '../search/searchKey.js';

// No search key contains it, so a match cannot span two fields.
const FIELD_SEPARATOR = '\n';

/** A null `category` or `grade` matches every place. */
export const NO_FILTERS = { category: null, grade: null };

export function matchesFilters({ category, grade }, filters) {
  return (
    (filters.category === null || category === filters.category) &&
    (filters.grade === null || grade === filters.grade)
  );
}

const getAreaSearchText = memoize((dongCode) => {
  const { districtCode, regionCode } = getArea(dongCode);
  return [dongCode, districtCode, regionCode]
    .flatMap((areaCode) => [getArea(areaCode).nameKo, getArea(areaCode).nameEn])
    .map((name) => toSearchKey(name))
    .join(FIELD_SEPARATOR);
});

// An edit replaces the record, so a cached text is never stale.
const getPlaceSearchText = memoize(
  ({ name, note, dongCode }) => {
    const areaText = dongCode ? getAreaSearchText(dongCode) : '';
    return [toSearchKey(name), toSearchKey(note), areaText].join(FIELD_SEPARATOR);
  },
  { cache: new WeakMap() },
);

/** Keeps the places that pass `filters` and have every word of `query` in name, note or area. */
export function filterPlaces(places, { filters, query }) {
  const wordKeys = toWordKeys(query);
  return places.filter(
    (place) =>
      matchesFilters(place, filters) &&
      wordKeys.every((wordKey) => getPlaceSearchText(place).includes(wordKey)),
  );
}
