import { uniqBy } from 'es-toolkit/array';
import { findFuzzyMatches } from './findFuzzyMatches.js';
import { EXACT_MATCH, findLiteralMatches } from './findLiteralMatches.js';
import { findSingleTypoMatches } from './findSingleTypoMatches.js';
import { parseQuery } from './parseQuery.js';
import { detectKeyType, toSearchKey, toWordKeys } from './searchKey.js';
import { BUNDLED_SOURCE, getPlaceSource, MAX_RESULT_COUNT } from './searchSources.js';

const NO_PLACES = [];
const MAX_FUZZY_RESULT_COUNT = 5;
// The literal term, and the one with the most text read as scopes.
const MAX_FUZZY_TERM_COUNT = 2;
// A region, a city, a district and a dong.
const MAX_PHRASE_WORD_COUNT = 4;

function compareMatches(first, second) {
  return (
    first.rank - second.rank ||
    first.source.rank - second.source.rank ||
    first.rowIndex - second.rowIndex
  );
}

function deduplicateMatches(matches) {
  return uniqBy(matches, ({ source, rowIndex }) => source.getDeduplicationKey(rowIndex));
}

function matchLiterally(sources, terms, matchTypes) {
  return sources
    .flatMap((source) => findLiteralMatches(source, terms, matchTypes))
    .sort(compareMatches);
}

/** Does not split a complete name: 연남동 is a dong, rather than 연 in Incheon's 남동구. */
function selectTerms(sources, queryKey) {
  const [literalTerm, ...scopedTerms] = parseQuery(queryKey);
  const isCompleteName =
    scopedTerms.length > 0 && matchLiterally(sources, [literalTerm], [EXACT_MATCH]).length > 0;
  return [literalTerm, ...scopedTerms.filter(({ nameKey }) => !isCompleteName || nameKey === '')];
}

function selectBestFuzzyMatches(matches) {
  return deduplicateMatches(matches.sort(compareMatches)).slice(0, MAX_FUZZY_RESULT_COUNT);
}

function matchSingleTypos(sources, queryKey) {
  return selectBestFuzzyMatches(
    sources.flatMap((source) => findSingleTypoMatches(source, queryKey)),
  );
}

/** Prefers whole names with one typo to partial or scoped names, and to names with two. */
function matchTypos(sources, terms) {
  const singleTypoMatches = matchSingleTypos(sources, terms[0].nameKey);
  if (singleTypoMatches.length > 0) {
    return singleTypoMatches;
  }
  return selectBestFuzzyMatches(
    terms
      .slice(0, MAX_FUZZY_TERM_COUNT)
      .flatMap((term) => sources.flatMap((source) => findFuzzyMatches(source, term))),
  );
}

/** Matches the ends of a query that has surplus words: "마포구 연남동 390-1", "카페 연남동". */
function matchOuterWords(sources, query) {
  const wordKeys = toWordKeys(query);
  if (wordKeys.length === 1) {
    return [];
  }
  const matchPhrase = (keys) => matchLiterally(sources, parseQuery(keys.join('')), [EXACT_MATCH]);

  let leadingMatches = [];
  let wordCount = Math.min(wordKeys.length - 1, MAX_PHRASE_WORD_COUNT);
  while (wordCount > 0 && leadingMatches.length === 0) {
    leadingMatches = matchPhrase(wordKeys.slice(0, wordCount));
    wordCount -= 1;
  }
  return [...leadingMatches, ...matchPhrase(wordKeys.slice(-1))];
}

function matchQuery(sources, query) {
  const queryKey = toSearchKey(query);
  if (queryKey === '') {
    return [];
  }
  const terms = selectTerms(sources, queryKey);
  const matches = matchLiterally(sources, terms);
  if (matches.length === 0) {
    return [...matchTypos(sources, terms), ...matchOuterWords(sources, query)];
  }
  // A misspelled romanization is often another real name: "yeonam" is both Yeonam and Yeonnam.
  if (matches.length < MAX_FUZZY_RESULT_COUNT && detectKeyType(queryKey) === 'english') {
    return [...matches, ...matchSingleTypos(sources, queryKey)].sort(compareMatches);
  }
  return matches;
}

/** Indexes `places` ahead of the first query, which would otherwise do it. */
export function preparePlaceIndex(places) {
  const source = getPlaceSource(places);
  source.getTable('initials');
  source.getTable('korean');
}

/**
 * Returns up to 20 results `{ id, kind, nameKo, nameEn, dongCode, lat, lng }`: exact matches, then
 * prefixes, substrings and typos. `kind` is `place`, `michelin`, `dong`, `district` or `alias`, and
 * `id` is a place id, a Michelin id or an area code. `dongCode` is null for a district or a place
 * abroad. A venue appears once, with its `category` and `michelinId`, and replaces that entry.
 * `places` must be immutable.
 */
export function searchLocations(query, { places = NO_PLACES } = {}) {
  const matches = matchQuery([getPlaceSource(places), BUNDLED_SOURCE], query);
  const results = deduplicateMatches(matches)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ source, rowIndex }) => source.buildResult(rowIndex));
  const linkedEntryIds = new Set(results.map(({ michelinId }) => michelinId));
  return results.filter(({ id, kind }) => kind !== 'michelin' || !linkedEntryIds.has(id));
}
