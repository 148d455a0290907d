import { BackupError, parseBackup } from '../../domain/backup/backupFile.js';

const MAX_BACKUP_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Parses a result of the sharing adapter's pickFile. A file over 20 MB is refused unread. */
export async function readBackupFile({ byteCount, readText }) {
  if (byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError('tooLarge', { maxMegabytes: MAX_BACKUP_MEGABYTES });
  }
  // iOS rejects a file that is not text. Its error names the file, so it must not be reported.
  const text = await readText().catch(() => {
    throw new BackupError('unreadable');
  });
  return parseBackup(text);
}
