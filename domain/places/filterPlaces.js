import { memoize } from 'es-toolkit/function';
import { memoizeWeakly } from '../../utils/memoizeWeakly.js';
import { getArea } from '../areas/areaCatalog.js';
import { toSearchKeys, toWordKeys } from '../search/searchKey.js';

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

const listAreaKeys = memoize((areaCode) => {
  const { nameKo, nameEn } = getArea(areaCode);
  return toSearchKeys([nameKo, nameEn]);
});

const getAreaSearchText = memoize((dongCode) => {
  const { districtCode, regionCode } = getArea(dongCode);
  return [dongCode, districtCode, regionCode]
    .flatMap((code) => listAreaKeys(code))
    .join(FIELD_SEPARATOR);
});

const listSearchTexts = memoizeWeakly((places) => {
  const nameKeys = toSearchKeys(places.map(({ name }) => name));
  const noteKeys = toSearchKeys(places.map(({ note }) => note));
  return places.map(({ dongCode }, index) => {
    const areaText = dongCode ? getAreaSearchText(dongCode) : '';
    return [nameKeys[index], noteKeys[index], areaText].join(FIELD_SEPARATOR);
  });
});

/**
 * Keeps the places that pass `filters` and have every word of `query` in name, note or area.
 * `places` must be immutable, because its search keys are cached.
 */
export function filterPlaces(places, { filters, query }) {
  const wordKeys = toWordKeys(query);
  const searchTexts = wordKeys.length > 0 ? listSearchTexts(places) : [];
  return places.filter(
    (place, index) =>
      matchesFilters(place, filters) &&
      wordKeys.every((wordKey) => searchTexts[index].includes(wordKey)),
  );
}
