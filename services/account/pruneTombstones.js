import { isPastRetention } from '../../domain/retention.js';

/** Removes the deleted records that can no longer be restored. An unsent deletion stays. */
export function pruneTombstones(database, nowMs) {
  return database.changeEntries(() => {
    const { documents, outbox } = database.store.getState();
    return Object.entries(documents)
      .flatMap(([collectionPath, documentsById]) =>
        Array.from(documentsById.values())
          .filter((document) => document.deleted && isPastRetention(document.updatedAt, nowMs))
          .map(({ id }) => `${collectionPath}/${id}`),
      )
      .filter((path) => !outbox.has(path))
      .map((path) => [path, null]);
  });
}
