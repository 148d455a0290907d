import { COLLECTIONS } from '../../../constants/records.js';
import { RECORD_SCHEMAS } from '../../../domain/recordSchemas.js';
import { createPlace, RECORD_FACTORIES, USER_ID } from '../../support/recordFactories.js';

test.each(COLLECTIONS)('accepts a valid record of %s unchanged', (collection) => {
  const record = RECORD_FACTORIES[collection]();

  expect(RECORD_SCHEMAS[collection].parse(record)).toEqual(record);
});

test('trims text and composes Hangul', () => {
  const place = createPlace({ name: ` ${'연남동 카페'.normalize('NFD')}\n` });

  expect(RECORD_SCHEMAS.places.parse(place).name).toBe('연남동 카페');
});

test('measures text length after composing Hangul', () => {
  const place = createPlace({ name: '한'.repeat(60).normalize('NFD') });

  expect(RECORD_SCHEMAS.places.safeParse(place).success).toBe(true);
});

test('keeps the stars of a place converted to a wish', () => {
  const place = createPlace({ status: 'wish', stars: 4 });

  expect(RECORD_SCHEMAS.places.parse(place).stars).toBe(4);
});

test.each([
  ['places', 'name', { name: '   ' }],
  ['places', 'name', { name: 'a'.repeat(61) }],
  ['places', 'name', { name: '😀'.repeat(31) }],
  ['places', 'note', { note: 'a'.repeat(501) }],
  ['places', 'stars', { stars: 6 }],
  ['places', 'visitedAt', { visitedAt: null }],
  ['places', 'visitedAt', { visitedAt: '2026-02-30' }],
  ['places', 'id', { id: 'places/other' }],
  ['expenses', 'amountKrw', { amountKrw: 0 }],
  ['expenses', 'amountKrw', { amountKrw: 10_000_001 }],
  ['expenses', 'customShareOfPayer', { splitType: 'custom', customShareOfPayer: 30001 }],
  ['expenses', 'counterpartyId', { counterpartyId: USER_ID }],
  ['settlements', 'toUser', { fromUser: USER_ID }],
  ['anniversaries', 'remindDaysBefore', { remindDaysBefore: 31 }],
  ['missions', 'periodEnd', { periodEnd: '2025-12-31' }],
  ['missions', 'completedAt', { state: 'completed' }],
  ['spins', 'dongCode', { dongCode: '11' }],
])('rejects a record of %s with an invalid %s (case %#)', (collection, field, overrides) => {
  const result = RECORD_SCHEMAS[collection].safeParse(RECORD_FACTORIES[collection](overrides));

  expect(result.error.issues[0].path).toEqual([field]);
});
