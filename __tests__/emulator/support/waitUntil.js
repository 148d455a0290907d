import { delay } from 'es-toolkit/promise';

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 30_000;

/** Polls `getValue`, which may be async, and resolves with its first truthy result. */
export async function waitUntil(getValue, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`condition was still false after ${timeoutMs} ms: ${getValue}`);
}
