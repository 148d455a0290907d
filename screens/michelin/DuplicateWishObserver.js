import { useEffect } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { listDuplicateWishes } from '../../domain/michelin/entryWishes.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Deletes surplus wishes for a guide entry, one per render, since each deletion causes the next. */
export function DuplicateWishObserver() {
  const { deleteRecord } = useAccount();
  const { reportError } = useAdapters().crashReporter;
  const duplicateId = listDuplicateWishes(useRecords('places'))[0]?.id;

  useEffect(() => {
    if (duplicateId) {
      deleteRecord('places', duplicateId).catch(reportError);
    }
  }, [deleteRecord, duplicateId, reportError]);

  return null;
}
