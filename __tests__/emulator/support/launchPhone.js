// A phone is the app's real session and Firebase SDK on the emulators, with storage in memory.
import { randomUUID } from 'node:crypto';
import { once } from 'es-toolkit/function';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { disableNetwork, getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createBackend } from '../../../api/createBackend.js';
import { FUNCTIONS_REGION } from '../../../constants/backend.js';
import { connectEmulators } from '../../../dev/common/connectEmulators.js';
import { readEmulatorAddress } from '../../../dev/common/emulatorSettings.js';
import { createTestIdToken } from '../../../dev/common/testLogins.js';
import {
  selectCoupleId,
  selectIsDownloading,
  selectRecords,
  selectRecordsById,
} from '../../../services/account/selectors.js';
import { createSession } from '../../../services/session.js';
import { flushOutbox } from '../../../services/sync/flushOutbox.js';
import { createFakeConnectivity } from '../../support/createFakeConnectivity.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { waitUntil } from './waitUntil.js';

// The SDK logs every write that the rules refuse, which tests cause on purpose.
setLogLevel('silent');

function createFirebase(options) {
  const app = initializeApp(options, randomUUID());
  return {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

function hasDownloaded(state) {
  return state.hasCheckedProfile && !(selectCoupleId(state) && selectIsDownloading(state));
}

/**
 * Launches a phone that is signed in as `login`, and resolves once it has its first download. To
 * restart one, call `stop` and pass its `storage` to a new phone.
 * `overrideBackend(backend)` returns backend methods to replace.
 */
export async function launchPhone(
  login,
  {
    storage = createMemoryStorage(),
    isOnline = true,
    getNowMs = Date.now,
    overrideBackend,
    reportError,
    downloadTimeoutMs,
  },
) {
  const firebase = connectEmulators(createFirebase, readEmulatorAddress(process.env));
  const backend = createBackend(firebase);
  await backend.signInWithIdToken(createTestIdToken(login));

  const connectivity = createFakeConnectivity();
  const session = createSession({
    backend: { ...backend, ...overrideBackend?.(backend) },
    storage,
    connectivity,
    identityProvider: { signOut: async () => {} },
    createId: randomUUID,
    getNowMs,
    reportError,
  });

  const phone = {
    session,
    backend,
    storage,
    reportError,
    get account() {
      return session.store.getState().account;
    },
    getState: () => phone.account.store.getState(),
    listRecords: (collection) => selectRecords(phone.getState(), collection),
    getRecord: (collection, id) => selectRecordsById(phone.getState(), collection).get(id),
    flushOutbox: () => flushOutbox(phone.account.store),
    waitForDownload: () =>
      waitUntil(() => phone.account && hasDownloaded(phone.getState()), downloadTimeoutMs),

    async goOffline() {
      await disableNetwork(firebase.firestore);
      connectivity.setOnline(false);
    },

    // The session enables Firestore's network itself when connectivity returns.
    goOnline: () => connectivity.setOnline(true),

    stop: once(async () => {
      stopSession();
      await waitUntil(() => !phone.account);
      await deleteApp(firebase.auth.app);
    }),
  };

  if (!isOnline) {
    await phone.goOffline();
  }
  const stopSession = session.start();
  await (isOnline ? phone.waitForDownload() : waitUntil(() => phone.account));
  return phone;
}
