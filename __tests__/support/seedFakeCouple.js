import { buildCouplePath, buildRecordPath, buildUserPath } from '../../domain/documentPaths.js';
import { COUPLE_ID, PARTNER_ID, USER_ID } from './recordFactories.js';

export const USER = { userId: USER_ID, displayName: 'Jiwoo' };
export const PARTNER = { userId: PARTNER_ID, displayName: 'Minjun' };

/** Stores a couple, the profiles of its `members` and its `records` on a fake server. */
export function seedFakeCouple(server, { members = [USER, PARTNER], couple, records = {} } = {}) {
  const metadata = { createdAt: 0, updatedAt: 0, updatedBy: USER_ID };

  server.setDocument(buildCouplePath(COUPLE_ID), {
    ...metadata,
    id: COUPLE_ID,
    memberIds: members.map(({ userId }) => userId),
    startDate: '2025-05-08',
    inviteCode: null,
    inviteExpiresAt: null,
    hasFormerPartner: false,
    jobId: null,
    ...couple,
  });
  for (const { userId, displayName } of members) {
    server.setDocument(buildUserPath(userId), {
      ...metadata,
      id: userId,
      authProviderId: userId,
      nickname: displayName,
      coupleId: COUPLE_ID,
      mergedFromCoupleId: null,
    });
  }
  for (const [collection, collectionRecords] of Object.entries(records)) {
    for (const record of collectionRecords) {
      server.setDocument(buildRecordPath(COUPLE_ID, collection, record.id), record);
    }
  }
}
