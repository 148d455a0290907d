import { useAccountState } from '../contexts/SessionContext.js';
import {
  selectFailedCount,
  selectIsDownloading,
  selectIsOffline,
  selectPendingCount,
} from '../services/account/selectors.js';

export function useIsOffline() {
  return useAccountState(selectIsOffline);
}

/** While this is true, an empty list shows a skeleton instead of its empty state. */
export function useIsDownloading() {
  return useAccountState(selectIsDownloading);
}

function selectOverallStatus(state) {
  if (selectFailedCount(state) > 0) {
    return 'failed';
  }
  if (selectPendingCount(state) > 0) {
    return 'pending';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  return selectIsDownloading(state) ? 'downloading' : 'synced';
}

/**
 * Returns `{ status, count }`. `status` is the first that applies of `failed`, `pending`, `offline`,
 * `downloading` and `synced`, and `count` is the number of entries that have it.
 */
export function useSyncSummary() {
  const status = useAccountState(selectOverallStatus);
  const count = useAccountState(status === 'failed' ? selectFailedCount : selectPendingCount);
  return { status, count };
}
