import { parseDocumentPath } from '../../domain/documentPaths.js';
import {
  createPendingEntry,
  createSyncedEntry,
  getNextUpdatedAt,
  isPurged,
  mergeServerDocument,
} from '../../domain/merge.js';
import { assignAuthor } from '../../domain/recordAuthor.js';

/** Returns what the user can do about unsent entries. None of it needs a connection. */
export function createOutboxActions({ database, createId, getNowMs }) {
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

  /** Saves one of the store's `replacedEdits` again, on top of the version that replaced it. */
  function reapplyReplacedEdit({ path, replacedDocument }) {
    return database.changeEntries(() => {
      const latestEntry = database.getEntry(path);
      const updatedAt = getNextUpdatedAt(latestEntry.document, getNowMs());
      const editedEntry = createPendingEntry({ ...replacedDocument, updatedAt }, latestEntry);
      // The merge keeps server-only fields and a mission's completion.
      const { collection } = parseDocumentPath(path);
      return [[path, mergeServerDocument(collection, editedEntry, latestEntry.document).entry]];
    });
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

    reapplyReplacedEdit,
    dismissReplacedEdits: () => database.store.setState({ replacedEdits: [] }),
  };
}
