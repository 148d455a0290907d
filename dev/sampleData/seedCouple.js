import { chunk } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { buildCouplePath, buildRecordPath, buildUserPath } from '../../domain/documentPaths.js';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas.js';
import { adminAuth, adminFirestore } from './emulatorAdmin.js';

const BATCH_SIZE = 400;

async function writeDocuments(documents) {
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = adminFirestore.batch();
    for (const [path, document] of batchDocuments) {
      batch.set(adminFirestore.doc(path), { ...document, syncedAt: FieldValue.serverTimestamp() });
    }
    await batch.commit();
  }
}

/** Writes `records`, an object of collection name to records, into an existing couple. */
export function seedRecords(coupleId, records) {
  return writeDocuments(
    Object.entries(records).flatMap(([collection, collectionRecords]) =>
      collectionRecords.map((record) => [
        buildRecordPath(coupleId, collection, record.id),
        RECORD_SCHEMAS[collection].parse({ ...record, coupleId }),
      ]),
    ),
  );
}

/** Creates the accounts of one or two test `logins`, whose ids become user ids, and their couple. */
export async function seedCouple({ coupleId, logins, startDate, records = {} }) {
  await adminAuth.importUsers(
    logins.map(({ id, name }) => ({
      uid: id,
      displayName: name,
      providerData: [{ providerId: 'google.com', uid: id }],
    })),
  );
  await seedRecords(coupleId, records);

  const memberIds = logins.map(({ id }) => id);
  const metadata = { createdAt: Date.now(), updatedAt: 0, updatedBy: memberIds[0] };
  await writeDocuments([
    [
      buildCouplePath(coupleId),
      {
        ...metadata,
        id: coupleId,
        memberIds,
        startDate,
        inviteCode: null,
        inviteExpiresAt: null,
        hasFormerPartner: false,
        jobId: null,
      },
    ],
    ...logins.map(({ id, name }) => [
      buildUserPath(id),
      { ...metadata, id, authProviderId: id, nickname: name, coupleId, mergedFromCoupleId: null },
    ]),
  ]);
}
