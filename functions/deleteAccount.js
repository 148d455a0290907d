import { z } from 'zod';
import { changeMembership } from './lib/changeMembership.js';
import { isPaired } from './lib/coupleRules.js';
import { defineCallable } from './lib/defineCallable.js';
import { revokeInvite } from './lib/invites.js';
import { planAuthUserDeletion, planCoupleDeletion } from './lib/jobPlans.js';
import { createJob } from './lib/jobs.js';
import { removeMember, softDeleteCouple } from './lib/membershipWrites.js';
import { couples, joinAttempts, users } from './lib/references.js';

const inputSchema = z.object({}).nullish();

/** Resolves with the ids of the couples that the user gave up to start fresh and that await the purge. */
async function readSoftDeletedCoupleIds(transaction, userId) {
  const { docs } = await transaction.get(couples.where('deletedBy', '==', userId));
  return docs.map(({ id }) => id);
}

/** Deletes the caller's profile and auth record, and their couple unless a partner remains in it. */
export const deleteAccount = defineCallable(inputSchema, (userId) =>
  changeMembership(userId, async (transaction, couple) => {
    const deletedCoupleIds = await readSoftDeletedCoupleIds(transaction, userId);
    if (isPaired(couple)) {
      removeMember(transaction, couple, userId);
    } else if (couple) {
      revokeInvite(transaction, couple);
      softDeleteCouple(transaction, couple);
      deletedCoupleIds.push(couple.id);
    }
    transaction.delete(users.doc(userId));
    transaction.delete(joinAttempts.doc(userId));
    // The auth record goes last, so that the user can retry for as long as any of their data remains.
    createJob(transaction, userId, {
      steps: [...deletedCoupleIds.flatMap(planCoupleDeletion), ...planAuthUserDeletion(userId)],
    });
  }),
);
