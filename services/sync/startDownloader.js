import { debounce } from 'es-toolkit/function';
import { isRejectionError } from '../../api/backendErrors.js';
import { COLLECTIONS } from '../../constants/records.js';
import { buildCollectionPath, buildCouplePath, buildUserPath } from '../../domain/documentPaths.js';
import { selectCoupleId, selectPartnerId } from '../account/selectors.js';
import { downloadCollection } from './downloadCollection.js';
import { subscribeWithRetry } from './subscribeWithRetry.js';

// Firestore briefly reports cached data whenever it reconnects, which is not worth a banner.
const UNREACHABLE_DELAY_MS = 4000;

/** Runs `start(id)` for each non-null id that `selectId` yields, after stopping the previous run. */
function restartOnChange(store, selectId, start) {
  let currentId = null;
  let stopCurrent = null;

  function update(state) {
    const id = selectId(state);
    if (id !== currentId) {
      currentId = id;
      stopCurrent?.();
      stopCurrent = id === null ? null : start(id);
    }
  }

  const unsubscribe = store.subscribe(update);
  update(store.getState());
  return () => {
    unsubscribe();
    stopCurrent?.();
  };
}

function combineStopFunctions(stopFunctions) {
  return () => stopFunctions.forEach((stop) => stop());
}

/** Listens to everything that the user may read, following changes of couple and partner. */
export function startDownloader(context) {
  const { backend, database, storeProfile, storeDocument, onError } = context;
  const { store } = database;

  const markUnreachable = debounce(
    () => store.setState({ isServerReachable: false }),
    UNREACHABLE_DELAY_MS,
  );

  function handleReachabilityChange(isReachable) {
    if (isReachable) {
      markUnreachable.cancel();
      store.setState({ isServerReachable: true });
    } else {
      markUnreachable();
    }
  }

  // A denial means that the membership changed. The snapshot that says so may not follow on the same
  // stream (the emulator never sends it), so the remaining listeners start a new one.
  function handleDocumentError(error) {
    onError(error);
    if (isRejectionError(error)) {
      backend.reconnect().catch(onError);
    }
  }

  function listenToDocument(path, onDocument, onReachabilityChange) {
    const subscribe = ({ process, fail }) =>
      backend.subscribeToDocument(path, {
        onDocument: (document) => process(() => onDocument(document)),
        onReachabilityChange,
        onError: fail,
      });
    return subscribeWithRetry(subscribe, handleDocumentError);
  }

  function downloadDocument(path) {
    return listenToDocument(path, (document) => storeDocument(path, document));
  }

  function downloadCouple(coupleId) {
    return combineStopFunctions([
      downloadDocument(buildCouplePath(coupleId)),
      ...COLLECTIONS.map((collection) =>
        downloadCollection(context, buildCollectionPath(coupleId, collection)),
      ),
    ]);
  }

  const profilePath = buildUserPath(store.getState().userId);
  return combineStopFunctions([
    listenToDocument(profilePath, storeProfile, handleReachabilityChange),
    restartOnChange(store, selectCoupleId, downloadCouple),
    restartOnChange(store, selectPartnerId, (id) => downloadDocument(buildUserPath(id))),
    markUnreachable.cancel,
  ]);
}
