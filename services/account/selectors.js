// Each selector returns the same reference until its own inputs change.
import { COLLECTIONS } from '../../constants/records.js';
import { computeClaims } from '../../domain/claims.js';
import {
  buildCollectionPath,
  buildRecordPath,
  COUPLES_PATH,
  USERS_PATH,
} from '../../domain/documentPaths.js';
import { groupVenues } from '../../domain/venues.js';
import { memoizeWeakly } from '../../utils/memoizeWeakly.js';

const NO_DOCUMENTS = new Map();

const listLiveRecords = memoizeWeakly((recordsById) =>
  Array.from(recordsById.values()).filter((record) => !record.deleted),
);
const getClaims = memoizeWeakly(computeClaims);
const getVenues = memoizeWeakly(groupVenues);
const countFailedEntries = memoizeWeakly(
  (outbox) => Array.from(outbox.values()).filter(({ status }) => status === 'failed').length,
);

export function selectUser(state, userId) {
  return state.documents[USERS_PATH]?.get(userId) ?? null;
}

export function selectProfile(state) {
  return selectUser(state, state.userId);
}

export function selectCoupleId(state) {
  return selectProfile(state)?.coupleId ?? null;
}

export function selectCouple(state) {
  return state.documents[COUPLES_PATH]?.get(selectCoupleId(state)) ?? null;
}

export function selectPartnerId(state) {
  return selectCouple(state)?.memberIds.find((memberId) => memberId !== state.userId) ?? null;
}

/** Returns a Map of id to record for the current couple, soft-deleted records included. */
export function selectRecordsById(state, collection) {
  return state.documents[buildCollectionPath(selectCoupleId(state), collection)] ?? NO_DOCUMENTS;
}

/** Returns the current couple's records that are not deleted, in no particular order. */
export function selectRecords(state, collection) {
  return listLiveRecords(selectRecordsById(state, collection));
}

export function selectClaims(state) {
  return getClaims(selectRecords(state, 'places'));
}

export function selectVenues(state) {
  return getVenues(selectRecords(state, 'places'));
}

export function selectRecordPath(state, collection, id) {
  return buildRecordPath(selectCoupleId(state), collection, id);
}

export function selectFailedCount(state) {
  return countFailedEntries(state.outbox);
}

export function selectPendingCount(state) {
  return state.outbox.size - selectFailedCount(state);
}

export function selectIsOffline(state) {
  return !state.isDeviceOnline || !state.isServerReachable;
}

/** Returns whether the server is still moving or copying records after a membership change. */
export function selectIsTransferringRecords(state) {
  return Boolean(selectCouple(state)?.jobId);
}

/** Returns whether this phone is still receiving the couple's records for the first time. */
export function selectIsDownloading(state) {
  const coupleId = selectCoupleId(state);
  const hasCursor = (collection) => state.cursors.get(buildCollectionPath(coupleId, collection));
  const isIncomplete = !COLLECTIONS.every(hasCursor) || selectIsTransferringRecords(state);
  return isIncomplete && !selectIsOffline(state);
}
