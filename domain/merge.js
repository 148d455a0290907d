// An entry is a phone's copy of one document: `{ document, status, existsOnServer }`, where status
// is `synced`, or one of the unsent statuses `pending` and `failed`. A failed entry also holds
// `serverDocument`, the version that Discard returns to, or null when the server has none.
import { omit, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

// Cloud Functions write every other field of these documents.
const CLIENT_FIELDS = {
  users: ['nickname', 'updatedAt', 'updatedBy'],
  couples: ['startDate', 'updatedAt', 'updatedBy'],
};

const BOOKKEEPING_FIELDS = ['createdAt', 'updatedAt', 'updatedBy'];
const COMPLETION_FIELDS = ['state', 'completedAt', 'progress'];

export function createSyncedEntry(document) {
  return { document, status: 'synced', existsOnServer: true };
}

export function createPendingEntry(document, { existsOnServer }) {
  return { document, status: 'pending', existsOnServer };
}

export function isUnsent(entry) {
  return entry.status !== 'synced';
}

/** Returns whether `entry` failed because the server has purged the record that it edits. */
export function isPurged(entry) {
  return entry.existsOnServer && entry.serverDocument === null;
}

/** Returns the fields of `document` that a client may upload. */
export function pickClientFields(collection, document) {
  return collection in CLIENT_FIELDS ? pick(document, CLIENT_FIELDS[collection]) : document;
}

/** Returns an updatedAt that beats `previousDocument` even when the device's clock is slow. */
export function getNextUpdatedAt(previousDocument, nowMs) {
  return Math.max(nowMs, previousDocument.updatedAt + 1);
}

/** Returns the completion of a mission, preferring the server's; nothing for other documents. */
function pickCompletion(serverDocument, localDocument) {
  const completed = [serverDocument, localDocument].find(({ state }) => state === 'completed');
  return completed ? pick(completed, COMPLETION_FIELDS) : {};
}

/**
 * Merges the server's copy of a document into the local entry, which may be undefined. An unsent
 * version stays only if its updatedAt is greater. Returns `{ entry, hasReplacedEdit }`.
 */
export function mergeServerDocument(collection, localEntry, serverDocument) {
  if (!localEntry) {
    return { entry: createSyncedEntry(serverDocument), hasReplacedEdit: false };
  }

  const completion = pickCompletion(serverDocument, localEntry.document);
  const serverVersion = { ...serverDocument, ...completion };
  const localVersion = {
    ...serverDocument,
    ...pickClientFields(collection, localEntry.document),
    ...completion,
  };

  if (localVersion.updatedAt > serverVersion.updatedAt) {
    const entry = { ...localEntry, document: localVersion, existsOnServer: true };
    if (entry.status === 'failed') {
      entry.serverDocument = serverDocument;
    }
    return { entry, hasReplacedEdit: false };
  }

  const hasReplacedEdit =
    isUnsent(localEntry) &&
    !isEqual(omit(localVersion, BOOKKEEPING_FIELDS), omit(serverVersion, BOOKKEEPING_FIELDS));

  if (serverVersion.state === serverDocument.state) {
    return { entry: createSyncedEntry(serverDocument), hasReplacedEdit };
  }

  // Only this phone knows that the mission was completed, so it uploads that on top.
  const document = {
    ...serverVersion,
    updatedAt: serverVersion.updatedAt + 1,
    updatedBy: localVersion.updatedBy,
  };
  return { entry: createPendingEntry(document, { existsOnServer: true }), hasReplacedEdit };
}
