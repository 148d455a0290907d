// Seeds and reads the emulators' data with the Admin SDK, which bypasses the rules.
import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../../../dev/sampleData/emulatorAdmin.js';
import { seedCouple } from '../../../dev/sampleData/seedCouple.js';
import { buildCollectionPath } from '../../../domain/documentPaths.js';
import { createLogin } from '../../support/createLogin.js';

export { createLogin };

/** Seeds a couple for `names`, with `records` by collection. Resolves with `{ coupleId, logins }`. */
export async function seedTestCouple({ names = ['Jiwoo', 'Minjun'], records } = {}) {
  const coupleId = randomUUID();
  const logins = names.map(createLogin);
  await seedCouple({ coupleId, logins, startDate: '2025-05-08', records });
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
