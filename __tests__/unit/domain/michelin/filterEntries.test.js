import { groupEntryVenues } from '../../../../domain/michelin/entryVenues.js';
import {
  filterEntries,
  listCuisines,
  NO_ENTRY_FILTERS,
  sortEntriesByDistance,
} from '../../../../domain/michelin/filterEntries.js';
import {
  findMichelinEntry,
  MICHELIN_ENTRIES,
} from '../../../../domain/michelin/michelinEntries.js';
import { groupVenues } from '../../../../domain/venues.js';
import { createPlace, createWish } from '../../../support/recordFactories.js';

function listNames({ query = '', places = [], ...filters }) {
  const entryVenues = groupEntryVenues(groupVenues(places));
  return filterEntries({ filters: { ...NO_ENTRY_FILTERS, ...filters }, query, entryVenues }).map(
    ({ nameEn }) => nameEn,
  );
}

test.each([
  [{}, 232],
  [{ distinctions: ['star3', 'star2'] }, 11],
  [{ regionCode: '26' }, 55],
  [{ cuisineKo: '냉면' }, 10],
  [{ distinctions: ['bib'], regionCode: '26' }, 20],
])('the filters %j leave %i entries', (filters, expectedCount) => {
  expect(listNames(filters)).toHaveLength(expectedCount);
});

test('a cuisine filter matches the second cuisine of an entry', () => {
  expect(listNames({ cuisineKo: '한식' })).toContain('Evett');
});

test('isUnvisitedOnly omits a visited entry and keeps a wished one', () => {
  const places = [createPlace({ michelinId: 'm001' }), createWish({ michelinId: 'm002' })];

  expect(listNames({ isUnvisitedOnly: true, places })[0]).toBe('alla prima');
});

test.each(['MINGLES', '밍그', 'ㅁㄱㅅ', 'korean cheongdam', '강남구 한식'])(
  'the query %s finds Mingles',
  (query) => {
    const names = listNames({ query });

    expect(names).toContain('Mingles');
    expect(names).not.toContain('alla prima');
  },
);

test('cuisines are listed most common first', () => {
  const names = listCuisines().map(({ nameKo }) => nameKo);

  expect(names.slice(0, 2)).toEqual(['컨템퍼러리', '한식']);
});

test('cuisines are listed once each', () => {
  const names = listCuisines().map(({ nameKo }) => nameKo);

  expect(new Set(names).size).toBe(names.length);
});

test('sorting by distance starts with the entry at the origin', () => {
  const entry = findMichelinEntry('m153');

  expect(sortEntriesByDistance(MICHELIN_ENTRIES, entry)[0]).toBe(entry);
});
