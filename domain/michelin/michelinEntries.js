import { memoize } from 'es-toolkit/function';
import entries from '../../data/michelin.json' with { type: 'json' };
import { resolveArea } from '../areas/resolveArea.js';

/** The bundled guide, ordered by distinction and then by English name. */
export const MICHELIN_ENTRIES = entries;

export const GUIDE_YEAR = entries[0].guideYear;

/** Ordered from highest to lowest. */
export const DISTINCTIONS = ['star3', 'star2', 'star1', 'bib', 'selected'];

const ENTRIES_BY_ID = new Map(entries.map((entry) => [entry.id, entry]));

/** Returns null for a null `michelinId`, and for one that this edition does not have. */
export function findMichelinEntry(michelinId) {
  return ENTRIES_BY_ID.get(michelinId) ?? null;
}

export function isStarred(entry) {
  return entry.distinction.startsWith('star');
}

export const getEntryDongCode = memoize((entry) => resolveArea(entry).dongCode);

/** Lists the entries in a dong, a district or a region. */
export function listMichelinEntriesIn(areaCode) {
  return entries.filter((entry) => getEntryDongCode(entry).startsWith(areaCode));
}
