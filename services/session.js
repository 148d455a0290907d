import { withTimeout } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../utils/taskQueue.js';
import { openAccount } from './account/openAccount.js';
import { readCachedUser, removeCachedUser, writeCachedUser } from './cachedUser.js';

const SIGN_IN_TIMEOUT_MS = 15_000;

/**
 * Tracks who is signed in and keeps their account open. `dependencies` holds backend, storage,
 * connectivity, identityProvider, createId, getNowMs and reportError. The store's `fatalError` is
 * set when storage fails so that an account can be neither opened nor closed.
 */
export function createSession(dependencies) {
  const { backend, identityProvider, reportError } = dependencies;
  const store = createStore(() => ({ isRestoring: true, account: null, fatalError: null }));
  const enqueueTask = createTaskQueue();

  function openUserAccount(user) {
    const onProfileDeleted = () => signOut({ shouldDiscardUnsent: true }).catch(reportError);
    return openAccount(user, { ...dependencies, onProfileDeleted });
  }

  async function closeAccount() {
    const { account } = store.getState();
    store.setState({ account: null });
    await account?.close();
  }

  async function restoreCachedUser() {
    const user = await readCachedUser(dependencies);
    store.setState({ isRestoring: false, account: user && (await openUserAccount(user)) });
  }

  async function switchUser(user) {
    const { account } = store.getState();
    if (account && account.userId !== user?.userId) {
      await closeAccount();
      await removeCachedUser(dependencies);
      // Unsent edits stay on the phone and upload when their owner signs in again.
      await account.erase({ shouldKeepUnsent: true });
    }
    if (user && user.userId !== account?.userId) {
      await writeCachedUser(dependencies, user);
      store.setState({ account: await openUserAccount(user) });
    }
    store.getState().account?.startSync();
  }

  /** Opens the cached user's account and follows Firebase's user. Returns a function that stops. */
  function start() {
    const storeFatalError = (fatalError) => store.setState({ fatalError });
    enqueueTask(restoreCachedUser).catch(storeFatalError);
    const unsubscribe = backend.subscribeToUser((user) => {
      enqueueTask(() => switchUser(user)).catch(storeFatalError);
    });
    return () => {
      unsubscribe();
      enqueueTask(closeAccount).catch(reportError);
    };
  }

  /** Resolves quietly if the user cancels. Rejects with a TimeoutError if Firebase takes 15 s. */
  async function signIn() {
    const idToken = await identityProvider.requestIdToken();
    if (idToken !== null) {
      await withTimeout(() => backend.signInWithIdToken(idToken), SIGN_IN_TIMEOUT_MS);
    }
  }

  /** Erases the user's local data. The outbox stays, unless `shouldDiscardUnsent`. */
  async function signOut({ shouldDiscardUnsent = false } = {}) {
    const { account } = store.getState();
    await backend.signOut();
    await enqueueTask(async () => {
      await switchUser(null);
      if (shouldDiscardUnsent) {
        await account?.erase({ shouldKeepUnsent: false });
      }
    });
    await identityProvider.signOut();
  }

  return { store, start, signIn, signOut };
}
