import { buildRecordPath, buildUserPath } from '../../../domain/documentPaths.js';
import { createBackendError } from '../../support/createFakeServer.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { COUPLE_ID, createPlace, USER_ID } from '../../support/recordFactories.js';
import { PARTNER } from '../../support/seedFakeCouple.js';
import {
  createSeededServer,
  flushPromises,
  STALLED_WRITES,
  startFakePhone,
} from '../../support/startFakePhone.js';

const PLACE = createPlace({ name: 'Seeded' });
const PLACE_PATH = buildRecordPath(COUPLE_ID, 'places', PLACE.id);

let server;

const renamePlace = ({ account }) => account.updateRecord('places', PLACE.id, { name: 'Edited' });
const getServerName = () => server.getDocument(PLACE_PATH).name;

beforeEach(() => {
  jest.useFakeTimers();
  server = createSeededServer({ places: [PLACE] });
});

test('the previous user’s records open before Firebase restores that user', async () => {
  const phone = await startFakePhone(server);

  const restartedPhone = await phone.restart({ backend: { subscribeToUser: () => () => {} } });

  expect(restartedPhone.getRecord('places', PLACE.id)).toEqual(PLACE);
});

test('an unreadable cached user is replaced by Firebase’s user', async () => {
  const storage = createMemoryStorage(new Map([['duri:v1:user', '{"userId']]));

  const { session } = await startFakePhone(server, { storage });

  expect(session.store.getState()).toMatchObject({
    account: { userId: USER_ID },
    fatalError: null,
  });
});

test('a user signs in although the cached user cannot be written', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  const phone = await startFakePhone(server, { storage });

  expect(phone.account.userId).toBe(USER_ID);
});

test('storage that cannot be read is a fatal error', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));

  const { session } = await startFakePhone(server, { storage });

  expect(session.store.getState().fatalError.message).toBe('database is locked');
});

describe('signing out', () => {
  test('erases everything that is synced', async () => {
    const phone = await startFakePhone(server);

    await phone.session.signOut();

    expect(await phone.storage.getAllKeys()).toEqual([]);
  });

  test('keeps a save that was still being written, and uploads it at the next sign-in', async () => {
    const phone = await startFakePhone(server, { backend: STALLED_WRITES });
    const { multiSet } = phone.storage;
    jest
      .spyOn(phone.storage, 'multiSet')
      .mockImplementationOnce((pairs) => flushPromises().then(() => multiSet(pairs)));

    await Promise.all([renamePlace(phone), phone.session.signOut()]);
    await phone.restart();

    expect(getServerName()).toBe('Edited');
  });

  test('hides unsent edits from the next user, even the partner', async () => {
    const phone = await startFakePhone(server, { backend: STALLED_WRITES });
    await renamePlace(phone);

    await phone.session.signOut();
    const partnerPhone = await phone.restart({ user: PARTNER });

    expect(partnerPhone.getRecord('places', PLACE.id)).toEqual(PLACE);
    expect(getServerName()).toBe('Seeded');
  });

  test('with shouldDiscardUnsent erases unsent edits too', async () => {
    const phone = await startFakePhone(server, { backend: STALLED_WRITES });
    await renamePlace(phone);

    await phone.session.signOut({ shouldDiscardUnsent: true });

    expect(await phone.storage.getAllKeys()).toEqual([]);
  });

  test('while a rejection is being handled leaves the edit pending', async () => {
    const phone = await startFakePhone(server);
    phone.backend.updateDocument = () => Promise.reject(createBackendError('permission-denied'));
    phone.backend.fetchDocument = async () => {
      await phone.session.signOut();
      throw createBackendError('permission-denied');
    };

    await renamePlace(phone);
    await flushPromises();
    await phone.restart();

    expect(getServerName()).toBe('Edited');
    expect(phone.reportError).not.toHaveBeenCalled();
  });

  test('leaves the account open when Firebase fails', async () => {
    const backend = { signOut: () => Promise.reject(new Error('persistence failed')) };
    const phone = await startFakePhone(server, { backend });

    await expect(phone.session.signOut({ shouldDiscardUnsent: true })).rejects.toThrow();

    expect(phone.getRecord('places', PLACE.id)).toEqual(PLACE);
  });
});

test('a profile deleted from another phone signs out and erases everything', async () => {
  const phone = await startFakePhone(server, { backend: STALLED_WRITES });
  await renamePlace(phone);
  server.versions.delete(buildUserPath(USER_ID));

  const restartedPhone = await phone.restart({ backend: STALLED_WRITES });

  expect(restartedPhone.account).toBeNull();
  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('a stale snapshot without the profile erases nothing', async () => {
  const phone = await startFakePhone(server);
  function subscribeToDocument(_path, { onDocument }) {
    onDocument(null);
    return () => {};
  }

  const restartedPhone = await phone.restart({ backend: { subscribeToDocument } });

  expect(restartedPhone.getRecord('places', PLACE.id)).toEqual(PLACE);
});
