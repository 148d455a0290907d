import { selectPendingCount } from '../account/selectors.js';

const SLOW_UPLOAD_MS = 3000;

/** Keeps `isUploadSlow` of `store` up to date until the returned function is called. */
export function trackSlowUploads(store) {
  let hadPendingEntries = false;
  let timer = null;

  function handleStateChange(state) {
    const hasPendingEntries = selectPendingCount(state) > 0;
    if (hasPendingEntries === hadPendingEntries) {
      return;
    }
    hadPendingEntries = hasPendingEntries;
    clearTimeout(timer);
    if (hasPendingEntries) {
      timer = setTimeout(() => store.setState({ isUploadSlow: true }), SLOW_UPLOAD_MS);
    } else if (state.isUploadSlow) {
      store.setState({ isUploadSlow: false });
    }
  }

  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange(store.getState());
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
