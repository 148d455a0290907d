import {
  listDisagreements,
  listUnlistedFavorites,
  summarizeDistinctions,
} from '../../../../domain/michelin/compareWithGuide.js';
import { countVisitedEntries, groupEntryVenues } from '../../../../domain/michelin/entryVenues.js';
import { groupVenues } from '../../../../domain/venues.js';
import { createPlace, createWish } from '../../../support/recordFactories.js';

const THREE_STAR_ID = 'm001';
const TWO_STAR_IDS = ['m002', 'm003', 'm004'];
const BIB_ID = 'm097';

const groupByEntry = (places) => groupEntryVenues(groupVenues(places));

test('separate venues that are linked to one entry count once', () => {
  const places = [createPlace({ michelinId: BIB_ID }), createPlace({ michelinId: BIB_ID })];

  expect(countVisitedEntries(groupByEntry(places))).toBe(1);
});

test('a wish and a link to another edition do not count as visited', () => {
  const places = [createWish({ michelinId: BIB_ID }), createPlace({ michelinId: 'delisted' })];

  expect(countVisitedEntries(groupByEntry(places))).toBe(0);
});

test('an unrated visit counts toward progress but not toward the average', () => {
  const places = [5, 4, null].map((stars, index) =>
    createPlace({ stars, michelinId: TWO_STAR_IDS[index] }),
  );

  expect(summarizeDistinctions(groupByEntry(places)).slice(0, 2)).toEqual([
    { distinction: 'star3', totalCount: 1, visitedCount: 0, averageStars: null },
    { distinction: 'star2', totalCount: 10, visitedCount: 3, averageStars: 4.5 },
  ]);
});

test('disagreements are ordered by size in either direction, without the agreements', () => {
  const places = [
    createPlace({ michelinId: BIB_ID, stars: 5 }),
    createPlace({ michelinId: TWO_STAR_IDS[0], stars: 4 }),
    createPlace({ michelinId: THREE_STAR_ID, stars: 2 }),
  ];

  expect(listDisagreements(groupByEntry(places))).toMatchObject([
    { entry: { id: THREE_STAR_ID }, starDifference: -3 },
    { entry: { id: BIB_ID }, starDifference: 1.5 },
  ]);
});

test('the hidden stars of a wish are not a disagreement', () => {
  const places = [createWish({ michelinId: THREE_STAR_ID, stars: 1 })];

  expect(listDisagreements(groupByEntry(places))).toEqual([]);
});

test('unlisted favorites are five-star restaurants without an entry', () => {
  const favorite = createPlace({ category: 'restaurant', stars: 5 });
  const venues = groupVenues([
    favorite,
    createPlace({ category: 'restaurant', stars: 4 }),
    createPlace({ category: 'cafe', stars: 5 }),
    createPlace({ category: 'restaurant', stars: 5, michelinId: BIB_ID }),
  ]);

  expect(listUnlistedFavorites(venues)).toMatchObject([{ place: favorite }]);
});
