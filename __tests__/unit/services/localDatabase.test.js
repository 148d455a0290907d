import { range } from 'es-toolkit/math';
import { createPendingEntry, createSyncedEntry } from '../../../domain/merge.js';
import { openLocalDatabase } from '../../../services/account/localDatabase.js';
import { pruneTombstones } from '../../../services/account/pruneTombstones.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { createPlace, PARTNER_ID, USER_ID } from '../../support/recordFactories.js';

const PLACES_PATH = 'couples/couple-1/places';
const PLACE = createPlace();
const PLACE_PATH = `${PLACES_PATH}/${PLACE.id}`;
const CURSOR = { syncedAtMs: 1, advancedAtMs: 1, checkedAtMs: 1, hasReadOverlap: false };

let storage;
let reportError;

function openDatabase(userId = USER_ID) {
  return openLocalDatabase({ storage, userId, reportError });
}

function storePlaces(database, places, createEntry = createSyncedEntry) {
  return database.changeEntries(() =>
    places.map((place) => [
      `${PLACES_PATH}/${place.id}`,
      createEntry(place, { existsOnServer: true }),
    ]),
  );
}

beforeEach(() => {
  storage = createMemoryStorage();
  reportError = jest.fn();
});

test('a reopened database has every entry, however many reads that takes', async () => {
  const places = range(450).map(() => createPlace());
  await storePlaces(await openDatabase(), places);

  const { documents } = (await openDatabase()).store.getState();

  expect([...documents[PLACES_PATH].values()]).toEqual(places);
});

test('another user of the phone sees no entry', async () => {
  await storePlaces(await openDatabase(), [PLACE]);

  expect((await openDatabase(PARTNER_ID)).store.getState().documents).toEqual({});
});

test('a save writes only its own record', async () => {
  const database = await openDatabase();
  await storePlaces(database, [createPlace(), createPlace()]);
  const multiSet = jest.spyOn(storage, 'multiSet');

  await storePlaces(database, [PLACE]);

  expect(multiSet.mock.calls).toEqual([
    [[[expect.stringContaining(PLACE_PATH), expect.any(String)]]],
  ]);
});

test('a failed write changes no state', async () => {
  const database = await openDatabase();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await expect(storePlaces(database, [PLACE])).rejects.toThrow('disk full');

  expect(database.getEntry(PLACE_PATH)).toBeUndefined();
});

test('a change of status alone keeps the identity of the collection', async () => {
  const database = await openDatabase();
  await storePlaces(database, [PLACE], createPendingEntry);
  const placesById = database.store.getState().documents[PLACES_PATH];

  await storePlaces(database, [{ ...PLACE }]);

  expect(database.store.getState().documents[PLACES_PATH]).toBe(placesById);
});

test('a closed database rejects a change', async () => {
  const database = await openDatabase();
  await database.close();

  await expect(storePlaces(database, [PLACE])).rejects.toThrow('after close');
});

describe.each(['{"document":{"id', 'null', '{"document":{"id":"a"}}'])(
  'the stored entry %s',
  (json) => {
    beforeEach(async () => {
      const database = await openDatabase();
      await storePlaces(database, [PLACE]);
      await database.changeCursors([[PLACES_PATH, CURSOR]]);
      storage.values.set(`duri:v1:${USER_ID}:entry:${PLACES_PATH}/a`, json);
    });

    test('is skipped, and the others open', async () => {
      const { documents } = (await openDatabase()).store.getState();

      expect([...documents[PLACES_PATH].values()]).toEqual([PLACE]);
    });

    test('is reported at one launch only', async () => {
      await openDatabase();
      await openDatabase();

      expect(reportError).toHaveBeenCalledTimes(1);
    });

    test('resets its cursor for later launches too', async () => {
      await openDatabase();

      expect((await openDatabase()).store.getState().cursors.size).toBe(0);
    });
  },
);

test('an unreadable cursor is ignored', async () => {
  storage.values.set(`duri:v1:${USER_ID}:cursor:${PLACES_PATH}`, '{"syncedAtMs":"soon"}');

  expect((await openDatabase()).store.getState().cursors.size).toBe(0);
});

test('pruning removes only the synced tombstones that are 30 days old', async () => {
  const nowMs = Date.UTC(2026, 5, 1);
  const database = await openDatabase();
  const recentTombstone = createPlace({ deleted: true, updatedAt: Date.UTC(2026, 4, 3) });
  const unsentTombstone = createPlace({ deleted: true });
  await storePlaces(database, [PLACE, recentTombstone, createPlace({ deleted: true })]);
  await storePlaces(database, [unsentTombstone], createPendingEntry);

  await pruneTombstones(database, nowMs);

  const { documents } = (await openDatabase()).store.getState();
  expect([...documents[PLACES_PATH].values()]).toEqual([PLACE, recentTombstone, unsentTombstone]);
});
