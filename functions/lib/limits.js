import { DELETED_RETENTION_DAYS } from './appConstants.js';

const HOUR_MS = 60 * 60 * 1000;

export const MAX_MEMBER_COUNT = 2;
export const INVITE_LIFETIME_MS = 24 * HOUR_MS;
export const RETENTION_PERIOD_MS = DELETED_RETENTION_DAYS * 24 * HOUR_MS;

/** Limits how many codes one user can guess in FAILED_JOIN_WINDOW_MS. */
export const MAX_FAILED_JOINS = 10;
export const FAILED_JOIN_WINDOW_MS = HOUR_MS;

/** The records per transaction. A move writes each one twice, and must stay below 500 writes. */
export const PAGE_SIZE = 200;
