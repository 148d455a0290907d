import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand/vanilla';
import { parseDocumentPath } from '../../domain/documentPaths.js';
import { isUnsent } from '../../domain/merge.js';

export function createAccountStore(userId) {
  return createStore(() => ({
    userId,
    /** Maps a collection path to a Map of id to document, soft-deleted documents included. */
    documents: {},
    /** Maps the path of each unsent document to its entry. */
    outbox: new Map(),
    /** Maps a collection path to its download cursor. */
    cursors: new Map(),
    /** `{ path, document }` for each unsent edit that lost to a newer version since launch. */
    replacedEdits: [],
    isDeviceOnline: true,
    isServerReachable: true,
    /** True once the server has said whether this user has a profile. */
    hasCheckedProfile: false,
  }));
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
      documents[collectionPath] = new Map(state.documents[collectionPath]);
    }
    return documents[collectionPath];
  }

  entriesByPath.forEach((entry, path) => {
    const { collectionPath, id } = parseDocumentPath(path);
    if (!entry) {
      getWritableCollection(collectionPath).delete(id);
    } else if (!isEqual(documents[collectionPath]?.get(id), entry.document)) {
      getWritableCollection(collectionPath).set(id, entry.document);
    }

    if (entry && isUnsent(entry)) {
      outbox.set(path, entry);
    } else {
      outbox.delete(path);
    }
  });

  return { documents, outbox };
}
