// Runs the Cloud Functions in the test's process against the Auth and Firestore emulators. The
// Functions emulator starts a process for each concurrent call, and cannot inject a crash.
import { adminAuth, adminFirestore } from '../../../dev/sampleData/emulatorAdmin.js';
import { seedRecords } from '../../../dev/sampleData/seedCouple.js';
import { buildCouplePath, buildUserPath } from '../../../domain/documentPaths.js';
import * as functions from '../../../functions/index.js';
import { seedTestCouple } from './serverData.js';

jest.mock('../../../functions/lib/firebaseAdmin.js', () => {
  const emulatorAdmin = require('../../../dev/sampleData/emulatorAdmin.js');
  return { auth: emulatorAdmin.adminAuth, firestore: emulatorAdmin.adminFirestore };
});

export const REQUEST_DATE = '2026-01-15';
const CRASH_MESSAGE = 'injected crash';

const DEFAULT_INPUTS = {
  createCouple: { nickname: 'Seoyeon', startDate: REQUEST_DATE, shouldCreateInvite: true },
  joinCouple: { nickname: 'Doyun' },
  unpair: { shouldKeepCopy: true, today: REQUEST_DATE },
};

/** Calls a callable as `userId`, or signed out if that is null. `input` overrides valid defaults. */
export function callFunction(name, userId, input) {
  const auth = userId === null ? undefined : { uid: userId };
  return functions[name].run({ auth, data: { ...DEFAULT_INPUTS[name], ...input } });
}

export function runPurge() {
  return functions.purgeDeletedData.run();
}

export function expectRefusal(call, reason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

/** Makes a call in which the first transaction commits and the second crashes. */
export async function callAndCrash(name, userId, input) {
  const runTransaction = adminFirestore.runTransaction.bind(adminFirestore);
  let hasCommitted = false;
  const spy = jest.spyOn(adminFirestore, 'runTransaction').mockImplementation(async (update) => {
    if (hasCommitted) {
      throw new Error(CRASH_MESSAGE);
    }
    const result = await runTransaction(update);
    hasCommitted = true;
    return result;
  });
  const call = callFunction(name, userId, input).finally(() => spy.mockRestore());
  // A call that resumes the last step of an account deletion is refused before it can crash.
  await expect(call).rejects.toThrow(new RegExp(`${CRASH_MESSAGE}|deleted account`));
}

/** Repeats a call until its job has ended, with a crash after every transaction of that job. */
export async function callAndCrashAtEveryStep(name, userId, input) {
  do {
    await callAndCrash(name, userId, input);
  } while (await fetchDocument(`jobs/${userId}`));
}

export async function fetchDocument(path) {
  return (await adminFirestore.doc(path).get()).data() ?? null;
}

export const fetchProfile = (userId) => fetchDocument(buildUserPath(userId));
export const fetchCouple = (coupleId) => fetchDocument(buildCouplePath(coupleId));

/** Resolves with the id of a user who has signed in and has no profile yet. */
export async function createNewUser() {
  return (await adminAuth.createUser({})).uid;
}

/** Resolves with `{ coupleId, userId }`. `buildRecords(userId)` returns records by collection. */
export async function seedSoloUser(buildRecords = () => ({})) {
  const { coupleId, logins } = await seedTestCouple({ names: ['Jiwoo'] });
  await seedRecords(coupleId, buildRecords(logins[0].id));
  return { coupleId, userId: logins[0].id };
}

/** Resolves with the `{ coupleId, userId, code }` of a solo user who has an active invite. */
export async function seedInviter(buildRecords) {
  const inviter = await seedSoloUser(buildRecords);
  const { inviteCode } = await callFunction('createCouple', inviter.userId);
  return { ...inviter, code: inviteCode };
}

/** Resolves with `{ coupleId, userId, partnerId }`. */
export async function seedPairedUsers(records) {
  const { coupleId, logins } = await seedTestCouple({ records });
  return { coupleId, userId: logins[0].id, partnerId: logins[1].id };
}

/** Resolves with the `{ coupleId, userId, partnerId }` of a user whose partner has left. */
export async function seedUserWithFormerPartner(records) {
  const couple = await seedPairedUsers(records);
  await callFunction('unpair', couple.partnerId, { shouldKeepCopy: false });
  return couple;
}

export async function expireInvite({ coupleId, code }, expiresAtMs = Date.now() - 1) {
  await adminFirestore.doc(`invites/${code}`).update({ expiresAt: expiresAtMs });
  await adminFirestore.doc(buildCouplePath(coupleId)).update({ inviteExpiresAt: expiresAtMs });
}
