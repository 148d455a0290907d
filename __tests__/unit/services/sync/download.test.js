import { millisecondsInDay } from 'date-fns/constants';
import {
  buildCouplePath,
  buildRecordPath,
  buildUserPath,
} from '../../../../domain/documentPaths.js';
import { selectIsDownloading } from '../../../../services/account/selectors.js';
import { createBackendError, createFakeServer } from '../../../support/createFakeServer.js';
import {
  COUPLE_ID,
  createExpense,
  createPlace,
  PARTNER_ID,
  USER_ID,
} from '../../../support/recordFactories.js';
import { seedFakeCouple, USER } from '../../../support/seedFakeCouple.js';
import {
  flushPromises,
  STALLED_LISTENERS,
  STALLED_WRITES,
  startFakePhone,
} from '../../../support/startFakePhone.js';

const PLACE = createPlace();
const PLACE_PATH = buildRecordPath(COUPLE_ID, 'places', PLACE.id);
const NEXT_COUPLE_ID = 'couple-2';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeServer();
  seedFakeCouple(server, { members: [USER], records: { places: [PLACE] } });
});

test('a new phone is downloading until every collection has answered', async () => {
  const { subscribeToCollection } = STALLED_LISTENERS;
  const phone = await startFakePhone(server, { backend: { subscribeToCollection } });
  expect(selectIsDownloading(phone.getState())).toBe(true);

  const restartedPhone = await phone.restart();

  expect(selectIsDownloading(restartedPhone.getState())).toBe(false);
});

test('a phone is downloading until the server has moved the records of its couple', async () => {
  seedFakeCouple(server, { couple: { jobId: 'job-1' } });
  const phone = await startFakePhone(server);
  expect(selectIsDownloading(phone.getState())).toBe(true);

  seedFakeCouple(server, { couple: { jobId: null } });
  await flushPromises();

  expect(selectIsDownloading(phone.getState())).toBe(false);
});

test('a change that could not be stored is downloaded again', async () => {
  const phone = await startFakePhone(server);
  const editedPlace = { ...PLACE, name: 'Edited', updatedAt: PLACE.updatedAt + 1 };
  jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

  server.setDocument(PLACE_PATH, editedPlace);
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.getRecord('places', PLACE.id)).toEqual(editedPlace);
});

test('a purged record that a backup restores replaces its newer tombstone', async () => {
  const deletedAtMs = Date.now() - 29 * millisecondsInDay;
  server.setDocument(PLACE_PATH, { ...PLACE, deleted: true, updatedAt: deletedAtMs });
  const phone = await startFakePhone(server);
  const restoredPlace = { ...PLACE, updatedAt: deletedAtMs - 1 };
  await jest.advanceTimersByTimeAsync(2 * millisecondsInDay);

  server.setDocument(PLACE_PATH, restoredPlace);
  await flushPromises();

  expect(phone.getRecord('places', PLACE.id)).toEqual(restoredPlace);
});

describe('after 30 days without a sync', () => {
  let phone;
  let pendingPlace;

  beforeEach(async () => {
    phone = await startFakePhone(server, { backend: STALLED_WRITES });
    pendingPlace = await phone.account.createRecord('places', createPlace());
    server.versions.delete(PLACE_PATH);
    jest.setSystemTime(Date.now() + 30 * millisecondsInDay);
  });

  test('a launch removes purged records and keeps pending creates', async () => {
    const restartedPhone = await phone.restart({ backend: STALLED_WRITES });

    expect(restartedPhone.getRecord('places', PLACE.id)).toBeUndefined();
    expect(restartedPhone.getRecord('places', pendingPlace.id)).toEqual(pendingPlace);
  });

  test('a listener that stayed open removes purged records too', async () => {
    const addedPlace = createPlace();

    server.setDocument(buildRecordPath(COUPLE_ID, 'places', addedPlace.id), addedPlace);
    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.getRecord('places', PLACE.id)).toBeUndefined();
  });
});

describe('when another phone moves the user to a different couple', () => {
  const expense = createExpense({ counterpartyId: null });
  const movedExpensePath = buildRecordPath(NEXT_COUPLE_ID, 'expenses', expense.id);

  // The fake server checks no membership.
  async function createInNextCoupleOnly(path, fields) {
    if (fields.coupleId !== NEXT_COUPLE_ID || fields.counterpartyId === null) {
      throw createBackendError('permission-denied');
    }
    server.setDocument(path, fields);
  }

  async function moveWithPendingExpense({ mergedFromCoupleId }) {
    const phone = await startFakePhone(server, { backend: STALLED_WRITES });
    await phone.account.createRecord('expenses', expense);
    await phone.stop();

    server.setDocument(buildCouplePath(NEXT_COUPLE_ID), {
      ...server.getDocument(buildCouplePath(COUPLE_ID)),
      id: NEXT_COUPLE_ID,
      memberIds: [PARTNER_ID, USER_ID],
    });
    server.setDocument(buildUserPath(USER_ID), {
      ...server.getDocument(buildUserPath(USER_ID)),
      coupleId: NEXT_COUPLE_ID,
      mergedFromCoupleId,
    });
    return phone.restart({ backend: { createDocument: createInNextCoupleOnly } });
  }

  test('a pending record of the merged couple follows, with the partner filled in', async () => {
    await moveWithPendingExpense({ mergedFromCoupleId: COUPLE_ID });

    expect(server.getDocument(movedExpensePath)).toMatchObject({
      coupleId: NEXT_COUPLE_ID,
      counterpartyId: PARTNER_ID,
    });
  });

  test('a pending record of a couple that was not merged never reaches the new one', async () => {
    await moveWithPendingExpense({ mergedFromCoupleId: null });

    expect(server.getDocument(movedExpensePath)).toBeNull();
  });

  test('nothing of the previous couple stays in storage', async () => {
    const { storage } = await moveWithPendingExpense({ mergedFromCoupleId: COUPLE_ID });

    expect((await storage.getAllKeys()).filter((key) => key.includes(COUPLE_ID))).toEqual([]);
  });
});
