// Phones hold data in this format, so the fixture is frozen: a new format needs a migration.
import { parseDocumentPath } from '../../../domain/documentPaths.js';
import { RECORD_SCHEMAS } from '../../../domain/recordSchemas.js';
import { openLocalDatabase } from '../../../services/account/localDatabase.js';
import { loadPreferenceStore } from '../../../services/preferences.js';
import storageV1 from '../../fixtures/storageV1.json';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { createSeededServer, startFakePhone } from '../../support/startFakePhone.js';

function listValues(prefix) {
  return Object.entries(storageV1)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => [key.slice(prefix.length), value]);
}

const ENTRIES = listValues('duri:v1:user-a:entry:');
const CURSORS = listValues('duri:v1:user-a:cursor:');

function createStorage() {
  const pairs = Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]);
  return createMemoryStorage(new Map(pairs));
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 0, 15) }));

test('every entry and cursor of version 1 opens', async () => {
  const database = await openLocalDatabase({ storage: createStorage(), userId: 'user-a' });

  expect(ENTRIES.map(([path]) => [path, database.getEntry(path)])).toEqual(ENTRIES);
  expect([...database.store.getState().cursors]).toEqual(CURSORS);
});

test.each(Object.keys(RECORD_SCHEMAS))('a version 1 record of %s is valid', (collection) => {
  const [, { document }] = ENTRIES.find(
    ([path]) => parseDocumentPath(path).collection === collection,
  );

  expect(RECORD_SCHEMAS[collection].parse(document)).toEqual(document);
});

test('the version 1 user opens before Firebase answers', async () => {
  const backend = { subscribeToUser: () => () => {} };

  const phone = await startFakePhone(createSeededServer(), { storage: createStorage(), backend });

  expect(phone.account).toMatchObject(storageV1['duri:v1:user']);
});

test('a pending version 1 entry uploads', async () => {
  const server = createSeededServer();

  await startFakePhone(server, { storage: createStorage() });

  expect(server.getDocument('couples/couple-1/expenses/expense-1').amountKrw).toBe(30001);
});

test('the version 1 preferences open', async () => {
  const store = await loadPreferenceStore({ storage: createStorage() });

  expect(store.getState()).toMatchObject(storageV1['duri:v1:preferences'].state);
});
