import { getFailureReason } from '../../api/membershipApi.js';
import { flushOutbox } from '../sync/flushOutbox.js';

/**
 * Returns the membership changes. Each needs a connection, and first uploads the outbox, since the
 * user may be about to lose access to the couple that it belongs to.
 */
export function createMembershipActions({ backend, database, membership }) {
  /** Resolves once the store shows the change. */
  async function changeMembership(callFunction, request) {
    await flushOutbox(database);
    await callFunction(request);
    await membership.refreshMembership();
  }

  async function deleteAccount() {
    await flushOutbox(database);
    try {
      await backend.deleteAccount({});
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
