import { delay } from 'es-toolkit/promise';
import { buildRecordPath } from '../../domain/documentPaths.js';
import { COMPLETION_DELAY_MS, startMissionCompletion } from '../../services/missionCompletion.js';
import { createMission, createPlace, createSpin, LOCATIONS } from '../support/recordFactories.js';
import { fetchServerRecords, seedTestCouple } from './support/serverData.js';
import { startPhone } from './support/startPhone.js';
import { waitUntil } from './support/waitUntil.js';

const mission = createMission({ type: 'newDongs', target: 2 });
const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

async function startCouple() {
  const { coupleId, logins } = await seedTestCouple({ records: { missions: [mission] } });
  const phones = await Promise.all(logins.map((login) => startPhone(login)));
  for (const { account, reportError } of phones) {
    stopFunctions.push(startMissionCompletion(account, reportError));
  }
  const fetchMission = async () => (await fetchServerRecords(coupleId, 'missions'))[0];
  return { phones, fetchMission };
}

function logVisit({ account }, location) {
  return account.createRecord('places', createPlace({ ...location, createdBy: account.userId }));
}

function waitForCompletion(phone) {
  return waitUntil(() => phone.getRecord('missions', mission.id).state === 'completed');
}

/** Leaves a completion that no phone could derive again. */
async function completeAndDeleteVisits(phone) {
  const visits = [
    await logVisit(phone, LOCATIONS.yeonnam),
    await logVisit(phone, LOCATIONS.mangwon),
  ];
  await waitForCompletion(phone);
  await Promise.all(visits.map(({ id }) => phone.account.deleteRecord('places', id)));
}

test.each([
  ['the editing phone', 1],
  ['the completing phone', 0],
])(
  'a later edit of a stale copy keeps the completion when %s is offline',
  async (_, offlineIndex) => {
    const { phones, fetchMission } = await startCouple();
    await phones[offlineIndex].goOffline();
    await completeAndDeleteVisits(phones[0]);
    await phones[1].account.updateRecord('missions', mission.id, { title: 'Renamed' });
    await phones[1 - offlineIndex].flushOutbox();

    phones[offlineIndex].goOnline();
    await waitUntil(() => phones[offlineIndex].getState().outbox.size === 0);

    expect(await fetchMission()).toMatchObject({ title: 'Renamed', state: 'completed' });
  },
);

test('two phones that both reach the target agree and then stop writing', async () => {
  const { phones, fetchMission } = await startCouple();
  await logVisit(phones[0], LOCATIONS.yeonnam);
  await logVisit(phones[1], LOCATIONS.mangwon);
  await Promise.all(phones.map(waitForCompletion));
  await Promise.all(phones.map((phone) => phone.flushOutbox()));
  const expectedMission = await fetchMission();

  await delay(2 * COMPLETION_DELAY_MS);

  expect(await fetchMission()).toEqual(expectedMission);
  for (const phone of phones) {
    expect(phone.getRecord('missions', mission.id).completedAt).toBe(expectedMission.completedAt);
    expect(phone.getState().outbox.size).toBe(0);
  }
});

test('progress below the target is never uploaded', async () => {
  const { phones, fetchMission } = await startCouple();
  await logVisit(phones[0], LOCATIONS.yeonnam);
  await waitUntil(() => phones[1].listRecords('places').length === 1);

  await delay(2 * COMPLETION_DELAY_MS);

  expect(await fetchMission()).toMatchObject({ progress: 0, updatedAt: mission.updatedAt });
});

test.each([
  ['missions', () => createMission()],
  ['spins', (userId) => createSpin({ spunBy: userId })],
])('the rules let a user write %s only in their own couple', async (collection, buildRecord) => {
  const [ownCouple, otherCouple] = await Promise.all([seedTestCouple(), seedTestCouple()]);
  const [login] = ownCouple.logins;
  const { backend } = await startPhone(login);

  function writeRecord({ coupleId }) {
    const record = { ...buildRecord(login.id), coupleId, updatedBy: login.id };
    return backend.createDocument(buildRecordPath(coupleId, collection, record.id), record);
  }

  await expect(writeRecord(ownCouple)).resolves.toBeUndefined();
  await expect(writeRecord(otherCouple)).rejects.toMatchObject({ code: 'permission-denied' });
});
