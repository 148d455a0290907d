import { FAILED_JOIN_WINDOW_MS } from './limits.js';
import { joinAttempts, readDocument } from './references.js';

/** Resolves with the times of the user's failed joins that still count, in epoch milliseconds. */
export async function readRecentFailureTimes(transaction, userId) {
  const attempts = await readDocument(transaction, joinAttempts.doc(userId));
  return (attempts?.failureTimes ?? []).filter(
    (timeMs) => timeMs > Date.now() - FAILED_JOIN_WINDOW_MS,
  );
}

export function recordFailedJoin(transaction, userId, recentFailureTimes) {
  transaction.set(joinAttempts.doc(userId), { failureTimes: [...recentFailureTimes, Date.now()] });
}
