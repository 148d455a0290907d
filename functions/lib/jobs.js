// A job is the part of a membership change that is too large for one transaction. Its document,
// `{ steps, afterRecordId, lockedCoupleIds }`, changes in the same transaction as each page of
// records. A job therefore resumes exactly where it crashed, and concurrent runners are harmless.
import { firestore } from './firebaseAdmin.js';
import { runStep } from './jobSteps.js';
import { updateCouple } from './membershipWrites.js';
import { jobs } from './references.js';

/** The couples in `lockedCoupleIds` accept no other membership change until the job ends. */
export function createJob(transaction, jobId, { steps, lockedCoupleIds = [] }) {
  transaction.set(jobs.doc(jobId), { steps, afterRecordId: null, lockedCoupleIds });
  lockedCoupleIds.forEach((coupleId) => updateCouple(transaction, coupleId, { jobId }));
}

/** Runs one page of the current step. Resolves with whether the job has work left. */
async function advanceJob(transaction, jobReference) {
  const snapshot = await transaction.get(jobReference);
  if (!snapshot.exists) {
    return false;
  }
  const job = { ...snapshot.data(), startedAt: snapshot.createTime };
  const afterRecordId = await runStep(transaction, job);
  const steps = afterRecordId === null ? job.steps.slice(1) : job.steps;

  if (steps.length > 0) {
    transaction.update(jobReference, { steps, afterRecordId });
    return true;
  }
  job.lockedCoupleIds.forEach((coupleId) => updateCouple(transaction, coupleId, { jobId: null }));
  transaction.delete(jobReference);
  return false;
}

/** Runs the job `jobId` to its end. Does nothing when there is no such job. */
export async function runJob(jobId) {
  let hasWorkLeft = true;
  while (hasWorkLeft) {
    hasWorkLeft = await firestore.runTransaction((transaction) =>
      advanceJob(transaction, jobs.doc(jobId)),
    );
  }
}
