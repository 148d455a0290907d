import { getFailureReason } from '../../api/membershipApi.js';
import { flushOutbox } from '../sync/flushOutbox.js';

/** Returns the membership changes. Each needs a connection. */
export function createMembershipActions({ backend, database, membership }) {
  async function sendRequest(callFunction, request) {
    // The user may be about to lose access to the couple that the outbox belongs to.
    await flushOutbox(database);
    await callFunction(request);
    // Firestore answers a read from its listener's snapshot, which can predate the call.
    await backend.reconnect();
  }

  /** Resolves once the store shows the change. */
  async function changeMembership(callFunction, request) {
    await sendRequest(callFunction, request);
    await membership.refreshMembership();
  }

  /** Each of the user's phones signs out and erases its data when it sees the profile disappear. */
  async function deleteAccount() {
    try {
      await sendRequest(backend.deleteAccount, {});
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
