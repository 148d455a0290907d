import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { adminAuth, adminFirestore } from '../../../dev/sampleData/emulatorAdmin.js';
import { buildCouplePath, buildRecordPath } from '../../../domain/documentPaths.js';
import { PAGE_SIZE } from '../../../functions/lib/limits.js';
import { createPlace, createSpin, RECORD_FACTORIES } from '../../support/recordFactories.js';
import {
  callAndCrash,
  callFunction,
  expireInvite,
  fetchCouple,
  fetchDocument,
  runPurge,
  seedInviter,
  seedSoloUser,
  seedUserWithFormerPartner,
} from '../support/cloudFunctions.js';
import {
  assignCouple,
  createRecordSet,
  EMPTY_RECORD_SET,
  fetchRecordSet,
} from '../support/recordSets.js';
import { fetchServerRecords } from '../support/serverData.js';

const getTimeDaysAgo = (dayCount) => Date.now() - dayCount * millisecondsInDay;

/** Resolves with the id of a couple whose `recordSet` reached the server `ageDays` ago. */
async function seedAgedRecords(recordSet, ageDays) {
  const { coupleId } = await seedSoloUser();
  const syncedAt = new Date(getTimeDaysAgo(ageDays));
  const batch = adminFirestore.batch();
  for (const [collection, records] of Object.entries(recordSet)) {
    for (const record of records) {
      const reference = adminFirestore.doc(buildRecordPath(coupleId, collection, record.id));
      batch.set(reference, { ...record, coupleId, syncedAt });
    }
  }
  await batch.commit();
  return coupleId;
}

async function seedSoftDeletedCouple(recordSet, ageDays) {
  const { coupleId, userId } = await seedUserWithFormerPartner(recordSet);
  await callFunction('createCouple', userId, { earlierRecords: 'startFresh' });
  await adminFirestore
    .doc(buildCouplePath(coupleId))
    .update({ deletedAt: getTimeDaysAgo(ageDays) });
  return coupleId;
}

test('records of every collection are purged 30 days after their deletion', async () => {
  const records = {
    ...mapValues(RECORD_FACTORIES, (createRecord) => [createRecord({ deleted: true })]),
    spins: range(PAGE_SIZE + 1).map(() => createSpin({ deleted: true })),
  };
  const coupleId = await seedAgedRecords(records, 30);

  await runPurge();

  expect(await fetchRecordSet(coupleId)).toEqual(EMPTY_RECORD_SET);
});

test.each([
  ['a live record', { deleted: false }, 400],
  ['a record deleted 29 days ago', { deleted: true }, 29],
  ['an old deletion that was uploaded today', { deleted: true, updatedAt: getTimeDaysAgo(40) }, 0],
])('%s survives', async (_description, fields, ageDays) => {
  const coupleId = await seedAgedRecords({ places: [createPlace(fields)] }, ageDays);

  await runPurge();

  expect(await fetchServerRecords(coupleId, 'places')).toHaveLength(1);
});

test('a record that was deleted 31 days ago and then restored survives', async () => {
  const place = createPlace({ deleted: true });
  const coupleId = await seedAgedRecords({ places: [place] }, 31);
  await adminFirestore
    .doc(buildRecordPath(coupleId, 'places', place.id))
    .update({ deleted: false });

  await runPurge();

  expect(await fetchServerRecords(coupleId, 'places')).toHaveLength(1);
});

test('a couple is purged with its records 30 days after its deletion', async () => {
  const coupleId = await seedSoftDeletedCouple(createRecordSet(), 30);

  await runPurge();

  expect(await fetchCouple(coupleId)).toBeNull();
  expect(await fetchRecordSet(coupleId)).toEqual(EMPTY_RECORD_SET);
});

test('a couple deleted 29 days ago survives', async () => {
  const records = createRecordSet();
  const coupleId = await seedSoftDeletedCouple(records, 29);

  await runPurge();

  expect(await fetchRecordSet(coupleId)).toEqual(assignCouple(records, coupleId));
});

test('an invite is purged only 30 days after its expiry', async () => {
  const [oldInviter, recentInviter] = await Promise.all([seedInviter(), seedInviter()]);
  await expireInvite(oldInviter, getTimeDaysAgo(30));
  await expireInvite(recentInviter, getTimeDaysAgo(29));

  await runPurge();

  expect(await fetchDocument(`invites/${oldInviter.code}`)).toBeNull();
  expect(await fetchDocument(`invites/${recentInviter.code}`)).not.toBeNull();
});

test('an interrupted job is finished and its couple unlocked', async () => {
  const records = createRecordSet();
  const [{ coupleId, code }, { userId }] = await Promise.all([
    seedInviter(),
    seedSoloUser(() => records),
  ]);
  await callAndCrash('joinCouple', userId, { code });

  await runPurge();

  expect(await fetchRecordSet(coupleId)).toEqual(assignCouple(records, coupleId));
  expect((await fetchCouple(coupleId)).jobId).toBeNull();
});

test('a job that crashed after it deleted the auth record is finished', async () => {
  const { userId } = await seedSoloUser();
  await callAndCrash('deleteAccount', userId);
  await adminAuth.deleteUser(userId);

  await runPurge();

  expect(await fetchDocument(`jobs/${userId}`)).toBeNull();
});
