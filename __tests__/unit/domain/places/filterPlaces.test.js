import { filterPlaces, NO_FILTERS } from '../../../../domain/places/filterPlaces.js';
import { createPlace, LOCATIONS } from '../../../support/recordFactories.js';

const PLACES = [
  createPlace({ name: 'Rooftop', category: 'cafe', grade: 'S', note: '창가 자리' }),
  createPlace({ name: 'Cellar', category: 'bar', grade: 'S', ...LOCATIONS.mangwon }),
  createPlace({ name: 'Seaside', category: 'cafe', grade: 'B', ...LOCATIONS.haeundae }),
  createPlace({ name: 'Kissaten', category: 'cafe', ...LOCATIONS.tokyo }),
];

function listMatchingNames({ query = '', ...filters }) {
  const matches = filterPlaces(PLACES, { query, filters: { ...NO_FILTERS, ...filters } });
  return matches.map(({ name }) => name);
}

test('the category and grade filters combine', () => {
  expect(listMatchingNames({ category: 'cafe', grade: 'S' })).toEqual(['Rooftop']);
});

test('the query combines with the filters', () => {
  expect(listMatchingNames({ category: 'bar', query: 'mapo' })).toEqual(['Cellar']);
});

test('a blank query matches every place', () => {
  expect(listMatchingNames({ query: '  ' })).toHaveLength(PLACES.length);
});

test.each([
  ['a name in another case', 'KISSA', ['Kissaten']],
  ['a note', '창가', ['Rooftop']],
  ['a dong in English', 'Mangwon-dong', ['Cellar']],
  ['a dong during Hangul composition', '연나', ['Rooftop']],
  ['a decomposed dong', '연남동'.normalize('NFD'), ['Rooftop']],
  ['a district', '마포구', ['Rooftop', 'Cellar']],
  ['a region', 'busan', ['Seaside']],
  ['words from different fields', '마포 cellar', ['Cellar']],
])('the query matches %s', (_description, query, expectedNames) => {
  expect(listMatchingNames({ query })).toEqual(expectedNames);
});
