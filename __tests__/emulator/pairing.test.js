// The app's real session against the Functions emulator and the rules.
import { buildCouplePath } from '../../domain/documentPaths.js';
import { selectCouple, selectCoupleId, selectPartnerId } from '../../services/account/selectors.js';
import { createExpense, createPlace } from '../support/recordFactories.js';
import { fetchServerRecords, seedTestCouple } from './support/serverData.js';
import { startPhone } from './support/startPhone.js';
import { waitUntil } from './support/waitUntil.js';

const TODAY = '2026-01-15';

const listPlaceNames = (phone) =>
  phone
    .listRecords('places')
    .map(({ name }) => name)
    .sort();
const readStorageText = (phone) => [...phone.storage.values].join();

function addPlace({ account }, name) {
  return account.createRecord('places', createPlace({ name, createdBy: account.userId }));
}

async function startSoloPhone(places = []) {
  const { logins } = await seedTestCouple({ names: ['Jiwoo'], records: { places } });
  return { login: logins[0], phone: await startPhone(logins[0]) };
}

async function pairPhones(inviterPhone, joinerPhone) {
  await inviterPhone.account.createCouple({
    nickname: 'Jiwoo',
    startDate: TODAY,
    shouldCreateInvite: true,
  });
  const code = await waitUntil(() => selectCouple(inviterPhone.getState()).inviteCode);
  await joinerPhone.account.joinCouple({ nickname: 'Minjun', code });
}

test('the solo records of both partners, pending ones included, reach both phones', async () => {
  const { phone: inviterPhone } = await startSoloPhone([createPlace({ name: 'Inviter synced' })]);
  const { phone: joinerPhone } = await startSoloPhone([createPlace({ name: 'Joiner synced' })]);
  await addPlace(inviterPhone, 'Inviter pending');
  await addPlace(joinerPhone, 'Joiner pending');

  await pairPhones(inviterPhone, joinerPhone);

  for (const phone of [inviterPhone, joinerPhone]) {
    await waitUntil(() => phone.listRecords('places').length === 4);
    expect(listPlaceNames(phone)).toEqual([
      'Inviter pending',
      'Inviter synced',
      'Joiner pending',
      'Joiner synced',
    ]);
  }
});

test('what an offline second phone of the joiner wrote reaches the partner', async () => {
  const place = createPlace({ name: 'Original' });
  const { phone: inviterPhone } = await startSoloPhone();
  const { phone: joinerPhone, login } = await startSoloPhone([place]);
  const offlinePhone = await startPhone(login);
  await offlinePhone.goOffline();
  await offlinePhone.account.updateRecord('places', place.id, { name: 'Edited offline' });
  await offlinePhone.account.createRecord(
    'expenses',
    createExpense({ paidBy: login.id, counterpartyId: null }),
  );
  await pairPhones(inviterPhone, joinerPhone);

  offlinePhone.goOnline();

  await waitUntil(() => listPlaceNames(inviterPhone).includes('Edited offline'));
  const expense = await waitUntil(() => inviterPhone.listRecords('expenses')[0]);
  expect(expense).toMatchObject({ paidBy: login.id, counterpartyId: inviterPhone.account.userId });
});

test('leaving the records uploads the outbox, then ends the access and the cache', async () => {
  const { coupleId, logins } = await seedTestCouple();
  const phone = await startPhone(logins[0]);
  await addPlace(phone, 'Last date');

  await phone.account.unpair({ shouldKeepCopy: false, today: TODAY });

  await waitUntil(() => !readStorageText(phone).includes(coupleId));
  expect(await fetchServerRecords(coupleId, 'places')).toMatchObject([{ name: 'Last date' }]);
  await expect(phone.backend.fetchDocument(buildCouplePath(coupleId))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('the partner and a second phone of the leaver notice an unpairing', async () => {
  const { logins } = await seedTestCouple();
  const [phone, secondPhone, partnerPhone] = await Promise.all(
    [logins[0], ...logins].map((login) => startPhone(login)),
  );

  await phone.account.unpair({ shouldKeepCopy: false, today: TODAY });

  await waitUntil(() =>
    [phone, secondPhone, partnerPhone].every(({ getState }) => !selectPartnerId(getState())),
  );
  expect(selectCoupleId(secondPhone.getState())).toBe(selectCoupleId(phone.getState()));
});

test('a kept copy downloads and can be edited without affecting the partner', async () => {
  const place = createPlace({ name: 'Original' });
  const { coupleId, logins } = await seedTestCouple({ records: { places: [place] } });
  const phone = await startPhone(logins[0]);
  await phone.account.unpair({ shouldKeepCopy: true, today: TODAY });
  await waitUntil(() => !selectPartnerId(phone.getState()) && phone.getRecord('places', place.id));

  await phone.account.updateRecord('places', place.id, { name: 'Edited' });
  await phone.flushOutbox();

  expect(await fetchServerRecords(selectCoupleId(phone.getState()), 'places')).toMatchObject([
    { name: 'Edited' },
  ]);
  expect(await fetchServerRecords(coupleId, 'places')).toMatchObject([{ name: 'Original' }]);
});

test('deleting the account signs the phone out and erases its storage', async () => {
  const { phone, login } = await startSoloPhone([createPlace()]);

  await phone.account.deleteAccount();

  await waitUntil(() => !readStorageText(phone).includes(login.id));
  expect(phone.account).toBeNull();
});
