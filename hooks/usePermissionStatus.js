import { useCallback, useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useAdapters } from '../contexts/AdaptersContext.js';
import { memoizeWeakly } from '../utils/memoizeWeakly.js';
import { useOnForeground } from './useOnForeground.js';

// One store per adapter, so that a request from one component updates all the others.
const getStatusStore = memoizeWeakly(() => createStore(() => null));

/**
 * Returns `{ status, requestPermission }` for the location or notifications adapter. `status` is
 * null until it has been read, and is read again on return from the system settings.
 * `requestPermission` resolves with the new status.
 */
export function usePermissionStatus(adapter) {
  const { reportError } = useAdapters().crashReporter;
  const store = getStatusStore(adapter);

  const refreshStatus = useCallback(() => {
    adapter.getPermissionStatus().then(store.setState, reportError);
  }, [adapter, store, reportError]);
  useEffect(refreshStatus, [refreshStatus]);
  useOnForeground(refreshStatus);

  async function requestPermission() {
    store.setState(await adapter.requestPermission());
    return store.getState();
  }

  return { status: useStore(store), requestPermission };
}
