const REJECTION_CODES = ['permission-denied', 'not-found', 'invalid-argument'];
const TRANSIENT_CODES = ['unavailable', 'deadline-exceeded', 'aborted', 'unauthenticated'];

/** Returns whether the server refused the request, so that repeating it cannot succeed. */
export function isRejectionError(error) {
  return REJECTION_CODES.includes(error.code);
}

/** Returns whether `error` is an expected effect of a poor connection rather than a defect. */
export function isTransientError(error) {
  return TRANSIENT_CODES.includes(error.code);
}

/** Returns an error that callers treat like a poor connection: retried and never reported. */
export function createTransientError(message, code = 'aborted') {
  return Object.assign(new Error(message), { code });
}
