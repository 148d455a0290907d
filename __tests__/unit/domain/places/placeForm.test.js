import {
  buildNewPlaceValues,
  buildNextPlaceValues,
  buildPlaceValues,
  createPlaceFormSchema,
} from '../../../../domain/places/placeForm.js';
import { toCalendarDate } from '../../../../utils/calendarDate.js';
import { createPlace, createWish, LOCATIONS } from '../../../support/recordFactories.js';

const TODAY = '2026-01-15';
const { lat, lng } = LOCATIONS.yeonnam;
const VALID_VALUES = buildNewPlaceValues({ lat, lng, name: 'Rooftop pour-over' }, TODAY);

function parseValues(overrides, today = TODAY) {
  return createPlaceFormSchema(today).safeParse({ ...VALID_VALUES, ...overrides });
}

function listInvalidFields(overrides, today) {
  return parseValues(overrides, today).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('createPlaceFormSchema', () => {
  test.each([
    ['a blank name', { name: '  ' }, 'name'],
    ['a name of 61 characters', { name: '가'.repeat(61) }, 'name'],
    ['a note of 501 characters', { note: 'a'.repeat(501) }, 'note'],
    ['a visit tomorrow', { visitedAt: '2026-01-16' }, 'visitedAt'],
    ['a visit without a date', { visitedAt: null }, 'visitedAt'],
    ['a missing location', { location: null }, 'location'],
    ['an approximate location', { location: { lat, lng, isApproximate: true } }, 'location'],
    ['a visit to a whole wish area', { location: { lat, lng, isWishArea: true } }, 'location'],
  ])('rejects %s at its field', (_description, overrides, expectedField) => {
    expect(listInvalidFields(overrides)).toEqual([expectedField]);
  });

  test('reports every invalid field at once', () => {
    const overrides = { name: '', location: null, visitedAt: '2026-01-16' };

    expect(listInvalidFields(overrides)).toEqual(['name', 'location', 'visitedAt']);
  });

  test('accepts a visit today at 08:00 local time', () => {
    const today = toCalendarDate(new Date(`${TODAY}T08:00`));

    expect(listInvalidFields({ visitedAt: TODAY }, today)).toEqual([]);
  });

  test('accepts a wish area that stays a wish', () => {
    const overrides = { status: 'wish', location: { lat, lng, isWishArea: true } };

    expect(listInvalidFields(overrides)).toEqual([]);
  });

  test('measures a name after trimming and composing it', () => {
    const expectedName = '한'.repeat(60);

    expect(parseValues({ name: ` ${expectedName.normalize('NFD')} ` }).data.name).toBe(
      expectedName,
    );
  });
});

describe('buildPlaceValues', () => {
  test('markVisited proposes today with the rating that the wish had stored', () => {
    const wish = createWish({ visitedAt: '2025-03-01', grade: 'A', stars: 4 });

    expect(buildPlaceValues(wish, 'markVisited', TODAY)).toMatchObject({
      status: 'visited',
      visitedAt: TODAY,
      grade: 'A',
      stars: 4,
    });
  });

  test('markVisited clears the name of a wish area', () => {
    expect(buildPlaceValues(createWish({ isWishArea: true }), 'markVisited', TODAY).name).toBe('');
  });

  test('visitAgain does not copy the note', () => {
    expect(buildPlaceValues(createPlace({ note: 'Rainy' }), 'visitAgain', TODAY).note).toBe('');
  });
});

test('buildNextPlaceValues keeps only the date, location, status and category', () => {
  const keptValues = { visitedAt: '2024-05-08', location: { lat, lng }, category: 'bar' };
  const values = { ...VALID_VALUES, ...keptValues, stars: 5, note: 'Rainy', michelinId: 'm001' };

  expect(buildNextPlaceValues(values)).toEqual({ ...VALID_VALUES, ...keptValues, name: '' });
});
