import { isPastRetention } from '../../domain/retention.js';

function listTombstonePaths({ documents }) {
  return Object.entries(documents).flatMap(([collectionPath, documentsById]) =>
    Array.from(documentsById.values())
      .filter((document) => document.deleted)
      .map(({ id }) => `${collectionPath}/${id}`),
  );
}

function isExpiredTombstone(entry, nowMs) {
  return (
    entry?.status === 'synced' &&
    entry.document.deleted &&
    isPastRetention(entry.document.updatedAt, nowMs)
  );
}

/**
 * Removes the deleted records that can no longer be restored, among `paths` or else everywhere. An
 * unsent deletion stays.
 */
export function pruneTombstones(
  database,
  nowMs,
  paths = listTombstonePaths(database.store.getState()),
) {
  return database.changeEntries(() =>
    paths
      .filter((path) => isExpiredTombstone(database.getEntry(path), nowMs))
      .map((path) => [path, null]),
  );
}
