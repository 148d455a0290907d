import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createTransientError } from './backendErrors.js';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** `syncedAt` only drives the download cursor, so local documents do not carry it. */
function readDocument(snapshot) {
  const { syncedAt, ...document } = snapshot.data();
  return document;
}

function addSyncStamp(fields) {
  return { ...fields, syncedAt: serverTimestamp() };
}

export function createDocumentApi(firestore) {
  let latestReconnection = Promise.resolve();

  /** A reconnection fails the reads that are in flight, so they are repeated after it. */
  async function fetchSnapshot(path) {
    const awaitedReconnection = latestReconnection;
    await awaitedReconnection;
    try {
      return await getDocFromServer(doc(firestore, path));
    } catch (error) {
      if (latestReconnection === awaitedReconnection) {
        throw error;
      }
      return fetchSnapshot(path);
    }
  }

  /** Resolves with the server's copy, or with null when the document does not exist. */
  async function fetchDocument(path) {
    const snapshot = await fetchSnapshot(path);
    if (snapshot.metadata.hasPendingWrites) {
      throw createTransientError(`the server copy of ${path} is hidden by an unacknowledged write`);
    }
    return snapshot.exists() ? readDocument(snapshot) : null;
  }

  /** Calls `onDocument` with each server-confirmed version, or with null when there is none. */
  function subscribeToDocument(path, { onDocument, onReachabilityChange, onError }) {
    function handleSnapshot(snapshot) {
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      onReachabilityChange?.(!fromCache);
      if (!fromCache && !hasPendingWrites) {
        onDocument(snapshot.exists() ? readDocument(snapshot) : null);
      }
    }
    return onSnapshot(doc(firestore, path), LISTEN_OPTIONS, handleSnapshot, onError);
  }

  /**
   * Listens to the documents stamped after `syncedAfterMs`. Calls `onChanges({ documents,
   * maxSyncedAtMs })` with those that changed since the previous call: once on each connection,
   * even if there are none, and then whenever there are some.
   */
  function subscribeToCollection(collectionPath, syncedAfterMs, { onChanges, onError }) {
    // Changes are relative to the previous snapshot, so those of a cached one are carried over.
    const changedSnapshots = new Map();
    let isConnected = false;

    function handleSnapshot(querySnapshot) {
      for (const change of querySnapshot.docChanges(LISTEN_OPTIONS)) {
        if (change.type !== 'removed' && !change.doc.metadata.hasPendingWrites) {
          changedSnapshots.set(change.doc.id, change.doc);
        }
      }
      const wasConnected = isConnected;
      isConnected = !querySnapshot.metadata.fromCache;
      if (!isConnected || (wasConnected && changedSnapshots.size === 0)) {
        return;
      }
      const snapshots = [...changedSnapshots.values()];
      changedSnapshots.clear();
      const maxSyncedAtMs = snapshots.reduce(
        (maximum, snapshot) => Math.max(maximum, snapshot.get('syncedAt').toMillis()),
        0,
      );
      onChanges({ documents: snapshots.map(readDocument), maxSyncedAtMs });
    }

    const changesQuery = query(
      collection(firestore, collectionPath),
      where('syncedAt', '>', Timestamp.fromMillis(syncedAfterMs)),
    );
    return onSnapshot(changesQuery, LISTEN_OPTIONS, handleSnapshot, onError);
  }

  /** Skips the SDK's reconnection backoff, which grows to 60 s. */
  function reconnect() {
    latestReconnection = disableNetwork(firestore).then(() => enableNetwork(firestore));
    return latestReconnection;
  }

  return {
    // Both writes resolve on the server's acknowledgement and stay pending while offline.
    createDocument: (path, fields) => setDoc(doc(firestore, path), addSyncStamp(fields)),
    updateDocument: (path, fields) => updateDoc(doc(firestore, path), addSyncStamp(fields)),
    fetchDocument,
    subscribeToDocument,
    subscribeToCollection,
    reconnect,
  };
}
