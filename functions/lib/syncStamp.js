import { FieldValue } from 'firebase-admin/firestore';

/**
 * Phones download by `syncedAt`, so every write stamps it. `updatedAt` orders the users' own edits,
 * so no function changes it.
 */
export function addSyncStamp(fields) {
  return { ...fields, syncedAt: FieldValue.serverTimestamp() };
}
