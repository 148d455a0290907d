import { isRejectionError, isTransientError } from '../../api/backendErrors.js';
import { startDownloader } from './startDownloader.js';
import { startUploader } from './startUploader.js';

/** Uploads the outbox and downloads changes until the returned function is called. */
export function startSync({ backend, database, membership, getNowMs, reportError }) {
  // Both kinds are retried. A denied listener means that the couple changed, and the profile's
  // listener is about to replace it.
  function onError(error) {
    if (!isTransientError(error) && !isRejectionError(error)) {
      reportError(error);
    }
  }

  const context = { backend, database, getNowMs, onError, ...membership };
  const uploader = startUploader(context);
  let stopDownloader = startDownloader(context);

  function resumeSync() {
    // New listeners read their cursors again, which may have expired during a long outage.
    stopDownloader();
    stopDownloader = startDownloader(context);
    uploader.retryNow();
    backend.reconnect().catch(onError);
  }

  const unsubscribe = database.store.subscribe((state, previousState) => {
    if (state.isDeviceOnline && !previousState.isDeviceOnline) {
      resumeSync();
    }
  });

  return () => {
    unsubscribe();
    uploader.stop();
    stopDownloader();
  };
}
