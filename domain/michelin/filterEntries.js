import { countBy, sortBy, uniqBy } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import { computeDistanceMeters } from '../../utils/geometry.js';
import { formatAreaName, formatAreaParents } from '../areas/areaLabels.js';
import { toInitials, toKeystrokes, toWordKeys } from '../search/searchKey.js';
import { isEntryVisited } from './entryVenues.js';
import { getEntryDongCode, MICHELIN_ENTRIES } from './michelinEntries.js';

/** Empty `distinctions`, or a null `regionCode` or `cuisineKo`, match every entry. */
export const NO_ENTRY_FILTERS = {
  distinctions: [],
  regionCode: null,
  cuisineKo: null,
  isUnvisitedOnly: false,
};

export function countActiveFilters({ distinctions, regionCode, cuisineKo, isUnvisitedOnly }) {
  return [distinctions.length > 0, regionCode, cuisineKo, isUnvisitedOnly].filter(Boolean).length;
}

const listEntryCuisines = memoize(({ cuisineKo, cuisineEn }) => {
  const namesEn = cuisineEn.split(', ');
  return cuisineKo.split(', ').map((nameKo, index) => ({ nameKo, nameEn: namesEn[index] }));
});

/** Lists each `{ nameKo, nameEn }`, most common first. Two English labels can share a `nameKo`. */
export const listCuisines = once(() => {
  const cuisines = MICHELIN_ENTRIES.flatMap((entry) => listEntryCuisines(entry));
  const entryCounts = countBy(cuisines, ({ nameKo }) => nameKo);
  const uniqueCuisines = uniqBy(cuisines, ({ nameKo }) => nameKo);
  return sortBy(uniqueCuisines, [({ nameKo }) => -entryCounts[nameKo], 'nameEn']);
});

const getEntrySearchText = memoize((entry) => {
  const dongCode = getEntryDongCode(entry);
  const areaNames = ['ko', 'en'].flatMap((language) => [
    formatAreaName(dongCode, language),
    formatAreaParents(dongCode, language),
  ]);
  const names = [entry.nameKo, entry.nameEn, entry.cuisineKo, entry.cuisineEn, ...areaNames];
  return `${toKeystrokes(names.join('\n'))}\n${toInitials(entry.nameKo)}`;
});

function matchesEntryFilters(entry, entryVenue, filters) {
  const { distinctions, regionCode, cuisineKo, isUnvisitedOnly } = filters;
  return (
    (distinctions.length === 0 || distinctions.includes(entry.distinction)) &&
    (regionCode === null || getEntryDongCode(entry).startsWith(regionCode)) &&
    (cuisineKo === null || listEntryCuisines(entry).some(({ nameKo }) => nameKo === cuisineKo)) &&
    !(isUnvisitedOnly && isEntryVisited(entryVenue))
  );
}

/** Lists the entries that pass `filters` and have each word of `query` in a name, cuisine or area. */
export function filterEntries({ filters, query, entryVenues }) {
  const wordKeys = toWordKeys(query);
  return MICHELIN_ENTRIES.filter(
    (entry) =>
      matchesEntryFilters(entry, entryVenues.get(entry.id), filters) &&
      wordKeys.every((wordKey) => getEntrySearchText(entry).includes(wordKey)),
  );
}

/** Returns a copy of `entries`, nearest to the `{ lat, lng }` of `origin` first. */
export function sortEntriesByDistance(entries, origin) {
  return entries
    .map((entry) => ({ entry, distanceMeters: computeDistanceMeters(origin, entry) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ entry }) => entry);
}
