import { findRowIndexes, KEY_BOUNDARY } from './keyTable.js';
import { isRowInScopes } from './parseQuery.js';
import { detectKeyType } from './searchKey.js';

export const EXACT_MATCH = {
  rank: 0,
  minKeyLength: 1,
  buildNeedle: (nameKey) => KEY_BOUNDARY + nameKey + KEY_BOUNDARY,
};
// An empty key is a prefix of every name, so a query that names only an area lists its contents.
const PREFIX_MATCH = { rank: 1, minKeyLength: 0, buildNeedle: (nameKey) => KEY_BOUNDARY + nameKey };
export const SUBSTRING_MATCH = { rank: 2, minKeyLength: 2, buildNeedle: (nameKey) => nameKey };

const ALL_MATCH_TYPES = [EXACT_MATCH, PREFIX_MATCH, SUBSTRING_MATCH];

/**
 * Returns `{ source, rowIndex, rank }` for the best rows of `source`. A lower rank is better: it is
 * that of the match type, plus a fraction that follows the order of `terms`.
 */
export function findLiteralMatches(source, terms, matchTypes = ALL_MATCH_TYPES) {
  const matches = [];
  const seenKeys = new Set();
  const occurringTerms = terms
    .map((term, termIndex) => ({
      ...term,
      table: source.getTable(detectKeyType(term.nameKey)),
      termRank: termIndex / terms.length,
    }))
    // Many terms occur nowhere, which one scan establishes for all match types.
    .filter(({ table, nameKey }) => table.text.includes(nameKey));

  function acceptRow(rowIndex, scopes) {
    const key = source.getDeduplicationKey(rowIndex);
    const isAccepted = isRowInScopes(source, rowIndex, scopes) && !seenKeys.has(key);
    if (isAccepted) {
      seenKeys.add(key);
    }
    return isAccepted;
  }

  for (const { rank, minKeyLength, buildNeedle } of matchTypes) {
    for (const { nameKey, scopes, table, termRank } of occurringTerms) {
      if (nameKey.length >= minKeyLength) {
        const rowIndexes = findRowIndexes(table, buildNeedle(nameKey), {
          limit: source.maxResultCount - matches.length,
          acceptRow: (rowIndex) => acceptRow(rowIndex, scopes),
        });
        matches.push(
          ...rowIndexes.map((rowIndex) => ({ source, rowIndex, rank: rank + termRank })),
        );
      }
    }
  }
  return matches;
}
