// An in-memory replacement for Firebase behind the interface of api/createBackend.js. Of the
// security rules it applies only those that compare two versions; emulator tests cover the others.
import { splitDocumentPath } from '../../domain/documentPaths.js';

export function createBackendError(code) {
  return Object.assign(new Error(`request failed with code ${code}`), { code });
}

function mayReplace(previousDocument, document) {
  const reopensMission = previousDocument.state === 'completed' && document.state !== 'completed';
  return document.updatedAt > previousDocument.updatedAt && !reopensMission;
}

/** `writeIntervalMs` is the difference between the server stamps of consecutive writes. */
export function createFakeServer({ writeIntervalMs = 1000 } = {}) {
  const versions = new Map();
  const listeners = new Set();
  let clockMs = 0;

  const getDocument = (path) => versions.get(path)?.document ?? null;

  /** Writes without any check, as Cloud Functions or the partner's phone would have. */
  function setDocument(path, document) {
    clockMs += writeIntervalMs;
    versions.set(path, { document, syncedAtMs: clockMs });
    listeners.forEach((listener) => listener());
  }

  /** Calls `deliver` asynchronously, now and after each write. */
  function addListener(deliver) {
    const listener = () => Promise.resolve().then(() => listeners.has(listener) && deliver());
    listeners.add(listener);
    listener();
    return () => listeners.delete(listener);
  }

  async function createDocument(path, fields) {
    if (versions.has(path) && !mayReplace(getDocument(path), fields)) {
      throw createBackendError('permission-denied');
    }
    setDocument(path, fields);
  }

  async function updateDocument(path, fields) {
    if (!versions.has(path)) {
      throw createBackendError('not-found');
    }
    await createDocument(path, { ...getDocument(path), ...fields });
  }

  function subscribeToDocument(path, { onDocument }) {
    let deliveredDocument;
    return addListener(() => {
      if (deliveredDocument !== getDocument(path)) {
        deliveredDocument = getDocument(path);
        onDocument(deliveredDocument);
      }
    });
  }

  function subscribeToCollection(collectionPath, syncedAfterMs, { onChanges }) {
    let deliveredAtMs = null;
    return addListener(() => {
      const changes = [...versions]
        .filter(([path]) => splitDocumentPath(path).collectionPath === collectionPath)
        .map(([, version]) => version)
        .filter(({ syncedAtMs }) => syncedAtMs > (deliveredAtMs ?? syncedAfterMs));
      if (deliveredAtMs === null || changes.length > 0) {
        deliveredAtMs = clockMs;
        onChanges({
          documents: changes.map(({ document }) => document),
          maxSyncedAtMs: Math.max(0, ...changes.map(({ syncedAtMs }) => syncedAtMs)),
        });
      }
    });
  }

  /** Returns one phone's backend. An ID token is the JSON of the user that it signs in. */
  function createBackend(initialUser) {
    let onUser;
    return {
      createDocument,
      updateDocument,
      subscribeToDocument,
      subscribeToCollection,
      fetchDocument: async (path) => getDocument(path),
      reconnect: async () => {},
      signInWithIdToken: async (idToken) => onUser(JSON.parse(idToken)),
      signOut: async () => onUser(null),
      subscribeToUser(listener) {
        onUser = listener;
        onUser(initialUser);
        return () => {};
      },
    };
  }

  return { versions, getDocument, setDocument, createBackend };
}
