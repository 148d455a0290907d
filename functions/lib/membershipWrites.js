import { couples, users } from './references.js';
import { addSyncStamp } from './syncStamp.js';

/** An updatedAt of 0 lets the user's first edit win, whatever their phone's clock says. */
function buildMetadata(userId) {
  return addSyncStamp({ createdAt: Date.now(), updatedAt: 0, updatedBy: userId });
}

export function createProfile(transaction, userId, { nickname, coupleId }) {
  transaction.create(users.doc(userId), {
    ...buildMetadata(userId),
    id: userId,
    authProviderId: userId,
    nickname,
    coupleId,
    mergedFromCoupleId: null,
  });
}

/** The user's phones redirect their unsent records of `mergedFromCoupleId` to `coupleId`. */
export function moveProfile(transaction, userId, { coupleId, mergedFromCoupleId = null }) {
  transaction.update(users.doc(userId), addSyncStamp({ coupleId, mergedFromCoupleId }));
}

/** Creates a couple whose only member is `userId`, and returns its id. `fields` has its startDate. */
export function createSoloCouple(transaction, userId, fields) {
  const reference = couples.doc();
  transaction.create(reference, {
    ...buildMetadata(userId),
    id: reference.id,
    memberIds: [userId],
    inviteCode: null,
    inviteExpiresAt: null,
    hasFormerPartner: false,
    jobId: null,
    ...fields,
  });
  return reference.id;
}

export function updateCouple(transaction, coupleId, fields) {
  transaction.update(couples.doc(coupleId), addSyncStamp(fields));
}

/** Leaves `couple` and its records to the partner of `userId`. */
export function removeMember(transaction, couple, userId) {
  updateCouple(transaction, couple.id, {
    memberIds: couple.memberIds.filter((memberId) => memberId !== userId),
    hasFormerPartner: true,
  });
}

/** Ends all access to the one-member `couple`. The purge deletes it after the retention period. */
export function softDeleteCouple(transaction, couple) {
  updateCouple(transaction, couple.id, {
    memberIds: [],
    deletedAt: Date.now(),
    deletedBy: couple.memberIds[0],
  });
}
