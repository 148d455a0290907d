import { parseBackup, serializeBackup } from '../../../../domain/backup/backupFile.js';
import { BACKUP_V1_TEXT } from '../../../support/backupFixture.js';
import { createPlace } from '../../../support/recordFactories.js';

const contents = JSON.parse(BACKUP_V1_TEXT);

function editBackup(changes) {
  return JSON.stringify({ ...contents, ...changes });
}

test('reads every record of a version 1 file', () => {
  expect(parseBackup(BACKUP_V1_TEXT)).toMatchObject({
    exportedAt: Date.UTC(2026, 0, 12, 12),
    startDate: '2024-12-24',
    records: contents.records,
  });
});

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_V1_TEXT}`],
  ['CRLF line ends', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
  ['no whitespace', JSON.stringify(contents)],
  ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(contents).reverse()))],
  ['decomposed Hangul', BACKUP_V1_TEXT.normalize('NFD')],
])('reads a file that an editor saved with %s', (_, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_V1_TEXT));
});

test.each([
  ['an empty file', 'notBackup', ''],
  ['a CSV file', 'notBackup', 'Name,Status\r\nCafe,Visited'],
  ['JSON null', 'notBackup', 'null'],
  ['the JSON of another app', 'notBackup', '{"version":1,"records":{}}'],
  ['a truncated file', 'damaged', BACKUP_V1_TEXT.slice(0, 500)],
  ['a file without records', 'invalidField', editBackup({ records: undefined })],
  ['a misspelled collection', 'invalidField', editBackup({ records: { plaecs: [] } })],
  ['a later version', 'newerVersion', editBackup({ version: 2 })],
  ['UTF-16', 'unreadable', Buffer.from(`\uFEFF${BACKUP_V1_TEXT}`, 'utf16le').toString()],
])('refuses %s as %s', (_, expectedCode, text) => {
  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ code: expectedCode }));
});

test('names the collection, number and field of an invalid record', () => {
  const text = editBackup({ records: { places: [createPlace(), createPlace({ stars: 6 })] } });

  expect(() => parseBackup(text)).toThrow(
    expect.objectContaining({ details: { collection: 'places', recordNumber: 2, field: 'stars' } }),
  );
});

test('a replacement character that a user typed survives a round trip', () => {
  const places = [createPlace({ note: 'pasted \uFFFD' })];

  const text = serializeBackup({ ...contents, records: { places } });

  expect(parseBackup(text).records.places).toEqual(places);
});
