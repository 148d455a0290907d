import { createBackupActions } from '../backup/backupActions.js';
import { createMembershipSync } from '../sync/membershipSync.js';
import { reconcileMembership } from '../sync/reconcileMembership.js';
import { startSync } from '../sync/startSync.js';
import { trackSlowUploads } from '../sync/trackSlowUploads.js';
import { openLocalDatabase } from './localDatabase.js';
import { createMembershipActions } from './membershipActions.js';
import { createOutboxActions } from './outboxActions.js';
import { pruneTombstones } from './pruneTombstones.js';
import { createRecordActions } from './recordActions.js';

/**
 * Opens the local data of `user` without any network request. Call `startSync` once Firebase has
 * confirmed that this user is signed in, and `close` when they no longer are.
 */
export async function openAccount(user, dependencies) {
  const database = await openLocalDatabase({ ...dependencies, userId: user.userId });
  // A full disk must not keep the user from reading their records; the next launch repeats both.
  await reconcileMembership(database).catch(dependencies.reportError);
  await pruneTombstones(database, dependencies.getNowMs()).catch(dependencies.reportError);

  const membership = createMembershipSync({ ...dependencies, database });
  const context = { ...dependencies, database, membership };
  const unsubscribeFromConnectivity = dependencies.connectivity.subscribe((isDeviceOnline) =>
    database.store.setState({ isDeviceOnline }),
  );
  const stopTrackingUploads = trackSlowUploads(database.store);
  let stopSync = null;

  return {
    ...user,
    store: database.store,
    ...createRecordActions(context),
    ...createMembershipActions(context),
    ...createBackupActions(context),
    ...createOutboxActions(context),

    startSync() {
      stopSync ??= startSync(context);
    },

    close() {
      stopSync?.();
      stopTrackingUploads();
      unsubscribeFromConnectivity();
      return database.close();
    },

    erase: database.erase,
  };
}
