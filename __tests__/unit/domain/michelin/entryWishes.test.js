import { buildEntryWish, listDuplicateWishes } from '../../../../domain/michelin/entryWishes.js';
import { MICHELIN_ENTRIES } from '../../../../domain/michelin/michelinEntries.js';
import { RECORD_SCHEMAS } from '../../../../domain/recordSchemas.js';
import { createWish, LOCATIONS, USER_ID } from '../../../support/recordFactories.js';

const [MINGLES, ALLA_PRIMA] = MICHELIN_ENTRIES;

function createEntryWish(entry = MINGLES, language = 'en') {
  return createWish(buildEntryWish(entry, { language, userId: USER_ID }));
}

test.each([
  ['en', 'Mingles'],
  ['ko', '밍글스'],
])('a wish added in %s copies the name %s and the location', (language, expectedName) => {
  expect(buildEntryWish(MINGLES, { language, userId: USER_ID })).toMatchObject({
    ...LOCATIONS.cheongdam,
    name: expectedName,
    category: 'restaurant',
    status: 'wish',
    michelinId: MINGLES.id,
  });
});

test.each(['en', 'ko'])('every entry makes a valid place in %s', (language) => {
  const invalidEntries = MICHELIN_ENTRIES.filter(
    (entry) => !RECORD_SCHEMAS.places.safeParse(createEntryWish(entry, language)).success,
  );

  expect(invalidEntries).toEqual([]);
});

describe('listDuplicateWishes', () => {
  test('lists the later wish for an entry, in whichever order a phone stores them', () => {
    const [earlierWish, laterWish] = [createEntryWish(), createEntryWish()];

    expect(listDuplicateWishes([earlierWish, laterWish])).toEqual([laterWish]);
    expect(listDuplicateWishes([laterWish, earlierWish])).toEqual([laterWish]);
  });

  test('keeps an edited wish instead of an earlier unedited one', () => {
    const uneditedWish = createEntryWish();
    const editedWish = { ...createEntryWish(), note: 'For day 700', updatedAt: Date.UTC(2026, 5) };

    expect(listDuplicateWishes([uneditedWish, editedWish])).toEqual([uneditedWish]);
  });

  test('keeps every wish that was entered in the form', () => {
    const wishes = [createWish({ michelinId: MINGLES.id }), createWish({ michelinId: MINGLES.id })];

    expect(listDuplicateWishes(wishes)).toEqual([]);
  });

  test.each([
    ['deleted', { deleted: true }],
    ['visited', { status: 'visited', visitedAt: '2026-01-10' }],
  ])('keeps a wish whose predecessor is %s', (_state, changes) => {
    expect(listDuplicateWishes([{ ...createEntryWish(), ...changes }, createEntryWish()])).toEqual(
      [],
    );
  });

  test('keeps wishes for different entries', () => {
    expect(listDuplicateWishes([createEntryWish(), createEntryWish(ALLA_PRIMA)])).toEqual([]);
  });
});
