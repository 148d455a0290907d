import {
  advanceCursor,
  getDownloadStartMs,
  needsFullDownload,
} from '../../domain/downloadCursor.js';
import { storeServerDocuments } from './storeServerDocuments.js';
import { subscribeWithRetry } from './subscribeWithRetry.js';

/** Stores the server's changes to one collection until the returned function is called. */
export function downloadCollection({ backend, database, getNowMs, onError }, collectionPath) {
  const getCursor = () => database.store.getState().cursors.get(collectionPath);
  const buildPath = (id) => `${collectionPath}/${id}`;
  const isSynced = (id) => !database.store.getState().outbox.has(buildPath(id));

  function listSyncedIds() {
    const documentsById = database.store.getState().documents[collectionPath] ?? new Map();
    return [...documentsById.keys()].filter(isSynced);
  }

  function removePurgedRecords(candidateIds, serverDocuments) {
    const serverIds = new Set(serverDocuments.map(({ id }) => id));
    return database.changeEntries(() =>
      candidateIds
        .filter((id) => !serverIds.has(id) && isSynced(id))
        .map((id) => [buildPath(id), null]),
    );
  }

  function subscribe({ process, fail }) {
    const subscribedAtMs = getNowMs();
    const isFullDownload = needsFullDownload(getCursor(), subscribedAtMs);
    // A record that was synced before a full download and is absent from it has been purged.
    let unconfirmedIds = isFullDownload ? listSyncedIds() : [];

    async function storeChanges({ documents, maxSyncedAtMs }, isActive) {
      await storeServerDocuments(
        database,
        documents.map((document) => [buildPath(document.id), document]),
      );
      await removePurgedRecords(unconfirmedIds, documents);
      unconfirmedIds = [];
      // After a stop the records may be erased, and a cursor must never outlive them.
      if (isActive()) {
        const progress = { maxSyncedAtMs, subscribedAtMs, nowMs: getNowMs() };
        await database.changeCursors([[collectionPath, advanceCursor(getCursor(), progress)]]);
      }
    }

    const syncedAfterMs = isFullDownload ? 0 : getDownloadStartMs(getCursor());
    return backend.subscribeToCollection(collectionPath, syncedAfterMs, {
      onChanges: (changes) => process((isActive) => storeChanges(changes, isActive)),
      onError: fail,
    });
  }

  return subscribeWithRetry(subscribe, onError);
}
