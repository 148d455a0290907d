import { getFailureReason } from '../../api/membershipApi.js';
import { flushOutbox } from '../sync/flushOutbox.js';

/**
 * Returns the membership changes. Each needs a connection, and first uploads the outbox, since the
 * user may be about to lose access to the couple that it belongs to. The store receives the outcome
 * from its listeners, shortly before or after the call resolves.
 */
export function createMembershipActions({ backend, database }) {
  async function changeMembership(callFunction, request) {
    await flushOutbox(database);
    await callFunction(request);
  }

  /** Each of the user's phones signs out and erases its data when it sees the profile disappear. */
  async function deleteAccount() {
    try {
      await changeMembership(backend.deleteAccount, {});
    } catch (error) {
      // This refusal means that an earlier call succeeded and its response was lost.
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
