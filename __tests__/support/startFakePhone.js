import { randomUUID } from 'node:crypto';
import { selectRecordsById } from '../../services/account/selectors.js';
import { createSession } from '../../services/session.js';
import { createFakeConnectivity } from './createFakeConnectivity.js';
import { createFakeServer } from './createFakeServer.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { seedFakeCouple, USER } from './seedFakeCouple.js';

const neverSettle = () => new Promise(() => {});
const neverNotify = () => () => {};

/** Backend overrides whose writes stay in flight, as Firestore's do without a connection. */
export const STALLED_WRITES = { createDocument: neverSettle, updateDocument: neverSettle };
export const STALLED_LISTENERS = {
  subscribeToDocument: neverNotify,
  subscribeToCollection: neverNotify,
};
export const UNREACHABLE_BACKEND = { ...STALLED_WRITES, ...STALLED_LISTENERS };

export function createSeededServer(records, serverOptions) {
  const server = createFakeServer(serverOptions);
  seedFakeCouple(server, { records });
  return server;
}

/** Lets every promise settle that needs no timer. The test must use fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches the real session on a fake `server`. `backend` replaces some of its methods. */
export async function startFakePhone(
  server,
  { user = USER, storage = createMemoryStorage(), backend: backendOverrides } = {},
) {
  const backend = { ...server.createBackend(user), ...backendOverrides };
  const connectivity = createFakeConnectivity();
  const reportError = jest.fn();
  const session = createSession({
    backend,
    storage,
    connectivity,
    identityProvider: { signOut: async () => {} },
    createId: randomUUID,
    getNowMs: () => Date.now(),
    reportError,
  });
  const stopSession = session.start();
  await flushPromises();

  const phone = {
    session,
    backend,
    storage,
    connectivity,
    reportError,
    get account() {
      return session.store.getState().account;
    },
    getState: () => phone.account.store.getState(),
    getRecord: (collection, id) => selectRecordsById(phone.getState(), collection).get(id),

    async stop() {
      stopSession();
      await flushPromises();
    },

    /** Resolves with a new phone on the same storage. */
    async restart(options) {
      await phone.stop();
      return startFakePhone(server, { user, storage, ...options });
    },
  };
  return phone;
}
