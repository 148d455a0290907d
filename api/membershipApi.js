import { httpsCallable } from 'firebase/functions';

// A timeout does not cancel the server. Every callable is idempotent, so a retry is safe.
const CALL_TIMEOUT_MS = 60_000;

/** Returns the Cloud Functions that change membership. A refusal has `error.details.reason`. */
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
