import { readFileSync } from 'node:fs';

/** A file as version 1 exported it. Never edit it: users hold such files, and they must restore. */
export const BACKUP_V1_PATH = '__tests__/fixtures/backup-v1.json';
export const BACKUP_V1_TEXT = readFileSync(BACKUP_V1_PATH, 'utf8');
