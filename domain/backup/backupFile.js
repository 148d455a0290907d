// The JSON backup format, which docs/backup.md describes.
import { z } from 'zod';
import { COLLECTIONS } from '../../constants/records.js';
import { parseJsonOrNull } from '../../utils/json.js';
import { calendarDateSchema, epochMillisecondsSchema } from '../fieldSchemas.js';
import { RECORD_SCHEMAS } from '../recordSchemas.js';

const BACKUP_FORMAT = 'duri-backup';
const BACKUP_VERSION = 1;
/** A decoder substitutes this for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** A refused file. `code` names the cause, and `details` locates it without quoting the contents. */
export class BackupError extends Error {
  constructor(code, details = {}) {
    super(`backup file refused with code ${code} and details ${JSON.stringify(details)}`);
    this.name = 'BackupError';
    this.code = code;
    this.details = details;
  }
}

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: epochMillisecondsSchema,
  couple: z.object({ startDate: calendarDateSchema }),
  // A backup lacks the collections that were added to the app after it was exported.
  records: z.strictObject(
    Object.fromEntries(COLLECTIONS.map((name) => [name, z.array(z.looseObject({})).default([])])),
  ),
});

/** Returns the text of a backup. `records` maps each collection name to its records. */
export function serializeBackup({ exportedAt, couple, records }) {
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, couple, records };
  // The escape lets parseBackup tell a character that a user typed from a decoding failure.
  return JSON.stringify(backup, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJson(text) {
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupError('unreadable');
  }
  // trim also removes the byte order mark that Windows editors add.
  const contents = parseJsonOrNull(text.trim());
  if (contents === null) {
    throw new BackupError(text.includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup');
  }
  return contents;
}

function getInvalidField(zodError) {
  return zodError.issues[0].path.join('.');
}

function parseRecords(collection, records) {
  return records.map((record, index) => {
    const { data, error } = RECORD_SCHEMAS[collection].safeParse(record);
    if (error) {
      const field = getInvalidField(error);
      throw new BackupError('invalidRecord', { collection, recordNumber: index + 1, field });
    }
    return data;
  });
}

/** Returns `{ exportedAt, startDate, records }` with every record validated. Throws BackupError. */
export function parseBackup(text) {
  const contents = parseJson(text);
  if (contents.format !== BACKUP_FORMAT) {
    throw new BackupError('notBackup');
  }
  if (contents.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  const { data: backup, error } = backupSchema.safeParse(contents);
  if (error) {
    throw new BackupError('invalidField', { field: getInvalidField(error) });
  }
  return {
    exportedAt: backup.exportedAt,
    startDate: backup.couple.startDate,
    records: Object.fromEntries(
      COLLECTIONS.map((name) => [name, parseRecords(name, backup.records[name])]),
    ),
  };
}
