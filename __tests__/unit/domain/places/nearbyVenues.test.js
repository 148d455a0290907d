import {
  findNearbyCandidates,
  findSameVenue,
  isNearMichelinEntry,
  listNameSuggestions,
} from '../../../../domain/places/nearbyVenues.js';
import { groupVenues } from '../../../../domain/venues.js';
import { METERS_PER_LATITUDE_DEGREE } from '../../../../utils/geometry.js';
import { createPlace, createWish, LOCATIONS } from '../../../support/recordFactories.js';

// Mingles, at LOCATIONS.cheongdam.
const MICHELIN_ID = 'm001';

function offsetNorth({ lat, lng }, meters) {
  return { lat: lat + meters / METERS_PER_LATITUDE_DEGREE, lng };
}

function findMatch(places, { location = LOCATIONS.yeonnam, name, michelinId = null }) {
  const candidates = findNearbyCandidates(groupVenues(places), location);
  return findSameVenue(candidates, { name, michelinId })?.place ?? null;
}

describe('findSameVenue', () => {
  const place = createPlace({ name: '연남 Coffee' });

  test('matches the same name 99 m away', () => {
    expect(findMatch([place], { name: place.name, location: offsetNorth(place, 99) })).toBe(place);
  });

  test('does not match the same name 101 m away', () => {
    expect(findMatch([place], { name: place.name, location: offsetNorth(place, 101) })).toBeNull();
  });

  test.each(['연남coffee', ' 연남  ＣＯＦＦＥＥ ', '연남 Coffee'.normalize('NFD')])(
    'matches the spelling %j',
    (name) => {
      expect(findMatch([place], { name })).toBe(place);
    },
  );

  test('does not match a prefix of the name', () => {
    expect(findMatch([place], { name: '연남' })).toBeNull();
  });

  test('prefers the nearer of two matches', () => {
    const fartherPlace = createPlace({ name: place.name, ...offsetNorth(place, 60) });

    expect(findMatch([fartherPlace, place], { name: place.name })).toBe(place);
  });

  test('does not match an empty name to a name of only punctuation', () => {
    expect(findMatch([createPlace({ name: '?!' })], { name: '' })).toBeNull();
  });

  test('does not match a wish area', () => {
    const wishArea = createWish({ isWishArea: true });

    expect(findMatch([wishArea], { name: wishArea.name })).toBeNull();
  });

  test('matches a Michelin entry that was logged in the other language', () => {
    const location = LOCATIONS.cheongdam;
    const visit = createPlace({ ...location, name: '밍글스', michelinId: MICHELIN_ID });

    expect(findMatch([visit], { location, name: 'Mingles', michelinId: MICHELIN_ID })).toBe(visit);
  });
});

describe('listNameSuggestions', () => {
  function listSuggestedNames(places, partialName) {
    const candidates = findNearbyCandidates(groupVenues(places), LOCATIONS.cheongdam);
    return listNameSuggestions(candidates, partialName, 'en').map(({ name }) => name);
  }

  test('suggests a nearby Michelin entry during Hangul composition', () => {
    expect(listSuggestedNames([], '밍그')).toEqual(['Mingles']);
  });

  test('suggests a logged Michelin entry once, under the name of its place', () => {
    const overrides = { ...LOCATIONS.cheongdam, name: 'Mingles lunch', michelinId: MICHELIN_ID };

    expect(listSuggestedNames([createPlace(overrides)], 'ming')).toEqual(['Mingles lunch']);
  });
});

test.each([
  [250, true],
  [350, false],
])('isNearMichelinEntry at %i m is %s', (meters, expectedResult) => {
  const location = offsetNorth(LOCATIONS.cheongdam, meters);

  expect(isNearMichelinEntry(location, MICHELIN_ID)).toBe(expectedResult);
});
