// A document has the same path in Firestore and in local storage.
export const USERS_PATH = 'users';
export const COUPLES_PATH = 'couples';

export function buildUserPath(userId) {
  return `${USERS_PATH}/${userId}`;
}

export function buildCouplePath(coupleId) {
  return `${COUPLES_PATH}/${coupleId}`;
}

export function buildCollectionPath(coupleId, collection) {
  return `${buildCouplePath(coupleId)}/${collection}`;
}

export function buildRecordPath(coupleId, collection, id) {
  return `${buildCollectionPath(coupleId, collection)}/${id}`;
}

/** Returns `{ collectionPath, id }` without splitting the rest of the path. */
export function splitDocumentPath(path) {
  const separatorIndex = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}

/** Returns `{ collectionPath, collection, id, coupleId }`. A user document has a null coupleId. */
export function parseDocumentPath(path) {
  const segments = path.split('/');
  return {
    ...splitDocumentPath(path),
    collection: segments[segments.length - 2],
    coupleId: segments[0] === COUPLES_PATH ? segments[1] : null,
  };
}
