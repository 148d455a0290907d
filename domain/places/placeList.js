import { GRADES } from '../../constants/records.js';
import { getCalendarMonth } from '../../utils/calendarDate.js';
import { compareStrings } from '../../utils/text.js';
import { sortByNewestVisit } from '../visits.js';

/** The sort orders of each status. A wish hides its grade, so it cannot be sorted by it. */
export const SORT_ORDERS = { visited: ['date', 'grade', 'name'], wish: ['date', 'name'] };

function sortNewestFirst(places) {
  return places[0]?.status === 'visited'
    ? sortByNewestVisit(places)
    : [...places].sort((first, second) => second.createdAt - first.createdAt);
}

function getGradeRank({ grade }) {
  return grade === null ? GRADES.length : GRADES.indexOf(grade);
}

const SORT_KEY_GETTERS = {
  grade: getGradeRank,
  name: ({ name }) => name.toLowerCase(),
};

const SECTION_KEY_GETTERS = {
  date: ({ visitedAt }) => getCalendarMonth(visitedAt),
  grade: ({ grade }) => grade,
};

/** Returns a sorted copy of `places`, which share one status. Ties put the newest first. */
export function sortPlaces(places, sortOrder) {
  const newestFirst = sortNewestFirst(places);
  if (sortOrder === 'date') {
    return newestFirst;
  }
  return newestFirst
    .map((place) => ({ place, sortKey: SORT_KEY_GETTERS[sortOrder](place) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ place }) => place);
}

/**
 * Returns `sortedPlaces` with a `{ id, isSection, sortOrder, sectionKey, placeCount }` item before
 * each month or grade of visits. Wishes and the `name` order have no sections.
 */
export function insertSections(sortedPlaces, { status, sortOrder }) {
  const getSectionKey = SECTION_KEY_GETTERS[sortOrder];
  if (status === 'wish' || !getSectionKey) {
    return sortedPlaces;
  }
  const items = [];
  let section;
  for (const place of sortedPlaces) {
    const sectionKey = getSectionKey(place);
    if (sectionKey !== section?.sectionKey) {
      const id = `section:${sectionKey}`;
      section = { id, isSection: true, sortOrder, sectionKey, placeCount: 0 };
      items.push(section);
    }
    section.placeCount += 1;
    items.push(place);
  }
  return items;
}

/** Returns 1 for the first visit to a venue, 2 for the second, and 0 if `place` is not a visit. */
export function getVisitNumber(venues, place) {
  const oldestFirst = venues.get(place.venueId)?.visits.toReversed() ?? [];
  return oldestFirst.findIndex(({ id }) => id === place.id) + 1;
}

/** Lists the venue's wish, if it has one, and then its visits, newest first. */
export function listVenueRecords({ wish, visits }) {
  return wish ? [wish, ...visits] : visits;
}
