import { createTestIdToken } from '../../dev/common/testLogins.js';
import { adminFirestore } from '../../dev/sampleData/emulatorAdmin.js';
import { buildRecordPath, buildUserPath } from '../../domain/documentPaths.js';
import { selectFailedCount } from '../../services/account/selectors.js';
import { createPlace } from '../support/recordFactories.js';
import { fetchServerRecords, seedTestCouple } from './support/serverData.js';
import { startPhone } from './support/startPhone.js';
import { waitUntil } from './support/waitUntil.js';

const PLACE_ID = 'seeded-place';
const HOUR_MS = 3_600_000;

/** Seeds a couple with one place, which someone else created. */
async function seedCoupleWithPlace() {
  const { coupleId, logins } = await seedTestCouple({
    records: { places: [createPlace({ id: PLACE_ID, name: 'Seeded' })] },
  });
  async function fetchServerNames() {
    return (await fetchServerRecords(coupleId, 'places')).map(({ name }) => name).sort();
  }
  const [login, partnerLogin] = logins;
  const placePath = buildRecordPath(coupleId, 'places', PLACE_ID);
  return { login, partnerLogin, placePath, fetchServerNames };
}

function addPlace({ account }, name) {
  return account.createRecord('places', createPlace({ name, createdBy: account.userId }));
}

function renamePlace({ account }, name) {
  return account.updateRecord('places', PLACE_ID, { name });
}

function listNames(phone) {
  return phone
    .listRecords('places')
    .map(({ name }) => name)
    .sort();
}

function reconnectAndFlush(phone) {
  phone.goOnline();
  return phone.flushOutbox();
}

test('an edit made offline at 10:00 does not overwrite the partner’s edit of 11:00', async () => {
  const { login, partnerLogin, fetchServerNames } = await seedCoupleWithPlace();
  const phone = await startPhone(login, { getNowMs: () => Date.parse('2026-02-01T10:00Z') });
  const partnerPhone = await startPhone(partnerLogin, {
    getNowMs: () => Date.parse('2026-02-01T11:00Z'),
  });
  await phone.goOffline();
  await renamePlace(phone, 'Edited at 10:00');
  await renamePlace(partnerPhone, 'Edited at 11:00');
  await partnerPhone.flushOutbox();

  await reconnectAndFlush(phone);

  expect(await fetchServerNames()).toEqual(['Edited at 11:00']);
  expect(listNames(phone)).toEqual(['Edited at 11:00']);
  expect(phone.getState().replacedEdits).toHaveLength(1);
});

test('a phone whose clock is an hour slow can edit the partner’s latest version', async () => {
  const { login, partnerLogin, fetchServerNames } = await seedCoupleWithPlace();
  const slowPhone = await startPhone(login, { getNowMs: () => Date.now() - HOUR_MS });
  await renamePlace(await startPhone(partnerLogin), 'By the partner');
  await waitUntil(() => listNames(slowPhone).includes('By the partner'));

  await renamePlace(slowPhone, 'By the slow phone');
  await slowPhone.flushOutbox();

  expect(await fetchServerNames()).toEqual(['By the slow phone']);
});

test('a lost acknowledgement and a restart give one record', async () => {
  const { login, fetchServerNames } = await seedCoupleWithPlace();
  let isDroppingResponses = false;
  const phone = await startPhone(login, {
    overrideBackend: (backend) => ({
      createDocument: (path, fields) =>
        backend.createDocument(path, fields).then(() => new Promise(() => {})),
      subscribeToCollection: (path, syncedAfterMs, { onChanges, onError }) =>
        backend.subscribeToCollection(path, syncedAfterMs, {
          onChanges: (changes) => isDroppingResponses || onChanges(changes),
          onError,
        }),
    }),
  });
  isDroppingResponses = true;
  await addPlace(phone, 'Added');
  await waitUntil(async () => (await fetchServerNames()).includes('Added'));
  expect(phone.getState().outbox.size).toBe(1);
  await phone.stop();

  const restartedPhone = await startPhone(login, { storage: phone.storage });
  await restartedPhone.flushOutbox();

  expect(await fetchServerNames()).toEqual(['Added', 'Seeded']);
  expect(restartedPhone.getState()).toMatchObject({ outbox: new Map(), replacedEdits: [] });
});

test('an edit made during its own upload survives', async () => {
  const { login, fetchServerNames } = await seedCoupleWithPlace();
  const phone = await startPhone(login, {
    overrideBackend: (backend) => ({
      async updateDocument(path, fields) {
        const acknowledgement = backend.updateDocument(path, fields);
        if (fields.name === 'First edit') {
          await renamePlace(phone, 'Second edit');
        }
        return acknowledgement;
      },
    }),
  });

  await renamePlace(phone, 'First edit');
  await phone.flushOutbox();

  expect(await fetchServerNames()).toEqual(['Second edit']);
});

