import { screen } from '@testing-library/react-native';
import { buildCouplePath, buildRecordPath } from '../../domain/documentPaths.js';
import { BACKUP_V1_TEXT } from '../support/backupFixture.js';
import { COUPLE_ID, createPlace } from '../support/recordFactories.js';
import { pressControl, renderApp } from '../support/renderApp.js';
import { navigateToSettings } from '../support/screenActions.js';
import { USER } from '../support/seedFakeCouple.js';

const PLACE_PATH = buildRecordPath(COUPLE_ID, 'places', 'backup-place');

async function openBackupScreen(options) {
  const app = await renderApp(options);
  await navigateToSettings();
  await pressControl(/^Backup and export/);
  return app;
}

async function chooseFile(adapters, text) {
  adapters.sharing.pickFile.mockResolvedValue({
    byteCount: text.length,
    readText: async () => text,
  });
  await pressControl(/^Restore a backup/);
}

test('shares the places as a CSV file', async () => {
  const { adapters } = await openBackupScreen({ records: { places: [createPlace()] } });

  await pressControl(/^Places as CSV/);

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'duri-places-2026-01-15.csv',
    mimeType: 'text/csv',
    contents: expect.stringContaining('Rooftop pour-over'),
  });
});

test('announces skipped ledger entries before it writes anything', async () => {
  const { adapters, server } = await openBackupScreen({ members: [USER] });

  await chooseFile(adapters, BACKUP_V1_TEXT);

  expect(screen.getByText(/2 ledger entries will be skipped/)).toBeOnTheScreen();
  expect(server.getDocument(PLACE_PATH)).toBeNull();
});

test('stores all records in one write', async () => {
  const { adapters } = await openBackupScreen();
  await chooseFile(adapters, BACKUP_V1_TEXT);
  const multiSet = jest.spyOn(adapters.storage, 'multiSet');

  await pressControl('Restore');

  expect(multiSet.mock.calls[0][0]).toHaveLength(7);
});

test('a second restore of the same file has nothing to add', async () => {
  const { adapters } = await openBackupScreen();
  await chooseFile(adapters, BACKUP_V1_TEXT);
  await pressControl('Restore');

  await chooseFile(adapters, BACKUP_V1_TEXT);

  expect(screen.getByText(/7 records are already here/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('restores the start date on request', async () => {
  const { adapters, server } = await openBackupScreen();
  await chooseFile(adapters, BACKUP_V1_TEXT);

  await pressControl('Use its first day', 'switch');
  await pressControl('Restore');

  expect(server.getDocument(buildCouplePath(COUPLE_ID)).startDate).toBe('2024-12-24');
});

test('a full disk restores nothing and shows an error', async () => {
  const { adapters, server } = await openBackupScreen();
  await chooseFile(adapters, BACKUP_V1_TEXT);
  adapters.storage.multiSet = () => Promise.reject(new Error('disk is full'));

  await pressControl('Restore');

  // The toast lies outside the modal sheet, so screen readers get it as an announcement instead.
  expect(screen.getByText(/Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(server.getDocument(PLACE_PATH)).toBeNull();
});

test('names the damaged record of a refused file', async () => {
  const { adapters } = await openBackupScreen();

  await chooseFile(adapters, BACKUP_V1_TEXT.replace('30001', '-5'));

  expect(screen.getByText(/“amountKrw” .* entry 1 of Expenses/)).toBeOnTheScreen();
  expect(adapters.crashReporter.reportError).not.toHaveBeenCalled();
});
