import { keyBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { createPlace } from '../support/recordFactories.js';
import { fetchServerRecords, seedTestCouple } from './support/serverData.js';
import { startPhone } from './support/startPhone.js';
import { waitUntil } from './support/waitUntil.js';

// The defaults keep `npm test` short; docs/sync.md has the command for the full sizes.
const OFFLINE_EDIT_COUNT = Number(process.env.DURI_OFFLINE_EDIT_COUNT ?? 60);
const COUPLE_COUNT = Number(process.env.DURI_COUPLE_COUNT ?? 3);
const PLACES_PER_PARTNER = 2;
const TIMEOUT_MS = 600_000;

jest.setTimeout(TIMEOUT_MS);

function indexById(records) {
  return keyBy(records, ({ id }) => id);
}

function addPlaces({ account }, placeCount) {
  const addPlace = () => account.createRecord('places', createPlace({ createdBy: account.userId }));
  return Promise.all(range(placeCount).map(addPlace));
}

test(`${OFFLINE_EDIT_COUNT} offline edits upload after a restart`, async () => {
  const { coupleId, logins } = await seedTestCouple();
  const phone = await startPhone(logins[0]);
  await phone.goOffline();
  const places = await addPlaces(phone, OFFLINE_EDIT_COUNT);
  await phone.stop();

  const restartedPhone = await startPhone(logins[0], { storage: phone.storage });
  await restartedPhone.flushOutbox();

  expect(indexById(await fetchServerRecords(coupleId, 'places'))).toEqual(indexById(places));
});

test(`${COUPLE_COUNT} couples write at once with nothing lost or crossed`, async () => {
  const couples = [];
  while (couples.length < COUPLE_COUNT) {
    const { coupleId, logins } = await seedTestCouple();
    couples.push({ coupleId, phones: await Promise.all(logins.map((login) => startPhone(login))) });
  }

  async function writeAndCompare({ coupleId, phones }) {
    const places = await Promise.all(phones.map((phone) => addPlaces(phone, PLACES_PER_PARTNER)));
    const expectedPlaces = places.flat();
    for (const phone of phones) {
      await waitUntil(
        () => phone.listRecords('places').length >= expectedPlaces.length,
        TIMEOUT_MS,
      );
      expect(indexById(phone.listRecords('places'))).toEqual(indexById(expectedPlaces));
    }
    const serverPlaces = await fetchServerRecords(coupleId, 'places');
    expect(indexById(serverPlaces)).toEqual(indexById(expectedPlaces));
  }

  await Promise.all(couples.map(writeAndCompare));
});
