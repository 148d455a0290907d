import { getFailureReason } from '../../api/membershipApi.js';
import { flushOutbox } from '../sync/flushOutbox.js';

/**
 * Returns the membership changes, which need a connection. The store receives each outcome from its
 * listeners, shortly before or after the call resolves. Reading it here would not be sooner, because
 * Firestore answers a read from the latest snapshot of a listener on the same document.
 */
export function createMembershipActions({ backend, database }) {
  async function changeMembership(callFunction, request) {
    // The user may be about to lose access to the couple that the outbox belongs to.
    await flushOutbox(database.store);
    await callFunction(request);
  }

  /** Each of the user's phones signs out and erases its data when it sees the profile disappear. */
  async function deleteAccount() {
    try {
      await changeMembership(backend.deleteAccount, {});
    } catch (error) {
      // This refusal means that the deletion of an earlier, interrupted call is now complete.
      if (getFailureReason(error) !== 'accountDeleted') {
        throw error;
      }
    }
  }

  return {
    /** `request` is `{ nickname, startDate, shouldCreateInvite, earlierRecords? }`. */
    createCouple: (request) => changeMembership(backend.createCouple, request),
    /** `request` is `{ code, nickname, earlierRecords? }`. */
    joinCouple: (request) => changeMembership(backend.joinCouple, request),
    /** `request` is `{ shouldKeepCopy, today }`. */
    unpair: (request) => changeMembership(backend.unpair, request),
    deleteAccount,
  };
}
