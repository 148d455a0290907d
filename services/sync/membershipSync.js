import { buildCouplePath, buildUserPath } from '../../domain/documentPaths.js';
import { createTaskQueue } from '../../utils/taskQueue.js';
import { reconcileMembership } from './reconcileMembership.js';
import { storeServerDocuments } from './storeServerDocuments.js';

/**
 * Returns the operations that store the profile, the couple and the partner, one at a time. Calls
 * `onProfileDeleted` when the server no longer has the profile that this phone holds.
 */
export function createMembershipSync({ backend, database, onProfileDeleted }) {
  const profilePath = buildUserPath(database.store.getState().userId);
  const enqueueTask = createTaskQueue();

  async function storeDocuments(serverDocuments) {
    const existingDocuments = serverDocuments.filter(([, document]) => document !== null);
    await storeServerDocuments(database, existingDocuments);
    await reconcileMembership(database);
  }

  /** Stores both in one change, so that screens never see a profile without its couple. */
  async function storeProfileWithCouple(profile) {
    const couplePath = buildCouplePath(profile.coupleId);
    const couple = await backend.fetchDocument(couplePath);
    await storeDocuments([
      [couplePath, couple],
      [profilePath, profile],
    ]);
  }

  async function refreshMembership() {
    const profile = await backend.fetchDocument(profilePath);
    if (profile) {
      await storeProfileWithCouple(profile);
    } else if (database.getEntry(profilePath)) {
      onProfileDeleted();
    }
  }

  async function storeProfile(profile) {
    if (profile && database.getEntry(buildCouplePath(profile.coupleId))) {
      await storeDocuments([[profilePath, profile]]);
    } else if (profile) {
      await storeProfileWithCouple(profile);
    } else if (database.getEntry(profilePath)) {
      // The empty snapshot may predate the profile's creation, so a second read confirms it.
      await refreshMembership();
    }
    database.store.setState({ hasCheckedProfile: true });
  }

  return {
    storeProfile: (profile) => enqueueTask(() => storeProfile(profile)),
    storeDocument: (path, document) => enqueueTask(() => storeDocuments([[path, document]])),
    /** Reads the profile and its couple from the server. Rejects while offline. */
    refreshMembership: () => enqueueTask(refreshMembership),
  };
}
