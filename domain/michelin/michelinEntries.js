import { memoize } from 'es-toolkit/function';
import entries from '../../data/michelin.json' with { type: 'json' };
import { computeDistanceMeters } from '../../utils/geometry.js';
import { resolveArea } from '../areas/resolveArea.js';
import { toSearchKey } from '../search/searchKey.js';

/** The bundled guide, ordered by distinction and then by English name. */
export const MICHELIN_ENTRIES = entries;

export const GUIDE_YEAR = entries[0].guideYear;

/** Seoul and Busan. */
export const GUIDE_REGION_CODES = ['11', '26'];

export const STAR_DISTINCTIONS = ['star3', 'star2', 'star1'];
/** Ordered from highest to lowest. */
export const DISTINCTIONS = [...STAR_DISTINCTIONS, 'bib', 'selected'];

// Allows for the error of a GPS position indoors and of the guide's own coordinates.
const MAX_LINK_DISTANCE_METERS = 200;

const ENTRIES_BY_ID = new Map(entries.map((entry) => [entry.id, entry]));

/** Returns null for a null `michelinId`, and for one that this edition does not have. */
export function findMichelinEntry(michelinId) {
  return ENTRIES_BY_ID.get(michelinId) ?? null;
}

/** Returns the nearby entry that has the name of `place` in either language, or null. */
export function findEntryMatchingPlace(place) {
  const nameKey = toSearchKey(place.name);
  const isMatch = (entry) =>
    computeDistanceMeters(place, entry) <= MAX_LINK_DISTANCE_METERS &&
    [entry.nameKo, entry.nameEn].map(toSearchKey).includes(nameKey);
  return entries.find(isMatch) ?? null;
}

export function isStarred(entry) {
  return STAR_DISTINCTIONS.includes(entry.distinction);
}

export const getEntryDongCode = memoize((entry) => resolveArea(entry).dongCode);

/** Lists the entries in a dong, a district or a region. */
export function listMichelinEntriesIn(areaCode) {
  return entries.filter((entry) => getEntryDongCode(entry).startsWith(areaCode));
}
