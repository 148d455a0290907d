import { createTransientError } from '../../api/backendErrors.js';
import { selectPendingCount } from '../account/selectors.js';

const STALL_TIMEOUT_MS = 15_000;

/**
 * Resolves once no entry is pending; failed entries stay in the outbox. A long upload may take any
 * time, but 15 s without progress rejects with the transient code `deadline-exceeded`.
 */
export function flushOutbox(store) {
  return new Promise((resolve, reject) => {
    let previousCount = null;
    let stallTimer = null;

    function rejectAsStalled() {
      unsubscribe();
      const message = `${previousCount} entries were still pending after ${STALL_TIMEOUT_MS} ms`;
      reject(createTransientError(message, 'deadline-exceeded'));
    }

    function checkProgress(state) {
      const pendingCount = selectPendingCount(state);
      if (pendingCount === previousCount) {
        return;
      }
      previousCount = pendingCount;
      clearTimeout(stallTimer);
      if (pendingCount === 0) {
        unsubscribe();
        resolve();
      } else {
        stallTimer = setTimeout(rejectAsStalled, STALL_TIMEOUT_MS);
      }
    }

    const unsubscribe = store.subscribe(checkProgress);
    checkProgress(store.getState());
  });
}
