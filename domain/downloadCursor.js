// A cursor is `{ syncedAtMs, advancedAtMs, checkedAtMs, hasReadOverlap }`. syncedAtMs is the
// greatest server stamp stored; the other two times are from the device's clock.
import { isPastRetention } from './retention.js';

// A server stamp precedes its commit, so a write can become visible after a later-stamped one.
const OVERLAP_MS = 10_000;

/**
 * Returns whether the whole collection must be read, because deletions may have been purged. A
 * clock that was set back leaves the cursor's age unknown.
 */
export function needsFullDownload(cursor, nowMs) {
  return !cursor || nowMs < cursor.checkedAtMs || isPastRetention(cursor.checkedAtMs, nowMs);
}

/** Returns the server time after which an incremental download starts. */
export function getDownloadStartMs(cursor) {
  return cursor.hasReadOverlap ? cursor.syncedAtMs : Math.max(0, cursor.syncedAtMs - OVERLAP_MS);
}

/** Returns the cursor after a server snapshot of a listener that started at `subscribedAtMs`. */
export function advanceCursor(cursor, { maxSyncedAtMs, subscribedAtMs, nowMs }) {
  if (!cursor || maxSyncedAtMs > cursor.syncedAtMs) {
    return {
      syncedAtMs: maxSyncedAtMs,
      advancedAtMs: nowMs,
      checkedAtMs: nowMs,
      hasReadOverlap: false,
    };
  }
  const hasOverlapElapsed = subscribedAtMs - cursor.advancedAtMs >= OVERLAP_MS;
  return {
    ...cursor,
    checkedAtMs: nowMs,
    hasReadOverlap: cursor.hasReadOverlap || hasOverlapElapsed,
  };
}
