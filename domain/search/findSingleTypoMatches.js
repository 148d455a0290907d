// fuse.js sees only a few candidates and counts a transposition as two edits. One regular expression
// over a key table finds every whole name that is a single typo away.
import { SUBSTRING_MATCH } from './findLiteralMatches.js';
import { findRowIndex, KEY_BOUNDARY } from './keyTable.js';
import { detectKeyType, MIN_TYPO_KEY_LENGTH } from './searchKey.js';

// The pattern grows with the square of the key's length.
const MAX_KEY_LENGTH = 40;
// The first character is the least likely to be mistyped.
const RANKS = { sameStart: SUBSTRING_MATCH.rank, otherStart: SUBSTRING_MATCH.rank + 1 };

/**
 * Returns a pattern for `key` with at most one insertion, deletion, substitution or transposition.
 * It is nested, so that most names fail at their start. A search key has no punctuation to escape.
 */
function buildTypoPattern(key) {
  if (key === '') {
    return '\\S?';
  }
  const [head, tail] = [key[0], key.slice(1)];
  const alternatives = [
    head + buildTypoPattern(tail),
    `\\S?${head}?${tail}`,
    tail.charAt(0) + head + tail.slice(1),
  ];
  return `(?:${alternatives.join('|')})`;
}

/** Returns `{ source, rowIndex, rank }` for each name that is exactly one typo from `queryKey`. */
export function findSingleTypoMatches(source, queryKey) {
  if (queryKey.length < MIN_TYPO_KEY_LENGTH || queryKey.length > MAX_KEY_LENGTH) {
    return [];
  }
  const table = source.getTable(detectKeyType(queryKey));
  const pattern = new RegExp(`${KEY_BOUNDARY}(${buildTypoPattern(queryKey)})${KEY_BOUNDARY}`, 'g');

  let rowIndex = 0;
  return Array.from(table.text.matchAll(pattern))
    .filter(([, nameKey]) => nameKey !== queryKey)
    .map((match) => {
      const [, nameKey] = match;
      rowIndex = findRowIndex(table, match.index, rowIndex);
      const rank = nameKey[0] === queryKey[0] ? RANKS.sameStart : RANKS.otherStart;
      return { source, rowIndex, rank };
    });
}
