// A deleted record stays as a tombstone, whose updatedAt is the time of the deletion.
import { millisecondsInDay } from 'date-fns/constants';
import { DELETED_RETENTION_DAYS } from '../constants/limits.js';
import { isWish } from './visits.js';

/** Returns the days, rounded up, for which a record deleted at `deletedAtMs` can be restored. */
export function countRetentionDaysLeft(deletedAtMs, nowMs) {
  // The phone that deleted the record may have a faster clock than this one.
  const elapsedMs = Math.max(0, nowMs - deletedAtMs);
  return DELETED_RETENTION_DAYS - Math.floor(elapsedMs / millisecondsInDay);
}

/** Returns whether a record that was deleted at `deletedAtMs` may have been purged by `nowMs`. */
export function isPastRetention(deletedAtMs, nowMs) {
  return countRetentionDaysLeft(deletedAtMs, nowMs) <= 0;
}

/** Omits bare wishes for a Michelin entry that is still wished for, such as removed duplicates. */
function listDeletedRecords(recordsById) {
  const records = Array.from(recordsById.values());
  const wishedMichelinIds = new Set(records.filter(isWish).map(({ michelinId }) => michelinId));
  const isRedundantWish = ({ michelinId, note, visitedAt }) =>
    michelinId && wishedMichelinIds.has(michelinId) && !note && !visitedAt;
  return records.filter((record) => record.deleted && !isRedundantWish(record));
}

/**
 * Returns `{ collection, record, daysLeft }` for each restorable record, latest deletion first.
 * `recordsByCollection` maps a collection name to a Map of id to record.
 */
export function listRestorableRecords(recordsByCollection, nowMs) {
  return Object.entries(recordsByCollection)
    .flatMap(([collection, recordsById]) =>
      listDeletedRecords(recordsById)
        .filter((record) => !isPastRetention(record.updatedAt, nowMs))
        .map((record) => ({
          collection,
          record,
          daysLeft: countRetentionDaysLeft(record.updatedAt, nowMs),
        })),
    )
    .sort((first, second) => second.record.updatedAt - first.record.updatedAt);
}
