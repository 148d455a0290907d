import { listUnratedVenues, rankVenues } from '../../../../domain/michelin/rankVenues.js';
import { groupVenues } from '../../../../domain/venues.js';
import { createPlace, createWish } from '../../../support/recordFactories.js';

const rankPlaces = (places) => rankVenues(groupVenues(places));

test('orders venues by stars', () => {
  const places = [5, 3, 4].map((stars) => createPlace({ stars }));

  expect(rankPlaces(places).map(({ stars }) => stars)).toEqual([5, 4, 3]);
});

test('breaks a tie by the newest visit', () => {
  const olderVisit = createPlace({ stars: 5, visitedAt: '2025-12-01' });
  const newerVisit = createPlace({ stars: 5, visitedAt: '2026-01-02' });

  expect(rankPlaces([olderVisit, newerVisit]).map(({ place }) => place)).toEqual([
    newerVisit,
    olderVisit,
  ]);
});

test('lists a revisited venue once, with its latest stars', () => {
  const visits = [
    createPlace({ venueId: 'venue', stars: 5, visitedAt: '2025-12-01' }),
    createPlace({ venueId: 'venue', stars: 2, visitedAt: '2026-01-02' }),
  ];

  expect(rankPlaces(visits)).toMatchObject([{ stars: 2 }]);
});

test('omits a wish that has hidden stars', () => {
  expect(rankPlaces([createWish({ stars: 5 })])).toEqual([]);
});

test('only visits without stars are unrated', () => {
  const unratedVisit = createPlace();
  const venues = groupVenues([unratedVisit, createPlace({ stars: 4 }), createWish()]);

  expect(listUnratedVenues(venues)).toMatchObject([{ place: unratedVisit }]);
});
