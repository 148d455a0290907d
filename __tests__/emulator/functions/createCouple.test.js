import { millisecondsInDay } from 'date-fns/constants';
import { adminAuth } from '../../../dev/sampleData/emulatorAdmin.js';
import { inviteCodeSchema } from '../../../domain/inviteCode.js';
import {
  callFunction,
  createNewUser,
  expectRefusal,
  expireInvite,
  fetchCouple,
  fetchProfile,
  REQUEST_DATE,
  seedInviter,
  seedPairedUsers,
  seedSoloUser,
  seedUserWithFormerPartner,
} from '../support/cloudFunctions.js';
import { createRecordSet, EMPTY_RECORD_SET, fetchRecordSet } from '../support/recordSets.js';

describe('every callable', () => {
  const CALLABLE_NAMES = ['createCouple', 'joinCouple', 'unpair', 'deleteAccount'];

  test.each(CALLABLE_NAMES)('%s refuses a signed-out caller', async (name) => {
    await expect(callFunction(name, null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test.each(CALLABLE_NAMES)('%s refuses the token of a deleted account', async (name) => {
    const userId = await createNewUser();
    await adminAuth.deleteUser(userId);

    await expectRefusal(callFunction(name, userId, { code: 'K7M4XD' }), 'accountDeleted');
  });

  test.each([
    ['createCouple', { nickname: '  ' }],
    ['createCouple', { nickname: '😀'.repeat(11) }],
    ['createCouple', { startDate: '2026-02-30' }],
    ['createCouple', { shouldCreateInvite: 'yes' }],
    ['createCouple', { earlierRecords: 'discard' }],
    ['joinCouple', { code: 'K7M4X' }],
    ['joinCouple', { code: 'A/B/CD' }],
    ['unpair', { shouldKeepCopy: null }],
    ['unpair', { today: '15 January' }],
  ])('%s rejects the input %j and names the field', async (name, input) => {
    await expect(callFunction(name, 'any-user', input)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(Object.keys(input)[0]),
    });
  });
});

test('starting solo creates a profile and a one-member couple without an invite', async () => {
  const userId = await createNewUser();

  const { coupleId } = await callFunction('createCouple', userId, { shouldCreateInvite: false });

  expect(await fetchProfile(userId)).toMatchObject({ authProviderId: userId, coupleId });
  expect(await fetchCouple(coupleId)).toMatchObject({
    memberIds: [userId],
    startDate: REQUEST_DATE,
    inviteCode: null,
  });
});

test('the nickname is stored trimmed and composed', async () => {
  const userId = await createNewUser();

  await callFunction('createCouple', userId, { nickname: ' 지우 '.normalize('NFD') });

  expect((await fetchProfile(userId)).nickname).toBe('지우');
});

test('an invite has a valid code and lasts 24 hours', async () => {
  const startedAtMs = Date.now();

  const { coupleId } = await callFunction('createCouple', await createNewUser());

  const { inviteCode, inviteExpiresAt } = await fetchCouple(coupleId);
  expect(inviteCodeSchema.safeParse(inviteCode).success).toBe(true);
  expect(inviteExpiresAt).toBeGreaterThanOrEqual(startedAtMs + millisecondsInDay);
  expect(inviteExpiresAt).toBeLessThanOrEqual(Date.now() + millisecondsInDay);
});

test.each([true, false])(
  'a repeated call with shouldCreateInvite %s returns the same result',
  async (shouldCreateInvite) => {
    const userId = await createNewUser();
    const firstResult = await callFunction('createCouple', userId, { shouldCreateInvite });

    expect(await callFunction('createCouple', userId, { shouldCreateInvite })).toEqual(firstResult);
  },
);

test('a solo user who invites keeps their couple, start date and nickname', async () => {
  const { coupleId, userId } = await seedSoloUser();
  const { startDate } = await fetchCouple(coupleId);

  const { inviteCode } = await callFunction('createCouple', userId);

  expect(await fetchCouple(coupleId)).toMatchObject({ inviteCode, startDate, updatedAt: 0 });
  expect(await fetchProfile(userId)).toMatchObject({ coupleId, nickname: 'Jiwoo' });
});

test('an expired invite is replaced by a new code', async () => {
  const inviter = await seedInviter();
  await expireInvite(inviter);

  const { inviteCode } = await callFunction('createCouple', inviter.userId);

  expect(inviteCode).not.toBe(inviter.code);
});

test('a paired user cannot invite', async () => {
  const { userId } = await seedPairedUsers();

  await expectRefusal(callFunction('createCouple', userId), 'alreadyPaired');
});

describe('with records from an earlier relationship', () => {
  test('inviting requires a choice', async () => {
    const { userId } = await seedUserWithFormerPartner();

    await expectRefusal(callFunction('createCouple', userId), 'choiceRequired');
  });

  test('bringing them invites to the same couple', async () => {
    const { coupleId, userId } = await seedUserWithFormerPartner();

    const result = await callFunction('createCouple', userId, { earlierRecords: 'bring' });

    expect(result.coupleId).toBe(coupleId);
  });

  test('starting fresh invites to an empty couple and soft-deletes the old one', async () => {
    const { coupleId: oldCoupleId, userId } = await seedUserWithFormerPartner(createRecordSet());

    const { coupleId } = await callFunction('createCouple', userId, {
      earlierRecords: 'startFresh',
    });

    expect(await fetchRecordSet(coupleId)).toEqual(EMPTY_RECORD_SET);
    expect(await fetchProfile(userId)).toMatchObject({ coupleId, mergedFromCoupleId: null });
    expect(await fetchCouple(oldCoupleId)).toMatchObject({ memberIds: [], deletedBy: userId });
  });

  test('starting fresh revokes an invite to the old couple', async () => {
    const { userId } = await seedUserWithFormerPartner();
    const { inviteCode: code } = await callFunction('createCouple', userId, {
      earlierRecords: 'bring',
    });

    await callFunction('createCouple', userId, { earlierRecords: 'startFresh' });

    await expectRefusal(callFunction('joinCouple', await createNewUser(), { code }), 'notFound');
  });

  test('a repeated call to start fresh keeps the new couple', async () => {
    const { userId } = await seedUserWithFormerPartner();
    const input = { earlierRecords: 'startFresh' };
    const firstResult = await callFunction('createCouple', userId, input);

    expect(await callFunction('createCouple', userId, input)).toEqual(firstResult);
  });
});
