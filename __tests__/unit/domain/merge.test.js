import {
  createPendingEntry,
  createSyncedEntry,
  getNextUpdatedAt,
  mergeServerDocument,
} from '../../../domain/merge.js';
import { createMission, createPlace, PARTNER_ID, USER_ID } from '../../support/recordFactories.js';

const PLACE = createPlace({ name: 'Local', updatedAt: 100 });

function mergeIntoPending(collection, localDocument, serverDocument) {
  const localEntry = createPendingEntry(localDocument, { existsOnServer: false });
  return mergeServerDocument(collection, localEntry, serverDocument);
}

test.each([
  [500, 500],
  [100, 101],
  [40, 101],
])('at clock time %i, the edit of version 100 is stamped %i', (nowMs, expectedUpdatedAt) => {
  expect(getNextUpdatedAt(PLACE, nowMs)).toBe(expectedUpdatedAt);
});

test('an unknown document is stored as synced', () => {
  expect(mergeServerDocument('places', undefined, PLACE).entry).toEqual(createSyncedEntry(PLACE));
});

test('a pending version with a greater updatedAt stays, and is known to exist on the server', () => {
  expect(mergeIntoPending('places', PLACE, { ...PLACE, name: 'Server', updatedAt: 99 })).toEqual({
    entry: createPendingEntry(PLACE, { existsOnServer: true }),
    hasReplacedEdit: false,
  });
});

test.each([100, 101])('server version %i replaces a different pending version 100', (updatedAt) => {
  const serverPlace = { ...PLACE, name: 'Server', updatedAt };

  expect(mergeIntoPending('places', PLACE, serverPlace)).toEqual({
    entry: createSyncedEntry(serverPlace),
    hasReplacedEdit: true,
  });
});

test('the same edit by both partners does not count as replaced', () => {
  const serverPlace = { ...PLACE, updatedAt: 200, updatedBy: PARTNER_ID };

  expect(mergeIntoPending('places', PLACE, serverPlace).hasReplacedEdit).toBe(false);
});

test('a stale snapshot does not undo an acknowledged version', () => {
  const stalePlace = { ...PLACE, name: 'Stale', updatedAt: 50 };

  const { entry } = mergeServerDocument('places', createSyncedEntry(PLACE), stalePlace);

  expect(entry).toEqual(createSyncedEntry(PLACE));
});

test('a failed entry that stays remembers the latest server version', () => {
  const failedEntry = {
    document: PLACE,
    status: 'failed',
    existsOnServer: true,
    serverDocument: null,
  };
  const serverPlace = { ...PLACE, name: 'Server', updatedAt: 99 };

  const { entry } = mergeServerDocument('places', failedEntry, serverPlace);

  expect(entry).toEqual({ ...failedEntry, serverDocument: serverPlace });
});

test('a pending start date does not hide a change of members', () => {
  const localCouple = { memberIds: [USER_ID], startDate: '2025-01-01', updatedAt: 100 };
  const serverCouple = { memberIds: [USER_ID, PARTNER_ID], startDate: '2025-05-08', updatedAt: 0 };

  const { entry } = mergeIntoPending('couples', localCouple, serverCouple);

  expect(entry.document).toEqual({ ...localCouple, memberIds: [USER_ID, PARTNER_ID] });
});

describe('a mission that one version completed', () => {
  const completion = { state: 'completed', completedAt: 90, progress: 2 };
  const completedMission = createMission({ ...completion, updatedAt: 100 });
  const renamedMission = createMission({ id: completedMission.id, title: 'New', updatedAt: 200 });

  test('stays completed under a later local edit', () => {
    const { entry } = mergeIntoPending('missions', renamedMission, completedMission);

    expect(entry.document).toEqual({ ...renamedMission, ...completion });
  });

  test('is uploaded again on top of a later server edit', () => {
    const { entry } = mergeIntoPending('missions', completedMission, renamedMission);

    expect(entry).toMatchObject({
      status: 'pending',
      document: { ...renamedMission, ...completion, updatedAt: 201 },
    });
  });
});
