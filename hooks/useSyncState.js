import { useAccountState } from '../contexts/SessionContext.js';
import { selectIsDownloading, selectIsOffline } from '../services/account/selectors.js';

export function useIsOffline() {
  return useAccountState(selectIsOffline);
}

/** While this is true, an empty list shows a skeleton instead of its empty state. */
export function useIsDownloading() {
  return useAccountState(selectIsDownloading);
}
