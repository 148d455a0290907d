import { parseDocumentPath } from '../../domain/documentPaths.js';
import { mergeServerDocument } from '../../domain/merge.js';

/** Merges `[path, serverDocument]` pairs into `database` and records the edits that they replace. */
export async function storeServerDocuments(database, serverDocuments) {
  const replacedEdits = [];
  await database.changeEntries(() =>
    serverDocuments.map(([path, document]) => {
      const { collection } = parseDocumentPath(path);
      const merge = mergeServerDocument(collection, database.getEntry(path), document);
      if (merge.hasReplacedEdit) {
        replacedEdits.push({ path, document });
      }
      return [path, merge.entry];
    }),
  );
  if (replacedEdits.length > 0) {
    database.store.setState((state) => ({
      replacedEdits: [...state.replacedEdits, ...replacedEdits],
    }));
  }
}
