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

/** Returns `{ collectionPath, collection, id, coupleId }`. A user document has a null coupleId. */
export function parseDocumentPath(path) {
  const segments = path.split('/');
  const [collection, id] = segments.slice(-2);
  return {
    collectionPath: path.slice(0, -id.length - 1),
    collection,
    id,
    coupleId: segments[0] === COUPLES_PATH ? segments[1] : null,
  };
}
