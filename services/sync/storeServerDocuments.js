import { parseDocumentPath } from '../../domain/documentPaths.js';
import { mergeServerDocument } from '../../domain/merge.js';

/**
 * Commits the `[path, { entry, hasReplacedEdit }]` pairs that `computeMerges` returns, and lists
 * the replaced edits in the store so that the user is told.
 */
export async function commitMerges(database, computeMerges) {
  let replacedEdits;
  await database.changeEntries(() => {
    const merges = computeMerges();
    replacedEdits = merges
      .filter(([, { hasReplacedEdit }]) => hasReplacedEdit)
      .map(([path, { entry }]) => ({
        path,
        document: entry.document,
        replacedDocument: database.getEntry(path).document,
      }));
    return merges.map(([path, { entry }]) => [path, entry]);
  });

  if (replacedEdits.length > 0) {
    database.store.setState((state) => ({
      replacedEdits: [...state.replacedEdits, ...replacedEdits],
    }));
  }
}

/** Merges `[path, serverDocument]` pairs into `database`. */
export function storeServerDocuments(database, serverDocuments) {
  return commitMerges(database, () =>
    serverDocuments.map(([path, document]) => {
      const { collection } = parseDocumentPath(path);
      return [path, mergeServerDocument(collection, database.getEntry(path), document)];
    }),
  );
}
