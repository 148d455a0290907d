import {
  computePlaceChanges,
  convertToPlaceFields,
  pickVenueChanges,
} from '../../../../domain/places/placeChanges.js';
import { buildPlaceValues } from '../../../../domain/places/placeForm.js';
import { createPlace, createWish, LOCATIONS } from '../../../support/recordFactories.js';

const TODAY = '2026-01-15';

function computeEdit(place, overrides) {
  return computePlaceChanges(place, { ...buildPlaceValues(place, 'edit', TODAY), ...overrides });
}

test('a wish takes no date, grade or stars from the form', () => {
  const values = buildPlaceValues(createWish({ grade: 'S', stars: 5 }), 'edit', TODAY);
  const { visitedAt, grade, stars } = convertToPlaceFields(values);

  expect([visitedAt, grade, stars]).toEqual([undefined, undefined, undefined]);
});

test('an edit contains only the changed fields', () => {
  expect(computeEdit(createPlace(), { stars: 4 })).toEqual({ stars: 4 });
});

test('converting a visit to a wish changes only the status', () => {
  expect(computeEdit(createPlace({ stars: 4 }), { status: 'wish' })).toEqual({ status: 'wish' });
});

test('converting a wish to a visit sets wasWish', () => {
  expect(computeEdit(createWish(), { status: 'visited' })).toEqual({
    status: 'visited',
    visitedAt: TODAY,
    wasWish: true,
  });
});

test.each(['haeundae', 'tokyo'])('moving a place to %s resolves its area again', (locationName) => {
  const location = { ...LOCATIONS[locationName], isWishArea: false };

  expect(computeEdit(createPlace(), { location })).toEqual(location);
});

test('the date, rating and note do not apply to the whole venue', () => {
  const overrides = { name: 'Cellar', visitedAt: TODAY, stars: 2, grade: 'C', note: 'Loud' };

  expect(pickVenueChanges(computeEdit(createPlace(), overrides))).toEqual({ name: 'Cellar' });
});
