import { buildCouplePath, buildUserPath } from '../../domain/documentPaths.js';
import { createTaskQueue } from '../../utils/taskQueue.js';
import { reconcileMembership } from './reconcileMembership.js';
import { storeServerDocuments } from './storeServerDocuments.js';

/** Returns the operations that store the profile, the couple and the partner, one at a time. */
export function createMembershipSync({ backend, database }) {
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

  async function storeProfile(profile) {
    if (profile && !database.getEntry(buildCouplePath(profile.coupleId))) {
      await storeProfileWithCouple(profile);
    } else {
      await storeDocuments([[profilePath, profile]]);
    }
    database.store.setState({ hasCheckedProfile: true });
  }

  async function refreshMembership() {
    const profile = await backend.fetchDocument(profilePath);
    if (profile) {
      await storeProfileWithCouple(profile);
    }
  }

  return {
    storeProfile: (profile) => enqueueTask(() => storeProfile(profile)),
    storeDocument: (path, document) => enqueueTask(() => storeDocuments([[path, document]])),
    /** Reads the profile and its couple from the server. Rejects while offline. */
    refreshMembership: () => enqueueTask(refreshMembership),
  };
}
