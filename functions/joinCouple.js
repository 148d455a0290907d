import { z } from 'zod';
import { changeMembership, readUnlockedCouple } from './lib/changeMembership.js';
import { isPaired, shouldStartFresh } from './lib/coupleRules.js';
import { defineCallable } from './lib/defineCallable.js';
import { earlierRecordsSchema, inviteCodeSchema, nicknameSchema } from './lib/inputSchemas.js';
import { revokeInvite } from './lib/invites.js';
import { planCounterpartyFill, planRecordMove } from './lib/jobPlans.js';
import { createJob } from './lib/jobs.js';
import { readRecentFailureTimes, recordFailedJoin } from './lib/joinAttempts.js';
import { MAX_FAILED_JOINS } from './lib/limits.js';
import {
  createProfile,
  moveProfile,
  softDeleteCouple,
  updateCouple,
} from './lib/membershipWrites.js';
import { invites, readDocument } from './lib/references.js';
import { createRefusal } from './lib/refusals.js';

const inputSchema = z.object({
  code: inviteCodeSchema,
  nickname: nicknameSchema,
  earlierRecords: earlierRecordsSchema,
});

/** Resolves with `{ targetCouple }` if `invite` admits the caller, and otherwise with `{ reason }`. */
async function validateInvite(transaction, invite, ownCouple) {
  if (!invite) {
    return { reason: 'notFound' };
  }
  if (invite.usedBy) {
    return { reason: 'used' };
  }
  if (invite.coupleId === ownCouple?.id) {
    return { reason: 'ownCode' };
  }
  const targetCouple = await readUnlockedCouple(transaction, invite.coupleId);
  if (isPaired(targetCouple)) {
    return { reason: 'full' };
  }
  return invite.expiresAt > Date.now() ? { targetCouple } : { reason: 'expired' };
}

/** Points the joiner's profile at `coupleId`. Returns the job steps that bring their records along. */
function transferJoiner(transaction, ownCouple, coupleId, { userId, nickname, earlierRecords }) {
  if (!ownCouple) {
    createProfile(transaction, userId, { nickname, coupleId });
    return [];
  }
  revokeInvite(transaction, ownCouple);
  if (shouldStartFresh(ownCouple, earlierRecords)) {
    softDeleteCouple(transaction, ownCouple);
    moveProfile(transaction, userId, { coupleId });
    return [];
  }
  // Without members the source accepts no more writes, so the job cannot miss one.
  updateCouple(transaction, ownCouple.id, { memberIds: [] });
  moveProfile(transaction, userId, { coupleId, mergedFromCoupleId: ownCouple.id });
  return planRecordMove(ownCouple.id, coupleId);
}

function admitJoiner(transaction, ownCouple, targetCouple, request) {
  const { userId, code } = request;
  const memberIds = [...targetCouple.memberIds, userId];
  transaction.update(invites.doc(code), { usedBy: userId });
  updateCouple(transaction, targetCouple.id, {
    memberIds,
    inviteCode: null,
    inviteExpiresAt: null,
  });
  const moveSteps = transferJoiner(transaction, ownCouple, targetCouple.id, request);
  createJob(transaction, userId, {
    steps: [...moveSteps, ...planCounterpartyFill(targetCouple.id, memberIds)],
    lockedCoupleIds: [targetCouple.id],
  });
}

/** A failure that counts as an attempt is returned, because throwing would roll back the count. */
async function attemptJoin(transaction, ownCouple, request) {
  const { userId, code } = request;
  const failureTimes = await readRecentFailureTimes(transaction, userId);
  const invite = await readDocument(transaction, invites.doc(code));

  const isRetry = invite?.usedBy === userId && invite.coupleId === ownCouple?.id;
  if (isRetry && isPaired(ownCouple)) {
    return { coupleId: ownCouple.id };
  }
  if (isPaired(ownCouple)) {
    throw createRefusal('alreadyPaired');
  }
  if (failureTimes.length >= MAX_FAILED_JOINS) {
    throw createRefusal('tooManyAttempts');
  }

  const { targetCouple, reason } = await validateInvite(transaction, invite, ownCouple);
  if (reason) {
    recordFailedJoin(transaction, userId, failureTimes);
    return { reason };
  }
  admitJoiner(transaction, ownCouple, targetCouple, request);
  return { coupleId: targetCouple.id };
}

/**
 * Makes the caller the second member of the couple that issued `code`, and moves the caller's solo
 * records into it. `nickname` applies only to a new profile.
 */
export const joinCouple = defineCallable(inputSchema, async (userId, input) => {
  const { coupleId, reason } = await changeMembership(userId, (transaction, couple) =>
    attemptJoin(transaction, couple, { userId, ...input }),
  );
  if (reason) {
    throw createRefusal(reason);
  }
  return { coupleId };
});
