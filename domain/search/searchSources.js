// A source is a list of searchable rows: `{ rank, maxResultCount, getTable(keyType),
// isInArea(rowIndex, areaCode), getDeduplicationKey(rowIndex), buildResult(rowIndex) }`.
// Among equally good matches, those of the source with the lower rank come first.
import { once } from 'es-toolkit/function';
import aliases from '../../data/areaAliases.json' with { type: 'json' };
import searchIndex from '../../data/generated/searchIndex.json' with { type: 'json' };
import { memoizeWeakly } from '../../utils/memoizeWeakly.js';
import { getArea } from '../areas/areaCatalog.js';
import { findMichelinEntry } from '../michelin/michelinEntries.js';
import { buildKeyTable } from './keyTable.js';
import { toInitials, toKeystrokes } from './searchKey.js';

export const MAX_RESULT_COUNT = 20;
// Leaves room for areas when many of the couple's places share a word.
const MAX_PLACE_RESULT_COUNT = 10;

/** `row` is `areaCode`, `dongCode:alias:aliasIndex` or `dongCode:michelin:michelinId`. */
function buildBundledResult(row) {
  const [areaCode, kind, reference] = row.split(':');
  if (kind === 'michelin') {
    const { id, nameKo, nameEn, lat, lng } = findMichelinEntry(reference);
    return { id, kind, nameKo, nameEn, dongCode: areaCode, lat, lng };
  }
  if (kind === 'alias') {
    return { id: areaCode, kind, ...aliases[reference] };
  }
  const { level, nameKo, nameEn, lat, lng } = getArea(areaCode);
  const dongCode = level === 'dong' ? areaCode : null;
  return { id: areaCode, kind: level, nameKo, nameEn, dongCode, lat, lng };
}

/** Aliases, districts, dongs and Michelin entries, indexed by scripts/areas/buildSearchIndex.js. */
export const BUNDLED_SOURCE = {
  rank: 1,
  maxResultCount: MAX_RESULT_COUNT,
  getTable: (keyType) => searchIndex.tables[keyType],
  isInArea: (rowIndex, areaCode) => searchIndex.rows[rowIndex].startsWith(areaCode),
  getDeduplicationKey: (rowIndex) => rowIndex,
  buildResult: (rowIndex) => buildBundledResult(searchIndex.rows[rowIndex]),
};

function buildPlaceResult({ id, name, category, michelinId, dongCode, lat, lng }) {
  return {
    id,
    kind: 'place',
    nameKo: name,
    nameEn: name,
    dongCode,
    lat,
    lng,
    category,
    michelinId,
  };
}

function createPlaceSource(allPlaces) {
  // A wish area has no location of its own, and its dong is already a result.
  const places = allPlaces.filter((place) => !place.deleted && !place.isWishArea);
  const names = places.map((place) => place.name);
  const getNameTable = once(() => buildKeyTable(names, toKeystrokes));
  const getInitialsTable = once(() => buildKeyTable(names, toInitials));

  return {
    rank: 0,
    maxResultCount: MAX_PLACE_RESULT_COUNT,
    getTable: (keyType) => (keyType === 'initials' ? getInitialsTable() : getNameTable()),
    isInArea: (rowIndex, areaCode) => places[rowIndex].dongCode?.startsWith(areaCode) ?? false,
    getDeduplicationKey: (rowIndex) => places[rowIndex].venueId ?? places[rowIndex].id,
    buildResult: (rowIndex) => buildPlaceResult(places[rowIndex]),
  };
}

/** Returns the source of the couple's `places`, which is indexed once per array. */
export const getPlaceSource = memoizeWeakly(createPlaceSource);
