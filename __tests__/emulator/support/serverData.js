// Seeds and reads the emulators' data with the Admin SDK, which bypasses the rules.
import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../../../dev/sampleData/emulatorAdmin.js';
import { seedCouple } from '../../../dev/sampleData/seedCouple.js';
import { buildCollectionPath } from '../../../domain/documentPaths.js';
import { createLogin } from '../../support/createLogin.js';

/**
 * Seeds a couple for `names`. `records` holds its records by collection, or is a function of the
 * member ids that returns them. Resolves with `{ coupleId, logins }`.
 */
export async function seedTestCouple({
  names = ['Jiwoo', 'Minjun'],
  startDate = '2025-05-08',
  records,
} = {}) {
  const coupleId = randomUUID();
  const logins = names.map(createLogin);
  const memberIds = logins.map(({ id }) => id);
  await seedCouple({
    coupleId,
    logins,
    startDate,
    records: typeof records === 'function' ? records(memberIds) : records,
  });
  return { coupleId, logins };
}

/** Resolves with the server's records of one collection, in the shape that a phone stores. */
export async function fetchServerRecords(coupleId, collection) {
  const { docs } = await adminFirestore.collection(buildCollectionPath(coupleId, collection)).get();
  return docs.map((snapshot) => {
    const { syncedAt, ...record } = snapshot.data();
    return record;
  });
}
