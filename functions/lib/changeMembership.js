import { auth, firestore } from './firebaseAdmin.js';
import { runJob } from './jobs.js';
import { couples, jobs, readDocument, users } from './references.js';
import { createRefusal } from './refusals.js';

class UnfinishedJobError extends Error {
  constructor(jobId) {
    super(`job ${jobId} must finish before another membership change`);
    this.jobId = jobId;
  }
}

// An ID token outlives its account by up to an hour, and callables do not check for that.
async function requireAccount(userId) {
  const { notFound } = await auth.getUsers([{ uid: userId }]);
  if (notFound.length > 0) {
    throw createRefusal('accountDeleted');
  }
}

/** Reads a couple, or null, inside `changeMembership`, which starts over if a job has it locked. */
export async function readUnlockedCouple(transaction, coupleId) {
  const couple = await readDocument(transaction, couples.doc(coupleId));
  if (couple?.jobId) {
    throw new UnfinishedJobError(couple.jobId);
  }
  return couple;
}

async function readOwnCouple(transaction, userId) {
  const [profile, job] = await transaction.getAll(users.doc(userId), jobs.doc(userId));
  if (job.exists) {
    throw new UnfinishedJobError(userId);
  }
  return profile.exists ? readUnlockedCouple(transaction, profile.get('coupleId')) : null;
}

/**
 * Runs `applyChange(transaction, couple)` with the user's couple, which is null before they have a
 * profile, and then the job that it may have created under the id `userId`. An unfinished job of the
 * user or of a couple involved is completed first. Resolves with the result of `applyChange`.
 */
export async function changeMembership(userId, applyChange) {
  await requireAccount(userId);
  try {
    const result = await firestore.runTransaction(async (transaction) =>
      applyChange(transaction, await readOwnCouple(transaction, userId)),
    );
    await runJob(userId);
    return result;
  } catch (error) {
    if (!(error instanceof UnfinishedJobError)) {
      throw error;
    }
    await runJob(error.jobId);
    return changeMembership(userId, applyChange);
  }
}
