import { isEqual } from 'es-toolkit/predicate';
import { splitDocumentPath } from '../../domain/documentPaths.js';
import { createSyncedEntry } from '../../domain/merge.js';
import { createTaskQueue } from '../../utils/taskQueue.js';
import { applyEntryChanges, createAccountStore } from './accountState.js';
import { createAccountStorage } from './accountStorage.js';

/**
 * Loads one user's documents from `storage`. Changes run one at a time, and each reaches storage
 * before it reaches the store, so a screen never shows something that a restart would lose.
 */
export async function openLocalDatabase({ storage, userId, reportError }) {
  const accountStorage = createAccountStorage(storage, userId);
  const store = createAccountStore(userId);
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  const { entries, cursors, unreadablePaths } = await accountStorage.readAll();
  store.setState({ ...applyEntryChanges(store.getState(), entries), cursors });
  if (unreadablePaths.length > 0) {
    reportError(new Error(`skipped ${unreadablePaths.length} unreadable storage entries`));
    await accountStorage.removeUnreadableEntries(unreadablePaths).catch(reportError);
  }

  function getEntry(path) {
    const { documents, outbox } = store.getState();
    const { collectionPath, id } = splitDocumentPath(path);
    const document = documents[collectionPath]?.get(id);
    return outbox.get(path) ?? (document && createSyncedEntry(document));
  }

  // A request that was in flight at sign-out must not write to storage that has been erased.
  function enqueueChange(change) {
    return enqueueTask(() => {
      if (isClosed) {
        throw new Error('cannot change a local database after close');
      }
      return change();
    });
  }

  /**
   * Calls `computeChanges` once earlier changes are done, and commits the `[path, entry]` pairs
   * that it returns. A null entry removes its path. Rejects, changing no state, if storage fails.
   */
  function changeEntries(computeChanges) {
    return enqueueChange(async () => {
      const changes = computeChanges().filter(([path, entry]) => !isEqual(entry, getEntry(path)));
      if (changes.length > 0) {
        const entriesByPath = new Map(changes);
        await accountStorage.writeEntries(entriesByPath);
        store.setState(applyEntryChanges(store.getState(), entriesByPath));
      }
    });
  }

  /** Commits `[collectionPath, cursor]` pairs. A null cursor makes its collection download again. */
  function changeCursors(changes) {
    return enqueueChange(async () => {
      await accountStorage.writeCursors(new Map(changes));
      store.setState((state) => ({ cursors: new Map([...state.cursors, ...changes]) }));
    });
  }

  /** Resolves once the changes that were requested earlier are stored. Later ones reject. */
  function close() {
    return enqueueTask(() => {
      isClosed = true;
    });
  }

  /** Closes the database and removes it from storage, except the outbox if `shouldKeepUnsent`. */
  async function erase({ shouldKeepUnsent }) {
    await close();
    await accountStorage.eraseAllExcept(
      shouldKeepUnsent ? [...store.getState().outbox.keys()] : [],
    );
  }

  return { store, getEntry, changeEntries, changeCursors, close, erase };
}
