import { isEqual } from 'es-toolkit/predicate';
import { isRejectionError } from '../../api/backendErrors.js';
import { parseDocumentPath } from '../../domain/documentPaths.js';
import { pickClientFields } from '../../domain/merge.js';
import { storeServerDocuments } from './storeServerDocuments.js';

/**
 * Sends the pending version of `path` and records the outcome. Rejects only when the attempt
 * should be repeated; the entry is then still pending.
 */
export async function uploadEntry({ backend, database, refreshMembership }, path) {
  const { collection } = parseDocumentPath(path);
  const { document, existsOnServer } = database.getEntry(path);
  const sentFields = pickClientFields(collection, document);

  /** Gives `status` to the sent version only; a version saved during the upload stays pending. */
  function recordOutcome(status) {
    return database.changeEntries(() => {
      const entry = database.getEntry(path);
      if (entry?.status !== 'pending') {
        return [];
      }
      const isSentVersion = isEqual(pickClientFields(collection, entry.document), sentFields);
      const outcome = {
        status: isSentVersion ? status : 'pending',
        existsOnServer: entry.existsOnServer || status === 'synced',
      };
      return [[path, { ...entry, ...outcome }]];
    });
  }

  /** Resolves with null when the document is gone or this user may no longer read it. */
  async function fetchServerDocument() {
    try {
      return await backend.fetchDocument(path);
    } catch (error) {
      if (isRejectionError(error)) {
        return null;
      }
      throw error;
    }
  }

  // Most rejections are a lost conflict or a repeat of an applied write; the merge settles both.
  async function handleRejection() {
    const serverDocument = await fetchServerDocument();
    if (serverDocument) {
      await storeServerDocuments(database, [[path, serverDocument]]);
    }
    if (database.getEntry(path)?.status === 'pending') {
      await refreshMembership();
      await recordOutcome('failed');
    }
  }

  try {
    const writeDocument = existsOnServer ? backend.updateDocument : backend.createDocument;
    await writeDocument(path, sentFields);
  } catch (error) {
    if (isRejectionError(error)) {
      return handleRejection();
    }
    throw error;
  }
  return recordOutcome('synced');
}
