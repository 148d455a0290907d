import { millisecondsInDay } from 'date-fns/constants';
import {
  advanceCursor,
  getDownloadStartMs,
  needsFullDownload,
} from '../../../domain/downloadCursor.js';

const CURSOR = advanceCursor(null, { maxSyncedAtMs: 50_000, subscribedAtMs: 0, nowMs: 0 });

function advanceAt(cursor, nowMs, maxSyncedAtMs) {
  return advanceCursor(cursor, { maxSyncedAtMs, subscribedAtMs: nowMs, nowMs });
}

test('a download starts 10 s before the cursor', () => {
  expect(getDownloadStartMs(CURSOR)).toBe(40_000);
});

test('the overlap is omitted once a later launch has read it', () => {
  expect(getDownloadStartMs(advanceAt(CURSOR, 10_000, 50_000))).toBe(50_000);
});

test('the overlap stays after a launch within 10 s', () => {
  expect(getDownloadStartMs(advanceAt(CURSOR, 9999, 50_000))).toBe(40_000);
});

test('a new stamp brings the overlap back', () => {
  const settledCursor = advanceAt(CURSOR, 10_000, 50_000);

  expect(getDownloadStartMs(advanceAt(settledCursor, 20_000, 70_000))).toBe(60_000);
});

test('an empty snapshot renews the cursor without moving it back', () => {
  expect(advanceAt(CURSOR, 5000, 0)).toMatchObject({ syncedAtMs: 50_000, checkedAtMs: 5000 });
});

test.each([
  ['without a cursor', undefined, 0, true],
  ['just under 30 days after a check', CURSOR, 30 * millisecondsInDay - 1, false],
  ['30 days after a check', CURSOR, 30 * millisecondsInDay, true],
  ['after the clock was set back', CURSOR, -1, true],
])('needsFullDownload %s', (_description, cursor, nowMs, expectedResult) => {
  expect(needsFullDownload(cursor, nowMs)).toBe(expectedResult);
});
