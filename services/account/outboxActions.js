import { parseDocumentPath } from '../../domain/documentPaths.js';
import { createPendingEntry, createSyncedEntry, isPurged } from '../../domain/merge.js';
import { assignAuthor } from '../../domain/recordAuthor.js';

/** Returns what the user can do about unsent entries. None of it needs a connection. */
export function createOutboxActions({ database, createId }) {
  const { userId } = database.store.getState();

  /** Does nothing if a download or an edit has settled the entry since the user saw it. */
  function changeFailedEntry(path, computeChanges) {
    return database.changeEntries(() => {
      const entry = database.getEntry(path);
      return entry?.status === 'failed' ? computeChanges(entry) : [];
    });
  }

  function replaceWithNewRecord(path, { document }) {
    const { collectionPath, collection } = parseDocumentPath(path);
    const record = { ...assignAuthor(collection, document, userId), id: createId() };
    return [
      [`${collectionPath}/${record.id}`, createPendingEntry(record, { existsOnServer: false })],
      [path, null],
    ];
  }

  return {
    /** Uploads a failed entry again, as a new record if the server has purged the original. */
    retryFailedEntry: (path) =>
      changeFailedEntry(path, (entry) =>
        isPurged(entry)
          ? replaceWithNewRecord(path, entry)
          : [[path, createPendingEntry(entry.document, entry)]],
      ),

    /** Returns a failed entry to the server's version, or removes it if the server has none. */
    discardFailedEntry: (path) =>
      changeFailedEntry(path, ({ serverDocument }) => [
        [path, serverDocument && createSyncedEntry(serverDocument)],
      ]),

    dismissReplacedEdits: () => database.store.setState({ replacedEdits: [] }),
  };
}
