// A query can qualify a name with the areas around it, on either side and with or without spaces:
// "서울특별시 마포구 연남동", "Yeonnam-dong, Mapo". Such an area is a scope.
import { uniqBy } from 'es-toolkit/array';
import areaCodesByScopeKey from '../../data/generated/searchScopes.json' with { type: 'json' };

// A region, a city and one of the city's districts.
const MAX_SCOPE_COUNT = 3;
const MAX_SCOPE_KEY_LENGTH = 20;

/** Returns `term`, followed by every term that results from moving its ends into `scopes`. */
function extractScopes(term) {
  const { nameKey, scopes } = term;
  const terms = [term];
  if (scopes.length === MAX_SCOPE_COUNT) {
    return terms;
  }

  function extractScope(scopeKey, remainingKey) {
    if (Object.hasOwn(areaCodesByScopeKey, scopeKey)) {
      const nextScopes = [...scopes, areaCodesByScopeKey[scopeKey]];
      terms.push(...extractScopes({ nameKey: remainingKey, scopes: nextScopes }));
    }
  }

  for (let length = 1; length <= Math.min(nameKey.length, MAX_SCOPE_KEY_LENGTH); length += 1) {
    extractScope(nameKey.slice(0, length), nameKey.slice(length));
    extractScope(nameKey.slice(-length), nameKey.slice(0, -length));
  }
  return terms;
}

/**
 * Returns each way to read `queryKey` as a term `{ nameKey, scopes }`: the literal one first, then
 * from the shortest `nameKey`, which is empty when the query names only areas. Each scope lists the
 * codes of the areas that share a name.
 */
export function parseQuery(queryKey) {
  const [literalTerm, ...scopedTerms] = extractScopes({ nameKey: queryKey, scopes: [] });
  scopedTerms.sort((first, second) => first.nameKey.length - second.nameKey.length);
  return [literalTerm, ...uniqBy(scopedTerms, (term) => term.nameKey)];
}

/** Returns whether a row of `source` lies in one area of each of `scopes`. */
export function isRowInScopes(source, rowIndex, scopes) {
  return scopes.every((areaCodes) => areaCodes.some((code) => source.isInArea(rowIndex, code)));
}
