import { countBy, partition, sortBy, uniq } from 'es-toolkit';
import aliases from '../../data/areaAliases.json' with { type: 'json' };
import {
  getArea,
  listDistrictCodes,
  listDongCodes,
  listRegionCodes,
} from '../../domain/areas/areaCatalog.js';
import { getEntryDongCode, MICHELIN_ENTRIES } from '../../domain/michelin/michelinEntries.js';
import { buildKeyTable, KEY_BOUNDARY } from '../../domain/search/keyTable.js';
import { toInitials, toKeystrokes, toSearchKey } from '../../domain/search/searchKey.js';
import { listDistrictNameVariants, listNameVariants, listScopeNames } from './searchNames.js';

/** Puts the dongs that a query most likely means first: those with aliases, then 당산동 before 당산동1가. */
function rankDongs() {
  const aliasCounts = countBy(aliases, ({ dongCode }) => dongCode);
  const dongs = listDongCodes().map((code) => getArea(code));
  return sortBy(dongs, [
    ({ code }) => -(aliasCounts[code] ?? 0),
    ({ nameKo }) => /\d/.test(nameKo),
  ]);
}

/** Returns `{ row, namesKo, namesEn }` for each location, in the order that breaks ranking ties. */
function listDocuments() {
  const [stations, dateDistricts] = partition(
    aliases.map((alias, index) => ({
      row: `${alias.dongCode}:alias:${index}`,
      ...listNameVariants(alias),
    })),
    ({ namesEn }) => namesEn[0].endsWith(' Station'),
  );
  const districts = listDistrictCodes().map((code) => ({
    row: code,
    ...listDistrictNameVariants(getArea(code)),
  }));
  const [seoulDongs, otherDongs] = partition(
    rankDongs().map((dong) => ({ row: dong.code, ...listNameVariants(dong) })),
    ({ row }) => getArea(row).isSeoul,
  );
  const michelinEntries = MICHELIN_ENTRIES.map((entry) => ({
    row: `${getEntryDongCode(entry)}:michelin:${entry.id}`,
    namesKo: [entry.nameKo],
    namesEn: [entry.nameEn],
  }));
  return [dateDistricts, districts, seoulDongs, stations, michelinEntries, otherDongs].flat();
}

/** Returns the `{ rows, tables }` that domain/search/searchSources.js reads. */
export function buildSearchIndex() {
  const documents = listDocuments();
  const koreanTexts = documents.map(({ namesKo }) => namesKo.join(KEY_BOUNDARY));
  const englishTexts = documents.map(({ namesEn }) => namesEn.join(KEY_BOUNDARY));
  return {
    rows: documents.map(({ row }) => row),
    tables: {
      korean: buildKeyTable(koreanTexts, toKeystrokes),
      initials: buildKeyTable(koreanTexts, toInitials),
      english: buildKeyTable(englishTexts, toKeystrokes),
    },
  };
}

/** Returns the region and district codes by search key that domain/search/parseQuery.js reads. */
export function buildSearchScopes() {
  const areaCodesByScopeKey = {};
  for (const code of [...listRegionCodes(), ...listDistrictCodes()]) {
    for (const scopeKey of uniq(listScopeNames(getArea(code)).map(toSearchKey))) {
      areaCodesByScopeKey[scopeKey] ??= [];
      areaCodesByScopeKey[scopeKey].push(code);
    }
  }
  return areaCodesByScopeKey;
}
