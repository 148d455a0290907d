import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { COLLECTIONS } from './lib/appConstants.js';
import { firestore } from './lib/firebaseAdmin.js';
import { FUNCTION_OPTIONS } from './lib/functionOptions.js';
import { planCoupleDeletion } from './lib/jobPlans.js';
import { createJob, runJob } from './lib/jobs.js';
import { PAGE_SIZE, RETENTION_PERIOD_MS } from './lib/limits.js';
import { couples, invites, jobs } from './lib/references.js';

/** Reads and deletes in one transaction, so a record that is restored meanwhile survives. */
async function deleteMatchingDocuments(query) {
  let deletedCount = PAGE_SIZE;
  while (deletedCount === PAGE_SIZE) {
    deletedCount = await firestore.runTransaction(async (transaction) => {
      const page = await transaction.get(query.limit(PAGE_SIZE));
      page.forEach(({ ref }) => transaction.delete(ref));
      return page.size;
    });
  }
}

/** Counts from `syncedAt`, so a deletion made offline or on a slow clock still reaches the partner. */
async function purgeRecords(cutoffMs) {
  for (const collection of COLLECTIONS) {
    await deleteMatchingDocuments(
      firestore
        .collectionGroup(collection)
        .where('deleted', '==', true)
        .where('syncedAt', '<=', Timestamp.fromMillis(cutoffMs)),
    );
  }
}

async function createCoupleDeletionJobs(cutoffMs) {
  const { docs } = await couples.where('deletedAt', '<=', cutoffMs).get();
  for (const { id } of docs) {
    await firestore.runTransaction(async (transaction) =>
      createJob(transaction, id, { steps: planCoupleDeletion(id) }),
    );
  }
}

/** A job that fails holds up no other. */
async function runAllJobs() {
  const { docs } = await jobs.get();
  const results = await Promise.allSettled(docs.map(({ id }) => runJob(id)));
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${docs.length} jobs failed`);
  }
}

/**
 * Deletes the records, couples and invites whose retention period has ended, and finishes
 * interrupted jobs. It runs often because a user may be waiting for the records of such a job.
 */
export const purgeDeletedData = onSchedule(
  { ...FUNCTION_OPTIONS, schedule: 'every 15 minutes' },
  async () => {
    const cutoffMs = Date.now() - RETENTION_PERIOD_MS;
    await purgeRecords(cutoffMs);
    await deleteMatchingDocuments(invites.where('expiresAt', '<=', cutoffMs));
    await createCoupleDeletionJobs(cutoffMs);
    await runAllJobs();
  },
);
