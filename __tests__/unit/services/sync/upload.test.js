import { range } from 'es-toolkit/math';
import { buildRecordPath } from '../../../../domain/documentPaths.js';
import { flushOutbox } from '../../../../services/sync/flushOutbox.js';
import { createBackendError } from '../../../support/createFakeServer.js';
import { COUPLE_ID, createPlace } from '../../../support/recordFactories.js';
import { seedFakeCouple } from '../../../support/seedFakeCouple.js';
import {
  createSeededServer,
  flushPromises,
  STALLED_LISTENERS,
  STALLED_WRITES,
  startFakePhone,
  UNREACHABLE_BACKEND,
} from '../../../support/startFakePhone.js';

const PLACE = createPlace({ name: 'Seeded' });
const PLACE_PATH = buildRecordPath(COUPLE_ID, 'places', PLACE.id);

let server;
let phone;

const getServerName = () => server.getDocument(PLACE_PATH).name;
const getStatus = () => phone.getState().outbox.get(PLACE_PATH)?.status;

async function editPlace(changes = { name: 'Edited' }) {
  await phone.account.updateRecord('places', PLACE.id, changes);
  await flushPromises();
}

function rejectNextCall(methodName, code) {
  jest.spyOn(phone.backend, methodName).mockRejectedValueOnce(createBackendError(code));
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createSeededServer({ places: [PLACE] });
  phone = await startFakePhone(server);
});

test('a transient error is retried after a delay and not reported', async () => {
  rejectNextCall('updateDocument', 'unavailable');
  await editPlace();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getServerName()).toBe('Edited');
  expect(phone.reportError).not.toHaveBeenCalled();
});

test('a reconnection retries without the delay', async () => {
  rejectNextCall('updateDocument', 'unavailable');
  phone.connectivity.setOnline(false);
  await editPlace();

  phone.connectivity.setOnline(true);
  await flushPromises();

  expect(getServerName()).toBe('Edited');
});

test('acknowledgements that arrive together share a storage write', async () => {
  Object.assign(phone.backend, STALLED_WRITES);
  await Promise.all(range(20).map(() => phone.account.createRecord('places', createPlace())));
  const multiSet = jest.spyOn(phone.storage, 'multiSet');

  phone = await phone.restart({ backend: STALLED_LISTENERS });

  expect(phone.getState().outbox.size).toBe(0);
  expect(multiSet).toHaveBeenCalledTimes(1);
});

test('a rejected write whose read is denied too stays pending', async () => {
  rejectNextCall('updateDocument', 'permission-denied');
  rejectNextCall('fetchDocument', 'permission-denied');

  await editPlace();

  expect(getStatus()).toBe('pending');
});

test('a write that is refused while the server copies records is retried', async () => {
  seedFakeCouple(server, { couple: { jobId: 'job-1' } });
  await flushPromises();
  rejectNextCall('updateDocument', 'permission-denied');
  await editPlace();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getServerName()).toBe('Edited');
});

test('the deletion of a purged record is dropped instead of failing', async () => {
  server.versions.delete(PLACE_PATH);

  await editPlace({ deleted: true });

  expect(phone.getRecord('places', PLACE.id)).toBeUndefined();
});

test('Discard removes a refused record that never reached the server', async () => {
  rejectNextCall('createDocument', 'permission-denied');
  const { id } = await phone.account.createRecord('places', createPlace());
  await flushPromises();

  await phone.account.discardFailedEntry(buildRecordPath(COUPLE_ID, 'places', id));

  expect(phone.getRecord('places', id)).toBeUndefined();
});

test('an edit that a newer version replaced uploads when it is reapplied', async () => {
  rejectNextCall('updateDocument', 'unavailable');
  await editPlace();
  server.setDocument(PLACE_PATH, { ...PLACE, name: 'Newer', updatedAt: Date.now() + 60_000 });
  await flushPromises();

  await phone.account.reapplyReplacedEdit(phone.getState().replacedEdits[0]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getServerName()).toBe('Edited');
});

describe('a refused edit', () => {
  beforeEach(async () => {
    rejectNextCall('updateDocument', 'permission-denied');
    await editPlace();
  });

  test('is marked failed and not sent again', async () => {
    await jest.advanceTimersByTimeAsync(120_000);

    expect(getStatus()).toBe('failed');
  });

  test('uploads on Retry', async () => {
    await phone.account.retryFailedEntry(PLACE_PATH);
    await flushPromises();

    expect(getServerName()).toBe('Edited');
  });

  test('uploads when it is edited again', async () => {
    await editPlace({ name: 'Corrected' });

    expect(getServerName()).toBe('Corrected');
  });

  test('returns to the server’s version on Discard, even offline after a restart', async () => {
    phone = await phone.restart({ backend: UNREACHABLE_BACKEND });

    await phone.account.discardFailedEntry(PLACE_PATH);

    expect(phone.getRecord('places', PLACE.id)).toEqual(PLACE);
  });

  test('does not hold up flushOutbox', async () => {
    await expect(flushOutbox(phone.account.store)).resolves.toBeUndefined();
  });
});

describe('an upload that gets no answer', () => {
  beforeEach(async () => {
    Object.assign(phone.backend, STALLED_WRITES);
    await editPlace();
  });

  test.each([
    [2999, false],
    [3000, true],
  ])('after %i ms sets isUploadSlow to %s', async (durationMs, expectedValue) => {
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(phone.getState().isUploadSlow).toBe(expectedValue);
  });

  test('stops being slow when the server has it', async () => {
    await jest.advanceTimersByTimeAsync(3000);

    server.setDocument(PLACE_PATH, phone.getRecord('places', PLACE.id));
    await flushPromises();

    expect(phone.getState().isUploadSlow).toBe(false);
  });

  test('makes flushOutbox reject after 15 s', async () => {
    const flushError = flushOutbox(phone.account.store).catch((error) => error);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await flushError).toMatchObject({ code: 'deadline-exceeded' });
  });
});
