import { zip } from 'es-toolkit/array';
import { createTransientError } from '../../api/backendErrors.js';
import {
  advanceCursor,
  getDownloadStartMs,
  needsFullDownload,
} from '../../domain/downloadCursor.js';
import { pruneTombstones } from '../account/pruneTombstones.js';
import { storeServerDocuments } from './storeServerDocuments.js';
import { subscribeWithRetry } from './subscribeWithRetry.js';

/** Stores the server's changes to one collection until the returned function is called. */
export function downloadCollection({ backend, database, getNowMs, onError }, collectionPath) {
  const getCursor = () => database.store.getState().cursors.get(collectionPath);
  const buildPath = (id) => `${collectionPath}/${id}`;

  async function storeRecords(records) {
    const paths = records.map(({ id }) => buildPath(id));
    // A backup can bring back a purged record with an updatedAt that would lose to its tombstone.
    await pruneTombstones(database, getNowMs(), paths);
    await storeServerDocuments(database, zip(paths, records));
  }

  function listSyncedRecords() {
    const { documents, outbox } = database.store.getState();
    const records = Array.from(documents[collectionPath]?.values() ?? []);
    return records.filter(({ id }) => !outbox.has(buildPath(id)));
  }

  /** A record that was synced before a full download, is unchanged and is absent from it is purged. */
  function removePurgedRecords(syncedRecords, serverDocuments) {
    const serverIds = new Set(serverDocuments.map(({ id }) => id));
    const isUnchanged = (record) => database.getEntry(buildPath(record.id))?.document === record;
    return database.changeEntries(() =>
      syncedRecords
        .filter((record) => !serverIds.has(record.id) && isUnchanged(record))
        .map(({ id }) => [buildPath(id), null]),
    );
  }

  function subscribe({ process, fail }) {
    const subscribedAtMs = getNowMs();
    let isFullDownload = needsFullDownload(getCursor(), subscribedAtMs);
    const syncedRecords = isFullDownload ? listSyncedRecords() : [];

    async function storeChanges({ documents, maxSyncedAtMs }, isActive) {
      await storeRecords(documents);
      if (isFullDownload) {
        await removePurgedRecords(syncedRecords, documents);
        isFullDownload = false;
      } else if (needsFullDownload(getCursor(), getNowMs())) {
        // The app was suspended with this listener open. Its replacement downloads in full.
        throw createTransientError(`the cursor of ${collectionPath} expired while subscribed`);
      }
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
