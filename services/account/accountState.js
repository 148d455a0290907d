import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';
import { splitDocumentPath } from '../../domain/documentPaths.js';
import { isUnsent } from '../../domain/merge.js';
import { ensureBundledArea } from '../../domain/places/bundledArea.js';

export function createAccountStore(userId) {
  return createStore(() => ({
    userId,
    /** Maps a collection path to a Map of id to document, soft-deleted documents included. */
    documents: {},
    /** Maps the path of each unsent document to its entry. */
    outbox: new Map(),
    /** Maps a collection path to its download cursor. */
    cursors: new Map(),
    /** `{ path, document, replacedDocument }` for each unsent edit that lost, until dismissed. */
    replacedEdits: [],
    isDeviceOnline: true,
    isServerReachable: true,
    /** True while entries have been pending for longer than an ordinary upload takes. */
    isUploadSlow: false,
    /** True once the server has said whether this user has a profile. */
    hasCheckedProfile: false,
  }));
}

// `new Map(map)` allocates a pair per entry, which takes twice as long on Hermes.
function copyMap(map) {
  const copy = new Map();
  map?.forEach((value, key) => copy.set(key, value));
  return copy;
}

/**
 * Returns the `documents` and `outbox` that result from a Map of path to entry, or to null for a
 * removal. A Map that does not change keeps its identity, so an acknowledgement recomputes nothing.
 */
export function applyEntryChanges(state, entriesByPath) {
  const documents = { ...state.documents };
  const outbox = new Map(state.outbox);

  function getWritableCollection(collectionPath) {
    if (documents[collectionPath] === state.documents[collectionPath]) {
      documents[collectionPath] = copyMap(state.documents[collectionPath]);
    }
    return documents[collectionPath];
  }

  entriesByPath.forEach((entry, path) => {
    const { collectionPath, id } = splitDocumentPath(path);
    const previousDocument = state.documents[collectionPath]?.get(id);
    if (!entry) {
      getWritableCollection(collectionPath).delete(id);
    } else if (!previousDocument || !isEqual(previousDocument, entry.document)) {
      const isPlace = collectionPath.endsWith('/places');
      const document = isPlace ? ensureBundledArea(entry.document) : entry.document;
      getWritableCollection(collectionPath).set(id, document);
    }

    if (entry && isUnsent(entry)) {
      outbox.set(path, entry);
    } else {
      outbox.delete(path);
    }
  });

  return { documents, outbox };
}
