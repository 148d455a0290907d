import { getVisitNumber, insertSections, sortPlaces } from '../../../../domain/places/placeList.js';
import { groupVenues } from '../../../../domain/venues.js';
import { createPlace, createWish } from '../../../support/recordFactories.js';

const VISITS = [
  createPlace({ name: 'bistro', visitedAt: '2025-12-24', grade: 'A' }),
  createPlace({ name: 'Cellar', visitedAt: '2026-01-08', grade: null }),
  createPlace({ name: '다방', visitedAt: '2025-01-03', grade: 'S' }),
  createPlace({ name: 'Arcade', visitedAt: '2026-01-03', grade: 'A' }),
];

function listItemLabels(places, view) {
  return insertSections(sortPlaces(places, view.sortOrder), view).map((item) =>
    item.isSection ? [item.sectionKey, item.placeCount] : item.name,
  );
}

test.each([
  ['date', [['2026-01', 2], 'Cellar', 'Arcade', ['2025-12', 1], 'bistro', ['2025-01', 1], '다방']],
  ['grade', [['S', 1], '다방', ['A', 2], 'Arcade', 'bistro', [null, 1], 'Cellar']],
  ['name', ['Arcade', 'bistro', 'Cellar', '다방']],
])('visits are ordered and sectioned by %s', (sortOrder, expectedLabels) => {
  expect(listItemLabels(VISITS, { status: 'visited', sortOrder })).toEqual(expectedLabels);
});

test('wishes are ordered by creation, whatever visit date they have stored', () => {
  const wishes = [
    createWish({ name: 'Older', visitedAt: '2026-01-10' }),
    createWish({ name: 'Newer' }),
  ];

  expect(listItemLabels(wishes, { status: 'wish', sortOrder: 'date' })).toEqual(['Newer', 'Older']);
});

test('visit numbers follow the visit dates, and a wish has none', () => {
  const places = [
    createPlace({ venueId: 'venue', visitedAt: '2026-01-10' }),
    createPlace({ venueId: 'venue', visitedAt: '2025-06-01' }),
    createWish({ venueId: 'venue' }),
  ];
  const venues = groupVenues(places);

  expect(places.map((place) => getVisitNumber(venues, place))).toEqual([2, 1, 0]);
});
