import { sortBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { MAX_STARS } from '../../constants/limits.js';
import { isEntryVisited } from './entryVenues.js';
import { DISTINCTIONS, findMichelinEntry, MICHELIN_ENTRIES } from './michelinEntries.js';
import { rankVenues } from './rankVenues.js';

// The rating at which the couple would agree with each distinction.
const EQUIVALENT_STARS = { star3: 5, star2: 4.5, star1: 4, bib: 3.5, selected: 3 };
const MIN_DISAGREEMENT_STARS = 1.5;

/**
 * Returns `{ distinction, totalCount, visitedCount, averageStars }` for each distinction.
 * `averageStars` covers the rated entries, and is null when there are none.
 */
export function summarizeDistinctions(entryVenues) {
  return DISTINCTIONS.map((distinction) => {
    const entries = MICHELIN_ENTRIES.filter((entry) => entry.distinction === distinction);
    const visitedVenues = entries.map(({ id }) => entryVenues.get(id)).filter(isEntryVisited);
    const ratedVenues = visitedVenues.filter(({ stars }) => stars !== null);
    return {
      distinction,
      totalCount: entries.length,
      visitedCount: visitedVenues.length,
      averageStars: ratedVenues.length > 0 ? meanBy(ratedVenues, ({ stars }) => stars) : null,
    };
  });
}

/**
 * Lists `{ entry, stars, starDifference }` where the couple and the guide disagree, most first.
 * `starDifference` is positive when the couple rates the entry higher than the guide does.
 */
export function listDisagreements(entryVenues) {
  const disagreements = Array.from(entryVenues)
    .filter(([, { stars }]) => stars !== null)
    .map(([michelinId, { stars }]) => {
      const entry = findMichelinEntry(michelinId);
      return { entry, stars, starDifference: stars - EQUIVALENT_STARS[entry.distinction] };
    })
    .filter(({ starDifference }) => Math.abs(starDifference) >= MIN_DISAGREEMENT_STARS);
  return sortBy(disagreements, [
    ({ starDifference }) => -Math.abs(starDifference),
    ({ entry }) => entry.id,
  ]);
}

/** Lists the couple's five-star restaurants that are not in the guide, by newest visit. */
export function listUnlistedFavorites(venues) {
  return rankVenues(venues).filter(
    ({ stars, place, michelinId }) =>
      stars === MAX_STARS && place.category === 'restaurant' && !findMichelinEntry(michelinId),
  );
}
