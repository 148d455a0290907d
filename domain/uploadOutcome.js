// What the server's answer to an upload does to a pending entry. The answer concerns `sentFields`
// only: a version that was saved while the upload was in flight stays pending.
import { isEqual } from 'es-toolkit/predicate';
import {
  createPendingEntry,
  createSyncedEntry,
  mergeServerDocument,
  pickClientFields,
} from './merge.js';

function isSentVersion(entry, { collection, sentFields }) {
  return isEqual(pickClientFields(collection, entry.document), sentFields);
}

/** Returns the entry after the server accepted `upload`, which is `{ collection, sentFields }`. */
export function applyAcknowledgement(entry, upload) {
  return isSentVersion(entry, upload)
    ? createSyncedEntry(entry.document)
    : createPendingEntry(entry.document, { existsOnServer: true });
}

/**
 * Returns `{ entry, hasReplacedEdit }` after the server refused `upload`. `serverDocument` is the
 * copy that was read afterwards, or null. A null entry means that nothing is left to store.
 */
export function applyRejection(localEntry, upload, serverDocument) {
  // Most rejections are a lost conflict or a repeat of an applied write; the merge settles both.
  const { entry, hasReplacedEdit } = serverDocument
    ? mergeServerDocument(upload.collection, localEntry, serverDocument)
    : { entry: localEntry, hasReplacedEdit: false };

  if (entry.status !== 'pending' || !isSentVersion(entry, upload)) {
    return { entry, hasReplacedEdit };
  }
  const isAlreadyGone = !serverDocument && entry.document.deleted;
  return {
    entry: isAlreadyGone ? null : { ...entry, status: 'failed', serverDocument },
    hasReplacedEdit,
  };
}
