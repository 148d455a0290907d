import { memoize } from 'es-toolkit/function';
import entries from '../../data/michelin.json' with { type: 'json' };
import { resolveArea } from '../areas/resolveArea.js';

/** The bundled guide, ordered by distinction and then by English name. */
export const MICHELIN_ENTRIES = entries;

const ENTRIES_BY_ID = new Map(entries.map((entry) => [entry.id, entry]));

/** Returns null for a null `michelinId`, and for one that this edition does not have. */
export function findMichelinEntry(michelinId) {
  return ENTRIES_BY_ID.get(michelinId) ?? null;
}

export const getEntryDongCode = memoize((entry) => resolveArea(entry).dongCode);

/** Lists the entries in a dong, a district or a region. */
export function listMichelinEntriesIn(areaCode) {
  return entries.filter((entry) => getEntryDongCode(entry).startsWith(areaCode));
}
