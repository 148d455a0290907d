import { httpsCallable } from 'firebase/functions';
import { isTransientError } from './backendErrors.js';

// A timeout does not cancel the server. Every callable is idempotent, so a retry is safe.
const CALL_TIMEOUT_MS = 60_000;

// The Functions SDK reports a network failure as `internal`.
const CONNECTION_ERROR_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

/**
 * Returns why a membership change failed: `unreachable`, or a reason from functions/lib/refusals.js.
 * Returns null when `error` is a defect.
 */
export function getFailureReason(error) {
  if (CONNECTION_ERROR_CODES.includes(error.code) || isTransientError(error)) {
    return 'unreachable';
  }
  return error.details?.reason ?? null;
}

/** Returns the Cloud Functions that change membership. */
export function createMembershipApi(functions) {
  function createCaller(name) {
    const callable = httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS });
    return async (request) => (await callable(request)).data;
  }

  return {
    createCouple: createCaller('createCouple'),
    joinCouple: createCaller('joinCouple'),
    unpair: createCaller('unpair'),
    deleteAccount: createCaller('deleteAccount'),
  };
}
