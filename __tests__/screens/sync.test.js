import { act, screen } from '@testing-library/react-native';
import { buildRecordPath } from '../../domain/documentPaths.js';
import { createBackendError } from '../support/createFakeServer.js';
import { COUPLE_ID, createAnniversary } from '../support/recordFactories.js';
import { advanceTime, pressControl, renderApp, TODAY } from '../support/renderApp.js';
import { navigateToSettings, receivePartnerWrite } from '../support/screenActions.js';
import { STALLED_WRITES } from '../support/startFakePhone.js';

const ANNIVERSARY = createAnniversary({
  date: '2026-01-20',
  deleted: true,
  updatedAt: Date.parse(TODAY),
});
const ANNIVERSARY_PATH = buildRecordPath(COUPLE_ID, 'anniversaries', ANNIVERSARY.id);

/** Restores the anniversary after `prepareApp(app)`, and returns to the tab that has its row. */
async function restoreAnniversary(prepareApp) {
  const app = await renderApp({ records: { anniversaries: [ANNIVERSARY] } });
  await navigateToSettings();
  await pressControl(/Recently deleted/);
  prepareApp(app);
  await pressControl('Restore First trip');
  await pressControl('Back');
  await pressControl('Back');
  return app;
}

function stallUploads({ backend }) {
  Object.assign(backend, STALLED_WRITES);
}

function refuseNextUpload({ backend }) {
  jest
    .spyOn(backend, 'updateDocument')
    .mockRejectedValueOnce(createBackendError('permission-denied'));
}

test('an online upload is marked only once it is slow', async () => {
  await restoreAnniversary(stallUploads);
  expect(screen.queryByText(/Waiting to sync|Syncing/)).toBeNull();

  await advanceTime(3000);

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Syncing 1 change…')).toBeOnTheScreen();
});

test('going offline shows the banner and marks a pending row at once', async () => {
  const { adapters } = await restoreAnniversary(stallUploads);

  act(() => adapters.connectivity.setOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('Retry on a failed row uploads it', async () => {
  const { server } = await restoreAnniversary(refuseNextUpload);

  await pressControl('Retry');

  expect(server.getDocument(ANNIVERSARY_PATH).deleted).toBe(false);
});

test('the failure banner leads to Sync status, where the change can be discarded', async () => {
  await restoreAnniversary(refuseNextUpload);

  await pressControl('1 change couldn’t sync');
  await pressControl('Discard');
  await pressControl('Discard change');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

test('the user is told when the partner’s later edit replaces theirs', async () => {
  const { server } = await restoreAnniversary(stallUploads);

  await receivePartnerWrite(server, 'anniversaries', {
    ...ANNIVERSARY,
    title: 'Busan trip',
    deleted: false,
  });

  expect(screen.getByText('Anniversary · Edited by Minjun')).toBeOnTheScreen();
});
