import { parseDocumentPath } from '../../domain/documentPaths.js';
import { mergeServerDocument } from '../../domain/merge.js';

/**
 * Commits the `[path, { entry, hasReplacedEdit }]` pairs that `computeMerges` returns, and lists
 * the replaced edits in the store so that the user is told.
 */
export async function commitMerges(database, computeMerges) {
  let merges;
  await database.changeEntries(() => {
    merges = computeMerges();
    return merges.map(([path, { entry }]) => [path, entry]);
  });

  const replacedEdits = merges
    .filter(([, { hasReplacedEdit }]) => hasReplacedEdit)
    .map(([path, { entry }]) => ({ path, document: entry.document }));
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
