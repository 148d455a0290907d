import { groupVenues } from '../../../domain/venues.js';
import { createPlace, createWish } from '../../support/recordFactories.js';

const venueId = 'venue';

test('lists the visits of a venue newest first', () => {
  const firstVisit = createPlace({ venueId, visitedAt: '2026-01-01' });
  const secondVisit = createPlace({ venueId, visitedAt: '2026-02-01' });

  const venue = groupVenues([firstVisit, secondVisit]).get(venueId);

  expect(venue.visits).toEqual([secondVisit, firstVisit]);
});

test('takes the stars of the newest rated visit', () => {
  const places = [
    createPlace({ venueId, visitedAt: '2026-01-01', stars: 5 }),
    createPlace({ venueId, visitedAt: '2026-02-01', stars: 3 }),
    createPlace({ venueId, visitedAt: '2026-03-01', stars: null }),
  ];

  expect(groupVenues(places).get(venueId).stars).toBe(3);
});

test('hides the stored stars of a wish', () => {
  expect(groupVenues([createWish({ venueId, stars: 5 })]).get(venueId).stars).toBeNull();
});

test('omits a venue whose only place is deleted', () => {
  expect(groupVenues([createPlace({ deleted: true })]).size).toBe(0);
});
