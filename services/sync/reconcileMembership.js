import { COLLECTIONS } from '../../constants/records.js';
import {
  buildCouplePath,
  buildRecordPath,
  buildUserPath,
  parseDocumentPath,
} from '../../domain/documentPaths.js';
import { createPendingEntry } from '../../domain/merge.js';
import { selectPartnerId, selectProfile } from '../account/selectors.js';

/** Copies the unsent records of the couple that the server merged into the current one. */
function redirectUnsentRecords(database) {
  const state = database.store.getState();
  const { coupleId, mergedFromCoupleId } = selectProfile(state);
  return [...state.outbox].flatMap(([path, { document }]) => {
    const source = parseDocumentPath(path);
    if (!COLLECTIONS.includes(source.collection) || source.coupleId !== mergedFromCoupleId) {
      return [];
    }
    const targetPath = buildRecordPath(coupleId, source.collection, source.id);
    const targetEntry = database.getEntry(targetPath);
    if (targetEntry && targetEntry.document.updatedAt >= document.updatedAt) {
      return [];
    }
    // The server may not have moved the record yet, so it is uploaded as a create.
    return [[targetPath, createPendingEntry({ ...document, coupleId }, { existsOnServer: false })]];
  });
}

/** The rules reject an expense without a counterparty once the couple has two members. */
function fillCounterparties(state) {
  const partnerId = selectPartnerId(state);
  if (!partnerId) {
    return [];
  }
  return [...state.outbox]
    .filter(([, { document }]) => document.counterpartyId === null)
    .map(([path, entry]) => {
      const counterpartyId = entry.document.paidBy === partnerId ? state.userId : partnerId;
      return [path, createPendingEntry({ ...entry.document, counterpartyId }, entry)];
    });
}

function getCouplePrefix(state) {
  return `${buildCouplePath(selectProfile(state).coupleId)}/`;
}

function removeInaccessibleCursors(state) {
  return [...state.cursors]
    .filter(([path, cursor]) => cursor && !path.startsWith(getCouplePrefix(state)))
    .map(([path]) => [path, null]);
}

function removeInaccessibleEntries(state) {
  const accessiblePaths = [
    buildUserPath(state.userId),
    buildUserPath(selectPartnerId(state)),
    buildCouplePath(selectProfile(state).coupleId),
  ];
  return Object.entries(state.documents)
    .filter(([collectionPath]) => !collectionPath.startsWith(getCouplePrefix(state)))
    .flatMap(([collectionPath, byId]) => [...byId.keys()].map((id) => `${collectionPath}/${id}`))
    .filter((path) => !accessiblePaths.includes(path))
    .map((path) => [path, null]);
}

/**
 * Brings local data in line with the stored profile and couple. Every step is idempotent, so the
 * call at launch completes one that a crash interrupted.
 */
export async function reconcileMembership(database) {
  const { getState } = database.store;
  if (!selectProfile(getState())) {
    return;
  }
  await database.changeEntries(() => redirectUnsentRecords(database));
  await database.changeCursors(removeInaccessibleCursors(getState()));
  await database.changeEntries(() => removeInaccessibleEntries(getState()));
  await database.changeEntries(() => fillCounterparties(getState()));
}
