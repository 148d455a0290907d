import { createSession } from '../../../services/session.js';
import { createFakeConnectivity } from '../../support/createFakeConnectivity.js';
import { createBackendError } from '../../support/createFakeServer.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';

/** Queues `operation` on `channel`, and settles with its result once the schedule runs it. */
function enqueueOperation(channel, operation) {
  return new Promise((resolve) => channel.push(() => resolve(operation())));
}

/** Like Firestore, keeps requests, responses and snapshots each in order but not with each other. */
function delayBackend(backend, { requests, responses, snapshots }, faults) {
  async function sendRequest(request) {
    const [outcome] = await enqueueOperation(requests, () => Promise.allSettled([request()]));
    return enqueueOperation(responses, () =>
      outcome.status === 'fulfilled' ? outcome.value : Promise.reject(outcome.reason),
    );
  }

  function delayWrite(writeDocument) {
    return (path, fields) =>
      sendRequest(async () => {
        await writeDocument(path, fields);
        if (faults.losesNextAcknowledgement) {
          faults.losesNextAcknowledgement = false;
          throw createBackendError('unavailable');
        }
      });
  }

  function delayListener(listener) {
    return (snapshot) => enqueueOperation(snapshots, () => listener(snapshot));
  }

  return {
    ...backend,
    createDocument: delayWrite(backend.createDocument),
    updateDocument: delayWrite(backend.updateDocument),
    fetchDocument: (path) => sendRequest(() => backend.fetchDocument(path)),
    subscribeToDocument: (path, { onDocument }) =>
      backend.subscribeToDocument(path, { onDocument: delayListener(onDocument) }),
    subscribeToCollection: (path, syncedAfterMs, { onChanges }) =>
      backend.subscribeToCollection(path, syncedAfterMs, { onChanges: delayListener(onChanges) }),
  };
}

/**
 * Returns a phone that runs the real session. Its storage writes and network messages wait in
 * channels until the schedule runs them. `onStore(key, json)` sees every value that is stored.
 */
export function createSimulatedPhone({ server, user, createId, reportError, onStore }) {
  const storage = createMemoryStorage();
  const faults = {
    isOnline: true,
    clockOffsetMs: 0,
    losesNextAcknowledgement: false,
    writeCountUntilCrash: Infinity,
  };
  let launch;

  /** Writes one key at a time, since a multiSet is not atomic on iOS. A crash never settles. */
  function writeUntilCrash(items, writeItem) {
    for (const item of items) {
      if (faults.writeCountUntilCrash === 0) {
        restart();
        return new Promise(() => {});
      }
      faults.writeCountUntilCrash -= 1;
      writeItem(item);
    }
  }

  function storeValue([key, json]) {
    storage.values.set(key, json);
    onStore(key, json);
  }

  function delayStorage({ writes }) {
    const delayWrites = (writeItem) => (items) =>
      enqueueOperation(writes, () => writeUntilCrash(items, writeItem));
    return {
      ...storage,
      multiSet: delayWrites(storeValue),
      multiRemove: delayWrites((key) => storage.values.delete(key)),
    };
  }

  /** Abandons the previous launch's channels, so that nothing it had in flight ever happens. */
  function restart() {
    launch?.stop();
    faults.writeCountUntilCrash = Infinity;
    const channels = { writes: [], requests: [], responses: [], snapshots: [] };
    const connectivity = createFakeConnectivity(faults.isOnline);
    const session = createSession({
      backend: delayBackend(server.createBackend(user), channels, faults),
      storage: delayStorage(channels),
      connectivity,
      createId,
      getNowMs: () => Date.now() + faults.clockOffsetMs,
      reportError,
    });
    launch = { channels, connectivity, session, stop: session.start() };
  }

  function setOnline(isOnline) {
    faults.isOnline = isOnline;
    launch.connectivity.setOnline(isOnline);
  }

  function listReadyChannels() {
    const { channels } = launch;
    const openChannels = faults.isOnline ? Object.values(channels) : [channels.writes];
    return openChannels.filter((channel) => channel.length > 0);
  }

  restart();
  return {
    faults,
    restart,
    setOnline,
    listReadyChannels,
    /** Returns null while the phone is launching. */
    getAccount: () => launch.session.store.getState().account,
  };
}
