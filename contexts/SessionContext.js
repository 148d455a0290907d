import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { createBackend } from '../api/createBackend.js';
import { createSession } from '../services/session.js';
import { useAdapters } from './AdaptersContext.js';

const SessionContext = createContext(null);
const AccountContext = createContext(null);
const StoreCopyContext = createContext(null);

export function SessionProvider({ children }) {
  const { firebase, storage, connectivity, identityProvider, crashReporter } = useAdapters();
  const [session] = useState(() =>
    createSession({
      backend: createBackend(firebase),
      storage,
      connectivity,
      identityProvider,
      createId: randomUUID,
      getNowMs: () => Date.now(),
      reportError: crashReporter.reportError,
    }),
  );
  useEffect(() => session.start(), [session]);
  const { isRestoring, account, fatalError } = useStore(session.store);

  if (fatalError) {
    throw fatalError;
  }
  if (isRestoring) {
    return null;
  }
  return (
    <SessionContext value={session}>
      {/* The key remounts the tree, so no component state passes from one account to the next. */}
      <AccountContext key={account?.userId} value={account}>
        {children}
      </AccountContext>
    </SessionContext>
  );
}

/** Returns `{ signIn, signOut }`. */
export function useSession() {
  return use(SessionContext);
}

/** Returns the result of services/account/openAccount.js, or null while signed out. */
export function useAccount() {
  return use(AccountContext);
}

/** While `isPaused`, useAccountState in `children` keeps its last state and causes no render. */
export function PausableAccountState({ isPaused, children }) {
  const { store } = useAccount();
  const [storeCopy] = useState(() => createStore(() => store.getState()));

  useLayoutEffect(() => {
    if (!isPaused) {
      const copyState = () => storeCopy.setState(store.getState(), true);
      copyState();
      return store.subscribe(copyState);
    }
  }, [isPaused, store, storeCopy]);

  return <StoreCopyContext value={storeCopy}>{children}</StoreCopyContext>;
}

/** Subscribes to the signed-in account's store. `selector` must return a stable reference. */
export function useAccountState(selector) {
  const { store } = useAccount();
  return useStore(use(StoreCopyContext) ?? store, selector);
}
