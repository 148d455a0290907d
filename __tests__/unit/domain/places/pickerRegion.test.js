import { resolveArea } from '../../../../domain/areas/resolveArea.js';
import {
  getAreaResultRegion,
  getDefaultRegion,
  getLocationRegion,
} from '../../../../domain/places/pickerRegion.js';
import { searchLocations } from '../../../../domain/search/searchLocations.js';
import { fromCoordinate } from '../../../../utils/mapRegion.js';
import { createPlace, LOCATIONS } from '../../../support/recordFactories.js';

function resolvePinArea(region) {
  return resolveArea(fromCoordinate(region));
}

test.each([
  ['the dong', '연남동', /^11440124$/],
  ['the district', '마포구', /^11440/],
  ['the alias', '홍대', /^11440120$/],
])('%s %s puts the pin inside its area', (_kind, query, expectedCodePattern) => {
  const [result] = searchLocations(query);

  expect(resolvePinArea(getAreaResultRegion(result)).dongCode).toMatch(expectedCodePattern);
});

test('an approximate location shows more of the map than an exact one', () => {
  const exactRegion = getLocationRegion(LOCATIONS.yeonnam);
  const approximateRegion = getLocationRegion({ ...LOCATIONS.yeonnam, isApproximate: true });

  expect(approximateRegion.latitudeDelta).toBeGreaterThan(exactRegion.latitudeDelta);
});

test('the default region is at the place in Korea that was logged last', () => {
  const places = [createPlace(), createPlace(LOCATIONS.haeundae), createPlace(LOCATIONS.tokyo)];

  expect(resolvePinArea(getDefaultRegion(places)).dongCode).toBe(LOCATIONS.haeundae.dongCode);
});

test('the default region is Seoul before the first place', () => {
  expect(resolvePinArea(getDefaultRegion([])).regionCode).toBe('11');
});
