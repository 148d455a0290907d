import Papa from 'papaparse';
import { COLLECTIONS } from '../../../constants/records.js';
import { parseBackup } from '../../../domain/backup/backupFile.js';
import { createSyncedEntry } from '../../../domain/merge.js';
import { applyEntryChanges, createAccountStore } from '../../../services/account/accountState.js';
import { buildExportFile } from '../../../services/backup/exportFiles.js';
import { readBackupFile } from '../../../services/backup/readBackupFile.js';
import { createTranslator } from '../../../services/translator.js';
import {
  createExpense,
  createPlace,
  LOCATIONS,
  RECORD_FACTORIES,
  USER_ID,
} from '../../support/recordFactories.js';
import { seedFakeCouple } from '../../support/seedFakeCouple.js';

function exportRecords(kind, records, language = 'en') {
  const entries = new Map();
  const setDocument = (path, document) => entries.set(path, createSyncedEntry(document));
  seedFakeCouple({ setDocument }, { records });
  const emptyState = createAccountStore(USER_ID).getState();
  return buildExportFile(kind, {
    state: { ...emptyState, ...applyEntryChanges(emptyState, entries) },
    nowMs: new Date('2026-01-15T00:30').getTime(),
    translator: createTranslator(language),
  });
}

function exportRows(...parameters) {
  return Papa.parse(exportRecords(...parameters).contents, { header: true }).data;
}

describe('the JSON backup', () => {
  test('is named after the local date', () => {
    expect(exportRecords('backup', {}).fileName).toBe('duri-backup-2026-01-15.json');
  });

  test.each(COLLECTIONS)('holds the %s that are not deleted', (name) => {
    const record = RECORD_FACTORIES[name]();
    const records = { [name]: [record, RECORD_FACTORIES[name]({ deleted: true })] };

    expect(parseBackup(exportRecords('backup', records).contents).records[name]).toEqual([record]);
  });
});

describe('the places CSV', () => {
  test('has headers, labels and area names in the language of the app', () => {
    const places = [createPlace({ name: '옥상 카페', stars: 5 })];

    expect(exportRows('places', { places }, 'ko')).toMatchObject([
      { 이름: '옥상 카페', 분류: '카페', 별점: '5', '시·군·구': '마포구', '읍·면·동': '연남동' },
    ]);
  });

  test('omits the hidden rating of a wish', () => {
    const places = [createPlace({ status: 'wish', stars: 5, grade: 'S' })];

    expect(exportRows('places', { places })).toMatchObject([
      { Status: 'Wish', Stars: '', Grade: '', 'Visit date': '' },
    ]);
  });

  test('leaves the area of a place abroad empty', () => {
    expect(exportRows('places', { places: [createPlace(LOCATIONS.tokyo)] })).toMatchObject([
      { Region: '', District: '', Dong: '' },
    ]);
  });
});

test('the expenses CSV names the payer and the place, and gives both shares', () => {
  const place = createPlace();
  const expenses = [createExpense({ amountKrw: 30001, placeId: place.id })];

  expect(exportRows('expenses', { places: [place], expenses })).toEqual([
    {
      Date: '2026-01-10',
      Memo: 'Dinner',
      Place: 'Rooftop pour-over',
      'Amount (KRW)': '30001',
      'Paid by': 'Jiwoo',
      Split: 'Half each',
      'Payer’s share (KRW)': '15000',
      'Partner’s share (KRW)': '15001',
    },
  ]);
});

describe('readBackupFile', () => {
  test('refuses a file over 20 MB without reading it', async () => {
    const file = { byteCount: 20 * 1024 * 1024 + 1, readText: jest.fn() };

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('refuses a file that the system cannot decode', async () => {
    const file = { byteCount: 1, readText: () => Promise.reject(new Error('unknown encoding')) };

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'unreadable' });
  });
});
