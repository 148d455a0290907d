import { planRestore } from '../../domain/backup/planRestore.js';
import { buildRecordPath } from '../../domain/documentPaths.js';
import { createPendingEntry } from '../../domain/merge.js';
import { selectCouple, selectRecordsById } from '../account/selectors.js';
import { buildExportFile } from './exportFiles.js';

/** Returns export and restore. `backup` is a result of readBackupFile. None needs a connection. */
export function createBackupActions({ database, getNowMs }) {
  /** Returns the result of planRestore for the records that this phone has now. */
  function previewRestore(backup) {
    const state = database.store.getState();
    const { id: coupleId, memberIds } = selectCouple(state);
    const findRecord = (collection, id) => selectRecordsById(state, collection).get(id);
    return planRestore(backup.records, { findRecord, coupleId, memberIds, userId: state.userId });
  }

  /** Adds the records to the outbox in one storage write. */
  function restoreBackup(backup) {
    return database.changeEntries(() => {
      // Planned again, because edits can arrive while the user reads the preview.
      const { writes } = previewRestore(backup);
      return writes.map(({ collection, record }) => {
        const path = buildRecordPath(record.coupleId, collection, record.id);
        const existsOnServer = database.getEntry(path)?.existsOnServer ?? false;
        return [path, createPendingEntry(record, { existsOnServer })];
      });
    });
  }

  return {
    previewRestore,
    restoreBackup,
    exportFile: (kind, translator) =>
      buildExportFile(kind, { state: database.store.getState(), nowMs: getNowMs(), translator }),
  };
}
