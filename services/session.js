import { withTimeout } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';
import { STORAGE_KEY_PREFIX } from '../constants/storage.js';
import { createTaskQueue } from '../utils/taskQueue.js';
import { openAccount } from './account/openAccount.js';

const USER_KEY = `${STORAGE_KEY_PREFIX}user`;
const SIGN_IN_TIMEOUT_MS = 15_000;

/**
 * Tracks who is signed in and keeps their account open. `dependencies` holds backend, storage,
 * connectivity, identityProvider, createId, getNowMs and reportError.
 */
export function createSession(dependencies) {
  const { backend, storage, identityProvider, reportError } = dependencies;
  const store = createStore(() => ({ isRestoring: true, account: null, fatalError: null }));
  const enqueueTask = createTaskQueue();

  async function closeAccount({ shouldErase }) {
    const { account } = store.getState();
    store.setState({ account: null });
    await account?.close({ shouldErase });
  }

  // Firebase can take 60 s to restore its user on a poor connection, so the app does not wait.
  async function restoreCachedUser() {
    const user = JSON.parse(await storage.getItem(USER_KEY));
    store.setState({
      isRestoring: false,
      account: user && (await openAccount(user, dependencies)),
    });
  }

  async function switchUser(user) {
    const { account } = store.getState();
    if (account?.userId !== user?.userId) {
      // Unsent edits stay on the phone and upload when their owner signs in again.
      await closeAccount({ shouldErase: account?.store.getState().outbox.size === 0 });
      await storage.setItem(USER_KEY, JSON.stringify(user));
      store.setState({ account: user && (await openAccount(user, dependencies)) });
    }
    store.getState().account?.startSync();
  }

  function handleFatalError(fatalError) {
    reportError(fatalError);
    store.setState({ fatalError });
  }

  /** Opens the cached user's account and follows Firebase's user. Returns a function that stops. */
  function start() {
    enqueueTask(restoreCachedUser).catch(handleFatalError);
    const unsubscribe = backend.subscribeToUser((user) => {
      enqueueTask(() => switchUser(user)).catch(handleFatalError);
    });
    return () => {
      unsubscribe();
      enqueueTask(() => closeAccount({ shouldErase: false })).catch(reportError);
    };
  }

  /** Resolves quietly if the user cancels. Rejects with a TimeoutError if Firebase takes 15 s. */
  async function signIn() {
    const idToken = await identityProvider.requestIdToken();
    if (idToken !== null) {
      await withTimeout(() => backend.signInWithIdToken(idToken), SIGN_IN_TIMEOUT_MS);
    }
  }

  /** With `shouldDiscardUnsent`, erases the user's local data even if the outbox is not empty. */
  async function signOut({ shouldDiscardUnsent = false } = {}) {
    if (shouldDiscardUnsent) {
      await enqueueTask(() => closeAccount({ shouldErase: true }));
    }
    await backend.signOut();
    await identityProvider.signOut();
  }

  return { store, start, signIn, signOut };
}