test('an offline start keeps all local records', async () => {
  const { login } = await seedCoupleWithPlace();
  const phone = await startPhone(login);
  await phone.goOffline();
  await addPlace(phone, 'Added');
  await phone.stop();

  // The expired cursor asks for a full download, which Firestore answers from its empty cache.
  const restartedPhone = await startPhone(login, {
    storage: phone.storage,
    isOnline: false,
    getNowMs: () => Date.now() + 31 * 24 * HOUR_MS,
  });
  await waitUntil(() => !restartedPhone.getState().isServerReachable);

  expect(listNames(restartedPhone)).toEqual(['Added', 'Seeded']);
});

describe('an offline edit of a record that the server purges', () => {
  async function editPurgedPlace() {
    const couple = await seedCoupleWithPlace();
    const phone = await startPhone(couple.login);
    await phone.goOffline();
    await renamePlace(phone, 'Edited');
    await adminFirestore.doc(couple.placePath).delete();
    await reconnectAndFlush(phone);
    return { ...couple, phone };
  }

  test('fails and does not bring the record back', async () => {
    const { phone, fetchServerNames } = await editPurgedPlace();

    expect(await fetchServerNames()).toEqual([]);
    expect(selectFailedCount(phone.getState())).toBe(1);
  });

  test('becomes a new record on Retry', async () => {
    const { phone, placePath, fetchServerNames } = await editPurgedPlace();

    await phone.account.retryFailedEntry(placePath);
    await phone.flushOutbox();

    expect(await fetchServerNames()).toEqual(['Edited']);
    expect(phone.getRecord('places', PLACE_ID)).toBeUndefined();
  });
});

describe('signing out during an upload', () => {
  async function signOutDuringUpload() {
    const couple = await seedCoupleWithPlace();
    const phone = await startPhone(couple.login);
    await phone.goOffline();
    await addPlace(phone, 'Unsent');
    await phone.session.signOut();
    phone.goOnline();
    await phone.backend.reconnect();
    return { ...couple, phone };
  }

  async function signIn(phone, login) {
    await phone.backend.signInWithIdToken(createTestIdToken(login));
    await phone.waitForDownload();
    await phone.flushOutbox();
  }

  test('leaks nothing to the next account', async () => {
    const { phone, fetchServerNames } = await signOutDuringUpload();
    const nextCouple = await seedTestCouple({ names: ['Seoyeon'] });

    await signIn(phone, nextCouple.logins[0]);

    expect(Object.keys(phone.getState().documents).sort()).toEqual(['couples', 'users']);
    expect(await fetchServerRecords(nextCouple.coupleId, 'places')).toEqual([]);
    expect(await fetchServerNames()).toEqual(['Seeded']);
  });

  test('sends the edit when its author signs in again', async () => {
    const { phone, login, fetchServerNames } = await signOutDuringUpload();

    await signIn(phone, login);

    expect(await fetchServerNames()).toEqual(['Seeded', 'Unsent']);
  });
});

test('a full disk rejects a save, and the same input saves once there is space', async () => {
  const { login, fetchServerNames } = await seedCoupleWithPlace();
  const phone = await startPhone(login);
  const multiSet = jest.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await expect(addPlace(phone, 'Added')).rejects.toThrow('disk full');
  multiSet.mockRestore();
  await addPlace(phone, 'Added');
  await phone.flushOutbox();

  expect(await fetchServerNames()).toEqual(['Added', 'Seeded']);
});

test('a record that the rules refuse blocks no other', async () => {
  const { login, partnerLogin, fetchServerNames } = await seedCoupleWithPlace();
  const phone = await startPhone(login);

  await phone.account.createRecord('places', createPlace({ createdBy: partnerLogin.id }));
  await addPlace(phone, 'Added');
  await phone.flushOutbox();

  expect(await fetchServerNames()).toEqual(['Added', 'Seeded']);
  expect(selectFailedCount(phone.getState())).toBe(1);
});

test('a phone signs out and erases its data when its profile is deleted', async () => {
  const { login } = await seedCoupleWithPlace();
  const phone = await startPhone(login);

  await adminFirestore.doc(buildUserPath(login.id)).delete();
  await waitUntil(() => !phone.account);

  expect(await phone.storage.getAllKeys()).toEqual([]);
});

test('a read that a reconnection interrupts still succeeds', async () => {
  const { login, placePath } = await seedCoupleWithPlace();
  const { backend } = await startPhone(login);

  const [place] = await Promise.all([backend.fetchDocument(placePath), backend.reconnect()]);

  expect(place.name).toBe('Seeded');
});
