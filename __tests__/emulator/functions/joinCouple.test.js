import { millisecondsInHour } from 'date-fns/constants';
import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { adminFirestore } from '../../../dev/sampleData/emulatorAdmin.js';
import { seedRecords } from '../../../dev/sampleData/seedCouple.js';
import { buildCollectionPath } from '../../../domain/documentPaths.js';
import {
  createExpense,
  createMission,
  createPlace,
  createSpin,
} from '../../support/recordFactories.js';
import {
  callAndCrash,
  callAndCrashAtEveryStep,
  callFunction,
  createNewUser,
  expectRefusal,
  expireInvite,
  fetchCouple,
  fetchProfile,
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

const UNKNOWN_CODE = 'ZZZZZZ';
const LARGE_MOVE_TIMEOUT_MS = 180_000;

function joinCouple(userId, code, earlierRecords) {
  return callFunction('joinCouple', userId, { code, earlierRecords });
}

test('a new user gets a profile and becomes the second member', async () => {
  const { coupleId, userId: inviterId, code } = await seedInviter();
  const userId = await createNewUser();

  await joinCouple(userId, code);

  expect(await fetchProfile(userId)).toMatchObject({ coupleId, nickname: 'Doyun' });
  expect(await fetchCouple(coupleId)).toMatchObject({
    memberIds: [inviterId, userId],
    inviteCode: null,
    jobId: null,
  });
});

test('a retry by the user who just joined succeeds', async () => {
  const { coupleId, code } = await seedInviter();
  const userId = await createNewUser();
  await joinCouple(userId, code);

  expect(await joinCouple(userId, code)).toEqual({ coupleId });
});

test('exactly one of 20 simultaneous joins with one code succeeds', async () => {
  const { coupleId, code } = await seedInviter();
  const userIds = await Promise.all(range(20).map(createNewUser));

  const results = await Promise.allSettled(userIds.map((userId) => joinCouple(userId, code)));

  const outcomeCounts = countBy(results, ({ status, reason }) => reason?.details?.reason ?? status);
  expect(outcomeCounts).toEqual({ fulfilled: 1, used: 19 });
  expect((await fetchCouple(coupleId)).memberIds).toHaveLength(2);
});

describe('refusals', () => {
  test('an unknown code is not found', async () => {
    await expectRefusal(joinCouple(await createNewUser(), UNKNOWN_CODE), 'notFound');
  });

  test('a code past its expiry is expired', async () => {
    const inviter = await seedInviter();
    await expireInvite(inviter);

    await expectRefusal(joinCouple(await createNewUser(), inviter.code), 'expired');
  });

  test('a former partner cannot return with the code that they used', async () => {
    const { code } = await seedInviter();
    const userId = await createNewUser();
    await joinCouple(userId, code);
    await callFunction('unpair', userId, { shouldKeepCopy: false });

    await expectRefusal(joinCouple(userId, code), 'used');
  });

  test('an earlier code of a couple that has two members is full', async () => {
    const inviter = await seedInviter();
    await expireInvite(inviter);
    const { inviteCode } = await callFunction('createCouple', inviter.userId);
    await joinCouple(await createNewUser(), inviteCode);

    await expectRefusal(joinCouple(await createNewUser(), inviter.code), 'full');
  });

  test('the inviter cannot use their own code', async () => {
    const { userId, code } = await seedInviter();

    await expectRefusal(joinCouple(userId, code), 'ownCode');
  });

  test('a paired user cannot join', async () => {
    const [{ code }, { userId }] = await Promise.all([seedInviter(), seedPairedUsers()]);

    await expectRefusal(joinCouple(userId, code), 'alreadyPaired');
  });

  test('joining revokes the invite of the joiner', async () => {
    const [inviter, joiner] = await Promise.all([seedInviter(), seedInviter()]);

    await joinCouple(joiner.userId, inviter.code);

    await expectRefusal(joinCouple(await createNewUser(), joiner.code), 'notFound');
  });
});

describe('the attempt limit', () => {
  test('refuses even a valid code after 10 failures', async () => {
    const [{ code }, userId] = await Promise.all([seedInviter(), createNewUser()]);
    for (let failureCount = 0; failureCount < 10; failureCount += 1) {
      await expectRefusal(joinCouple(userId, UNKNOWN_CODE), 'notFound');
    }

    await expectRefusal(joinCouple(userId, code), 'tooManyAttempts');
  });

  test('ignores failures that are over an hour old', async () => {
    const [{ coupleId, code }, userId] = await Promise.all([seedInviter(), createNewUser()]);
    const failureTimes = Array(10).fill(Date.now() - millisecondsInHour);
    await adminFirestore.doc(`joinAttempts/${userId}`).set({ failureTimes });

    expect(await joinCouple(userId, code)).toEqual({ coupleId });
  });
});

describe('solo records', () => {
  test.each([
    ['an uninterrupted call', callFunction],
    ['a crash at every step', callAndCrashAtEveryStep],
  ])('move unchanged and their couple is deleted after %s', async (_description, call) => {
    const records = createRecordSet();
    const [{ coupleId, code }, joiner] = await Promise.all([
      seedInviter(),
      seedSoloUser(() => records),
    ]);

    await call('joinCouple', joiner.userId, { code });

    expect(await fetchRecordSet(coupleId)).toEqual(assignCouple(records, coupleId));
    expect(await fetchRecordSet(joiner.coupleId)).toEqual(EMPTY_RECORD_SET);
    expect(await fetchCouple(joiner.coupleId)).toBeNull();
  });

  test(
    'all 5,000 of them move',
    async () => {
      const { coupleId, code } = await seedInviter();
      const joiner = await seedSoloUser(() => ({ spins: range(5000).map(() => createSpin()) }));

      await joinCouple(joiner.userId, code);

      const spins = adminFirestore.collection(buildCollectionPath(coupleId, 'spins'));
      expect((await spins.count().get()).data().count).toBe(5000);
    },
    LARGE_MOVE_TIMEOUT_MS,
  );

  test('the expenses of each partner get the other as counterparty', async () => {
    const buildRecords = (paidBy) => ({
      expenses: [createExpense({ paidBy, counterpartyId: null })],
    });
    const [inviter, joiner] = await Promise.all([
      seedInviter(buildRecords),
      seedSoloUser(buildRecords),
    ]);

    await joinCouple(joiner.userId, inviter.code);

    const expenses = await fetchServerRecords(inviter.coupleId, 'expenses');
    const parties = expenses.map(({ paidBy, counterpartyId }) => [paidBy, counterpartyId]);
    expect(Object.fromEntries(parties)).toEqual({
      [inviter.userId]: joiner.userId,
      [joiner.userId]: inviter.userId,
    });
  });

  test.each([
    [1, 'Target'],
    [-1, 'Source'],
  ])('when the target has a version %i ms newer, %s remains', async (offsetMs, expectedName) => {
    const place = createPlace({ name: 'Source' });
    const [{ coupleId, code }, { userId }] = await Promise.all([
      seedInviter(),
      seedSoloUser(() => ({ places: [place] })),
    ]);
    await callAndCrash('joinCouple', userId, { code });
    await seedRecords(coupleId, {
      places: [{ ...place, name: 'Target', updatedAt: place.updatedAt + offsetMs }],
    });

    await joinCouple(userId, code);

    expect(await fetchServerRecords(coupleId, 'places')).toMatchObject([{ name: expectedName }]);
  });

  test('a newer active version does not revert a completed mission', async () => {
    const mission = createMission({ updatedAt: 2 });
    const completedMission = { ...mission, state: 'completed', completedAt: 1, updatedAt: 1 };
    const { coupleId, code } = await seedInviter(() => ({ missions: [completedMission] }));
    const { userId } = await seedSoloUser(() => ({ missions: [mission] }));

    await joinCouple(userId, code);

    expect(await fetchServerRecords(coupleId, 'missions')).toMatchObject([{ state: 'completed' }]);
  });

  test('an interrupted move ends before the inviter can leave with a copy', async () => {
    const records = createRecordSet();
    const [inviter, joiner] = await Promise.all([seedInviter(), seedSoloUser(() => records)]);
    await callAndCrash('joinCouple', joiner.userId, { code: inviter.code });

    const { coupleId } = await callFunction('unpair', inviter.userId);

    expect(await fetchRecordSet(coupleId)).toEqual(assignCouple(records, coupleId));
  });
});

describe('records from an earlier relationship', () => {
  test('require a choice, and the code stays unused', async () => {
    const [{ coupleId, code }, { userId }] = await Promise.all([
      seedInviter(),
      seedUserWithFormerPartner(),
    ]);

    await expectRefusal(joinCouple(userId, code), 'choiceRequired');

    expect((await fetchCouple(coupleId)).inviteCode).toBe(code);
  });

  test('do not reach the new partner after starting fresh', async () => {
    const [{ coupleId, code }, joiner] = await Promise.all([
      seedInviter(),
      seedUserWithFormerPartner(createRecordSet()),
    ]);

    await joinCouple(joiner.userId, code, 'startFresh');

    expect(await fetchRecordSet(coupleId)).toEqual(EMPTY_RECORD_SET);
    expect(await fetchProfile(joiner.userId)).toMatchObject({ coupleId, mergedFromCoupleId: null });
    expect(await fetchCouple(joiner.coupleId)).toMatchObject({
      memberIds: [],
      deletedBy: joiner.userId,
    });
  });

  test('are not duplicated when former partners both bring them', async () => {
    const records = createRecordSet();
    const { coupleId, userId, partnerId } = await seedPairedUsers(records);
    await callFunction('unpair', partnerId);
    const { inviteCode } = await callFunction('createCouple', userId, { earlierRecords: 'bring' });

    await joinCouple(partnerId, inviteCode, 'bring');

    expect(await fetchRecordSet(coupleId)).toEqual(assignCouple(records, coupleId));
  });
});
