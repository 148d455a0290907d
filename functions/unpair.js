import { z } from 'zod';
import { changeMembership } from './lib/changeMembership.js';
import { isPaired } from './lib/coupleRules.js';
import { defineCallable } from './lib/defineCallable.js';
import { planRecordCopy } from './lib/jobPlans.js';
import { createJob } from './lib/jobs.js';
import { createSoloCouple, moveProfile, removeMember } from './lib/membershipWrites.js';

const inputSchema = z.object({ shouldKeepCopy: z.boolean(), today: z.iso.date() });

function leaveWithCopy(transaction, couple, userId) {
  const { startDate } = couple;
  const coupleId = createSoloCouple(transaction, userId, { startDate, hasFormerPartner: true });
  moveProfile(transaction, userId, { coupleId, mergedFromCoupleId: couple.id });
  createJob(transaction, userId, {
    steps: planRecordCopy(couple.id, coupleId),
    lockedCoupleIds: [couple.id, coupleId],
  });
  return { coupleId };
}

function leaveWithoutRecords(transaction, userId, startDate) {
  const coupleId = createSoloCouple(transaction, userId, { startDate });
  moveProfile(transaction, userId, { coupleId });
  return { coupleId };
}

/**
 * Moves the caller to a new one-member couple, which has a copy of the records or else starts empty
 * on `today`. The partner keeps everything. Changes nothing for a caller without a partner.
 */
export const unpair = defineCallable(inputSchema, (userId, { shouldKeepCopy, today }) =>
  changeMembership(userId, (transaction, couple) => {
    if (!isPaired(couple)) {
      return { coupleId: couple?.id ?? null };
    }
    removeMember(transaction, couple, userId);
    return shouldKeepCopy
      ? leaveWithCopy(transaction, couple, userId)
      : leaveWithoutRecords(transaction, userId, today);
  }),
);
