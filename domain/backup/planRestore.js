import { uniqBy } from 'es-toolkit/array';
import { COLLECTIONS } from '../../constants/records.js';
import { isKnownAreaCode } from '../areas/areaCatalog.js';
import { resolveArea } from '../areas/resolveArea.js';
import { findCounterpartyId, isExpenseAmong, isSettlementAmong } from '../ledger.js';
import { assignAuthor } from '../recordAuthor.js';

/** Returns why `record` must not be written, or null. `existing` is the local record with its id. */
function findSkipReason({ collection, record, existing, memberIds }) {
  if (existing && existing.updatedAt >= record.updatedAt) {
    return existing.deleted ? 'deletedSince' : 'upToDate';
  }
  switch (collection) {
    case 'expenses':
      return isExpenseAmong(record, memberIds) ? null : 'otherParties';
    case 'settlements':
      return isSettlementAmong(record, memberIds) ? null : 'otherParties';
    case 'missions':
      return existing?.state === 'completed' && record.state === 'active' ? 'upToDate' : null;
    case 'spins':
      return isKnownAreaCode(record.dongCode) ? null : 'unknownArea';
    default:
      return null;
  }
}

/** Returns `record` with the fields that firestore.rules and the bundled areas dictate. */
function buildRestoredRecord({ collection, record, existing, coupleId, memberIds, userId }) {
  const authorId = existing?.createdBy ?? existing?.spunBy ?? userId;
  return {
    ...assignAuthor(collection, record, authorId),
    ...(collection === 'places' && resolveArea(record)),
    ...(collection === 'expenses' && {
      counterpartyId: findCounterpartyId(record.paidBy, memberIds),
    }),
    coupleId,
    updatedBy: userId,
  };
}

/** A file that was merged in an editor can repeat an id; only its newest version counts. */
function listLiveVersions(records) {
  const newestFirst = [...records].sort((first, second) => second.updatedAt - first.updatedAt);
  return uniqBy(newestFirst, ({ id }) => id).filter(({ deleted }) => !deleted);
}

/**
 * Returns `{ writes, skipCounts }` for the `records` of a parsed backup. Each write is
 * `{ collection, record, isNew }`, and `skipCounts` maps a reason to its number of records.
 * `findRecord(collection, id)` returns the local record, even a deleted one.
 *
 * A record keeps its id, so a second restore adds nothing, and its updatedAt, so it loses to a newer
 * version that this phone has not downloaded yet.
 */
export function planRestore(records, { findRecord, coupleId, memberIds, userId }) {
  const writes = [];
  const skipCounts = {};

  for (const collection of COLLECTIONS) {
    for (const record of listLiveVersions(records[collection])) {
      const existing = findRecord(collection, record.id);
      const candidate = { collection, record, existing, coupleId, memberIds, userId };
      const skipReason = findSkipReason(candidate);
      if (skipReason) {
        skipCounts[skipReason] = (skipCounts[skipReason] ?? 0) + 1;
      } else {
        writes.push({ collection, record: buildRestoredRecord(candidate), isNew: !existing });
      }
    }
  }
  return { writes, skipCounts };
}
