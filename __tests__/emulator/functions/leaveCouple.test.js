import { range } from 'es-toolkit/math';
import { adminAuth } from '../../../dev/sampleData/emulatorAdmin.js';
import { seedRecords } from '../../../dev/sampleData/seedCouple.js';
import { PAGE_SIZE } from '../../../functions/lib/limits.js';
import { createPlace, createSpin } from '../../support/recordFactories.js';
import {
  callAndCrash,
  callAndCrashAtEveryStep,
  callFunction,
  createNewUser,
  expectRefusal,
  fetchCouple,
  fetchDocument,
  fetchProfile,
  REQUEST_DATE,
  seedInviter,
  seedPairedUsers,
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

const CALL_VARIANTS = [
  ['an uninterrupted call', callFunction],
  ['a crash at every step', callAndCrashAtEveryStep],
];

async function expectAccountToBeDeleted(userId) {
  expect(await fetchProfile(userId)).toBeNull();
  await expect(adminAuth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

describe('unpair', () => {
  test.each([true, false])(
    'the partner keeps everything when shouldKeepCopy is %s',
    async (shouldKeepCopy) => {
      const records = createRecordSet();
      const { coupleId, userId, partnerId } = await seedPairedUsers(records);

      await callFunction('unpair', userId, { shouldKeepCopy });

      expect(await fetchCouple(coupleId)).toMatchObject({ memberIds: [partnerId], jobId: null });
      expect(await fetchRecordSet(coupleId)).toEqual(assignCouple(records, coupleId));
    },
  );

  test.each(CALL_VARIANTS)(
    'a copy has the start date and every record after %s',
    async (_description, call) => {
      const spins = range(PAGE_SIZE + 1).map(() => createSpin());
      const { coupleId: sourceId, userId } = await seedPairedUsers({ ...createRecordSet(), spins });

      await call('unpair', userId, { shouldKeepCopy: true });

      const { coupleId } = await fetchProfile(userId);
      const { startDate } = await fetchCouple(sourceId);
      expect(await fetchCouple(coupleId)).toMatchObject({
        memberIds: [userId],
        startDate,
        jobId: null,
      });
      expect(await fetchRecordSet(coupleId)).toEqual(
        assignCouple(await fetchRecordSet(sourceId), coupleId),
      );
    },
  );

  test('a copy counts as records from an earlier relationship', async () => {
    const { userId } = await seedPairedUsers();

    await callFunction('unpair', userId, { shouldKeepCopy: true });

    await expectRefusal(callFunction('createCouple', userId), 'choiceRequired');
  });

  test('a resumed copy omits what the partner created after the user left', async () => {
    const { coupleId: sourceId, userId } = await seedPairedUsers();
    await callAndCrash('unpair', userId);
    await seedRecords(sourceId, { places: [createPlace()] });

    const { coupleId } = await callFunction('unpair', userId);

    expect(await fetchServerRecords(coupleId, 'places')).toEqual([]);
  });

  test('leaving the records gives an empty couple that starts today', async () => {
    const { userId } = await seedPairedUsers(createRecordSet());

    const { coupleId } = await callFunction('unpair', userId, { shouldKeepCopy: false });

    expect(await fetchProfile(userId)).toMatchObject({ coupleId, mergedFromCoupleId: null });
    expect(await fetchCouple(coupleId)).toMatchObject({
      startDate: REQUEST_DATE,
      hasFormerPartner: false,
    });
    expect(await fetchRecordSet(coupleId)).toEqual(EMPTY_RECORD_SET);
  });

  test('a user without a partner keeps their couple', async () => {
    const { coupleId, userId } = await seedSoloUser();

    expect(await callFunction('unpair', userId, { shouldKeepCopy: false })).toEqual({ coupleId });
  });
});

describe('deleteAccount', () => {
  test.each(CALL_VARIANTS)(
    'nothing of a solo user remains after %s',
    async (_description, call) => {
      const { coupleId, userId, code } = await seedInviter(createRecordSet);

      await call('deleteAccount', userId);

      await expectAccountToBeDeleted(userId);
      expect(await fetchCouple(coupleId)).toBeNull();
      expect(await fetchRecordSet(coupleId)).toEqual(EMPTY_RECORD_SET);
      expect(await fetchDocument(`invites/${code}`)).toBeNull();
    },
  );

  test('a partner keeps the couple and its records', async () => {
    const records = createRecordSet();
    const { coupleId, userId, partnerId } = await seedPairedUsers(records);

    await callFunction('deleteAccount', userId);

    await expectAccountToBeDeleted(userId);
    expect(await fetchCouple(coupleId)).toMatchObject({
      memberIds: [partnerId],
      hasFormerPartner: true,
    });
    expect(await fetchRecordSet(coupleId)).toEqual(assignCouple(records, coupleId));
  });

  test('a couple that the user gave up to start fresh is deleted at once', async () => {
    const { coupleId, userId } = await seedUserWithFormerPartner(createRecordSet());
    await callFunction('createCouple', userId, { earlierRecords: 'startFresh' });

    await callFunction('deleteAccount', userId);

    expect(await fetchCouple(coupleId)).toBeNull();
    expect(await fetchRecordSet(coupleId)).toEqual(EMPTY_RECORD_SET);
  });

  test('a user without a profile loses the auth record and the attempt counter', async () => {
    const userId = await createNewUser();
    await expectRefusal(callFunction('joinCouple', userId, { code: 'ZZZZZZ' }), 'notFound');

    await callFunction('deleteAccount', userId);

    await expectAccountToBeDeleted(userId);
    expect(await fetchDocument(`joinAttempts/${userId}`)).toBeNull();
  });

  test('an account whose deletion was interrupted cannot create a profile', async () => {
    const { userId } = await seedPairedUsers();
    await callAndCrash('deleteAccount', userId);

    await expectRefusal(callFunction('createCouple', userId), 'accountDeleted');

    await expectAccountToBeDeleted(userId);
  });
});
