import { createBackupActions } from '../backup/backupActions.js';
import { flushOutbox } from '../sync/flushOutbox.js';
import { createMembershipSync } from '../sync/membershipSync.js';
import { reconcileMembership } from '../sync/reconcileMembership.js';
import { startSync } from '../sync/startSync.js';
import { openLocalDatabase } from './localDatabase.js';
import { createMembershipActions } from './membershipActions.js';
import { createRecordActions } from './recordActions.js';

/**
 * Opens the local data of `user` without any network request. Call `startSync` once Firebase has
 * confirmed that this user is signed in, and `close` when they no longer are.
 */
export async function openAccount(user, dependencies) {
  const database = await openLocalDatabase({ ...dependencies, userId: user.userId });
  // A full disk must not keep the user from reading their records; sync repeats this step.
  await reconcileMembership(database).catch(dependencies.reportError);

  const membership = createMembershipSync({ ...dependencies, database });
  const context = { ...dependencies, database, membership };
  const unsubscribeFromConnectivity = dependencies.connectivity.subscribe((isDeviceOnline) =>
    database.store.setState({ isDeviceOnline }),
  );
  let stopSync = null;

  return {
    ...user,
    store: database.store,
    ...createRecordActions(context),
    ...createMembershipActions(context),
    ...createBackupActions(context),
    flushOutbox: () => flushOutbox(database),

    startSync() {
      stopSync ??= startSync(context);
    },

    close({ shouldErase }) {
      stopSync?.();
      unsubscribeFromConnectivity();
      return database.close({ shouldErase });
    },
  };
}
