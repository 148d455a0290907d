// fuse.js needs over 100 ms on Hermes to score every name, so it sees only a few candidates.
import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import Fuse from 'fuse.js';
import { findRowIndexes, getRowText, KEY_BOUNDARY } from './keyTable.js';
import { isRowInScopes } from './parseQuery.js';
import { detectKeyType, MIN_TYPO_KEY_LENGTH } from './searchKey.js';

const MAX_EDIT_COUNT = 2;
const MAX_EDIT_RATIO = 0.35;
const SHORT_PREFIX_LENGTH = 2;
const MAX_ROWS_PER_FRAGMENT = 50;
const MAX_CANDIDATE_COUNT = 16;

/** Returns parts of `nameKey`, of which a single typo leaves at least one intact. */
function listFragments(nameKey) {
  // The second half is often little more than "dong", so the key is also split near its start.
  return [Math.ceil(nameKey.length / 2), SHORT_PREFIX_LENGTH].flatMap((offset) => [
    KEY_BOUNDARY + nameKey.slice(0, offset),
    nameKey.slice(offset),
  ]);
}

function listBigrams(text) {
  return uniq(range(text.length - 1).map((offset) => text.slice(offset, offset + 2)));
}

/** Returns `{ rowIndex, text }` for the rows that share the most bigrams with `nameKey`. */
function selectCandidates(source, { nameKey, scopes }) {
  const table = source.getTable(detectKeyType(nameKey));
  const rowIndexes = listFragments(nameKey).flatMap((fragment) =>
    findRowIndexes(table, fragment, {
      limit: MAX_ROWS_PER_FRAGMENT,
      acceptRow: (rowIndex) => isRowInScopes(source, rowIndex, scopes),
    }),
  );
  const bigrams = listBigrams(KEY_BOUNDARY + nameKey + KEY_BOUNDARY);

  return uniq(rowIndexes)
    .map((rowIndex) => {
      const text = getRowText(table, rowIndex);
      return {
        rowIndex,
        text,
        sharedCount: bigrams.filter((bigram) => text.includes(bigram)).length,
      };
    })
    .sort(
      (first, second) => second.sharedCount - first.sharedCount || first.rowIndex - second.rowIndex,
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ rowIndex, text }) => ({ rowIndex, text: text.trim() }));
}

/** Returns `{ source, rowIndex, rank }` for rows that contain `term` within MAX_EDIT_COUNT edits. */
export function findFuzzyMatches(source, term) {
  if (term.nameKey.length < MIN_TYPO_KEY_LENGTH) {
    return [];
  }
  const candidates = selectCandidates(source, term);
  // A score is the edit count over the key length, plus a small penalty for a match that starts
  // inside the name, which the extra half edit allows for.
  const threshold = Math.min((MAX_EDIT_COUNT + 0.5) / term.nameKey.length, MAX_EDIT_RATIO);
  const fuse = new Fuse(
    candidates.map(({ text }) => text),
    { threshold, includeScore: true, ignoreFieldNorm: true, isCaseSensitive: true },
  );
  return fuse.search(term.nameKey).map(({ refIndex, score }) => ({
    source,
    rowIndex: candidates[refIndex].rowIndex,
    rank: score,
  }));
}
