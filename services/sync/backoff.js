const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential delay with jitter, so that phones do not retry in step after an outage. */
export function computeRetryDelayMs(failureCount) {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}
