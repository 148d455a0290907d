import { computeRetryDelayMs } from './backoff.js';
import { createEntryUploader } from './entryUploader.js';

const MAX_CONCURRENT_UPLOADS = 25;

/**
 * Uploads pending entries as they appear in the outbox, one request per path at a time. A path
 * that waits for a retry blocks no other. Returns `{ retryNow, stop }`.
 */
export function startUploader(context) {
  const { database, onError } = context;
  const uploadEntry = createEntryUploader(context);
  const uploadingPaths = new Set();
  const retryTimers = new Map();
  const failureCounts = new Map();
  let isStopped = false;

  function scheduleRetry(path) {
    const failureCount = failureCounts.get(path) ?? 0;
    failureCounts.set(path, failureCount + 1);
    const timer = setTimeout(() => {
      retryTimers.delete(path);
      uploadPendingEntries();
    }, computeRetryDelayMs(failureCount));
    retryTimers.set(path, timer);
  }

  async function attemptUpload(path) {
    uploadingPaths.add(path);
    try {
      await uploadEntry(path);
      failureCounts.delete(path);
    } catch (error) {
      if (!isStopped) {
        scheduleRetry(path);
        onError(error);
      }
    }
    uploadingPaths.delete(path);
    uploadPendingEntries();
  }

  function uploadPendingEntries() {
    for (const [path, { status }] of database.store.getState().outbox) {
      if (isStopped || uploadingPaths.size >= MAX_CONCURRENT_UPLOADS) {
        return;
      }
      if (status === 'pending' && !uploadingPaths.has(path) && !retryTimers.has(path)) {
        attemptUpload(path);
      }
    }
  }

  function cancelRetries() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  const unsubscribe = database.store.subscribe(uploadPendingEntries);
  uploadPendingEntries();

  return {
    retryNow() {
      cancelRetries();
      uploadPendingEntries();
    },
    stop() {
      isStopped = true;
      cancelRetries();
      unsubscribe();
    },
  };
}
