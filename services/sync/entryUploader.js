import { isRejectionError } from '../../api/backendErrors.js';
import { parseDocumentPath } from '../../domain/documentPaths.js';
import { pickClientFields } from '../../domain/merge.js';
import { applyAcknowledgement, applyRejection } from '../../domain/uploadOutcome.js';
import { selectIsTransferringRecords } from '../account/selectors.js';
import { commitMerges } from './storeServerDocuments.js';

/**
 * Returns `uploadEntry(path)`, which sends the pending version of `path` and stores the outcome. It
 * rejects only when the attempt should be repeated; the entry is then still pending.
 */
export function createEntryUploader({ backend, database, refreshMembership }) {
  const acknowledgedUploads = [];
  const isPending = (path) => database.getEntry(path)?.status === 'pending';

  // Acknowledgements that arrive during a storage write share the next one. iOS rewrites its whole
  // manifest for every write, which would make a long outbox take quadratic time.
  function storeAcknowledgement(acknowledgedUpload) {
    acknowledgedUploads.push(acknowledgedUpload);
    return database.changeEntries(() =>
      acknowledgedUploads
        .splice(0)
        .filter(({ path }) => isPending(path))
        .map((upload) => [
          upload.path,
          applyAcknowledgement(database.getEntry(upload.path), upload),
        ]),
    );
  }

  // A denied read rejects, so a write that was refused only because of a sign-out stays pending.
  async function storeRejection(upload) {
    const { path } = upload;
    if (isPending(path)) {
      // A change of couple or partner may redirect, complete or remove the entry.
      await refreshMembership();
    }
    if (isPending(path)) {
      const serverDocument = await backend.fetchDocument(path);
      await commitMerges(database, () =>
        isPending(path)
          ? [[path, applyRejection(database.getEntry(path), upload, serverDocument)]]
          : [],
      );
    }
  }

  return async function uploadEntry(path) {
    const { collection } = parseDocumentPath(path);
    const { document, existsOnServer } = database.getEntry(path);
    const upload = { path, collection, sentFields: pickClientFields(collection, document) };
    // An update fails on a missing document, so an edit cannot bring back a purged record.
    const writeDocument = existsOnServer ? backend.updateDocument : backend.createDocument;
    // The rules refuse an edit of the former partner's record until the server has copied it.
    const isRejectionFinal = !selectIsTransferringRecords(database.store.getState());

    try {
      await writeDocument(path, upload.sentFields);
    } catch (error) {
      if (isRejectionError(error) && isRejectionFinal) {
        return storeRejection(upload);
      }
      throw error;
    }
    return storeAcknowledgement(upload);
  };
}
