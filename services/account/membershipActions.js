/** Returns the membership changes. Each needs a connection and resolves once the store shows it. */
export function createMembershipActions({ backend, membership }) {
  return {
    /** `request` is `{ nickname, startDate, shouldCreateInvite }`. */
    async createCouple(request) {
      await backend.createCouple(request);
      await membership.refreshMembership();
    },
  };
}
