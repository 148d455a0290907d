import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';

export const POSITION_TIMEOUT_MS = 10_000;
const LAST_POSITION_MAX_AGE_MS = 2 * 60_000;
// Approximate access counts as granted, so only the accuracy of a position reveals it.
const PRECISE_ACCURACY_METERS = 200;

// Android can misreport `blocked` after a one-time grant, so every other status asks again.
async function ensurePermission(locationAdapter) {
  const status = await locationAdapter.getPermissionStatus();
  return status === 'granted' ? status : locationAdapter.requestPermission();
}

/** Resolves with null if no fix arrives within the timeout and the system has no recent one. */
async function readPosition(locationAdapter) {
  try {
    return await withTimeout(() => locationAdapter.getCurrentPosition(), POSITION_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof TimeoutError) {
      return locationAdapter.getLastKnownPosition(LAST_POSITION_MAX_AGE_MS);
    }
    throw error;
  }
}

/**
 * Resolves with `{ location: { lat, lng, isApproximate } }`, or with `{ problem }`, which is
 * `servicesOff`, `denied`, `blocked` or `timeout`. Rejects if `locationAdapter` fails.
 */
export async function findCurrentLocation(locationAdapter) {
  // Checked first, because iOS reports permission as denied while Location Services are off.
  if (!(await locationAdapter.isServiceEnabled())) {
    return { problem: 'servicesOff' };
  }
  const status = await ensurePermission(locationAdapter);
  if (status !== 'granted') {
    return { problem: status === 'blocked' ? 'blocked' : 'denied' };
  }
  const position = await readPosition(locationAdapter);
  if (!position) {
    return { problem: 'timeout' };
  }
  const { lat, lng, accuracyMeters } = position;
  return { location: { lat, lng, isApproximate: accuracyMeters > PRECISE_ACCURACY_METERS } };
}
