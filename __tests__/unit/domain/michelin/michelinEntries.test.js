import { countBy, uniqBy } from 'es-toolkit';
import { resolveArea } from '../../../../domain/areas/resolveArea.js';
import { DISTINCTIONS, MICHELIN_ENTRIES } from '../../../../domain/michelin/michelinEntries.js';
import { buildPlaceFields } from '../../../../domain/newPlace.js';
import { LOCATIONS } from '../../../support/recordFactories.js';

test('the guide has the expected count of each distinction', () => {
  expect(countBy(MICHELIN_ENTRIES, ({ distinction }) => distinction)).toEqual({
    star3: 1,
    star2: 10,
    star1: 35,
    bib: 71,
    selected: 115,
  });
});

test('every entry resolves to a dong in Seoul or Busan', () => {
  const countsByRegionCode = countBy(MICHELIN_ENTRIES, (entry) => resolveArea(entry).regionCode);

  expect(countsByRegionCode).toEqual({ 11: 177, 26: 55 });
});

test('every entry has a unique id', () => {
  expect(uniqBy(MICHELIN_ENTRIES, ({ id }) => id)).toHaveLength(232);
});

test('entries are ordered by distinction', () => {
  const ranks = MICHELIN_ENTRIES.map(({ distinction }) => DISTINCTIONS.indexOf(distinction));

  expect(ranks).toEqual([...ranks].sort());
});

test.each([
  ['mingles', 'cheongdam', 'm001'],
  ['밍글스', 'cheongdam', 'm001'],
  ['Mingles', 'yeonnam', null],
  ['Cafe next door', 'cheongdam', null],
])('a new place named %s in %s gets the michelinId %s', (name, locationName, expectedId) => {
  const place = buildPlaceFields({ name, ...LOCATIONS[locationName] });

  expect(place.michelinId).toBe(expectedId);
});
