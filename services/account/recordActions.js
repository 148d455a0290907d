import { buildCouplePath, buildRecordPath, buildUserPath } from '../../domain/documentPaths.js';
import { calendarDateSchema, nicknameSchema } from '../../domain/fieldSchemas.js';
import { createPendingEntry, getNextUpdatedAt } from '../../domain/merge.js';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas.js';
import { selectCoupleId } from './selectors.js';

/**
 * Returns the edits that screens make. Each resolves with the saved document once it is in local
 * storage, never waits for the network, and rejects if validation or storage fails.
 */
export function createRecordActions({ database, createId, getNowMs }) {
  const { userId } = database.store.getState();
  const getCoupleId = () => selectCoupleId(database.store.getState());

  /** `fields` may carry an `id`; creating an id that already exists replaces that record. */
  async function createRecord(collection, fields) {
    let document;
    await database.changeEntries(() => {
      const id = fields.id ?? createId();
      const coupleId = getCoupleId();
      const path = buildRecordPath(coupleId, collection, id);
      const entry = database.getEntry(path);
      const nowMs = getNowMs();
      document = RECORD_SCHEMAS[collection].parse({
        ...fields,
        id,
        coupleId,
        createdAt: nowMs,
        updatedAt: entry ? getNextUpdatedAt(entry.document, nowMs) : nowMs,
        updatedBy: userId,
        deleted: false,
      });
      const existsOnServer = entry?.existsOnServer ?? false;
      return [[path, createPendingEntry(document, { existsOnServer })]];
    });
    return document;
  }

  function buildEditedEntry(path, changes, validate) {
    const entry = database.getEntry(path);
    if (!entry) {
      throw new Error(`cannot edit ${path}: no local document has that path`);
    }
    const document = validate({
      ...entry.document,
      ...(typeof changes === 'function' ? changes(entry.document) : changes),
      updatedAt: getNextUpdatedAt(entry.document, getNowMs()),
      updatedBy: userId,
    });
    return createPendingEntry(document, entry);
  }

  async function editDocuments(edits, validate = (document) => document) {
    let entries;
    await database.changeEntries(() => {
      entries = edits.map(([path, changes]) => [path, buildEditedEntry(path, changes, validate)]);
      return entries;
    });
    return entries.map(([, { document }]) => document);
  }

  async function editDocument(path, changes) {
    const [document] = await editDocuments([[path, changes]]);
    return document;
  }

  /** Applies every `[id, changes]` of `edits` in one storage write, and resolves with the records. */
  function updateRecords(collection, edits) {
    return editDocuments(
      edits.map(([id, changes]) => [buildRecordPath(getCoupleId(), collection, id), changes]),
      (record) => RECORD_SCHEMAS[collection].parse(record),
    );
  }

  /** Applies `changes` to the latest version. `changes` may be a function of that version. */
  async function updateRecord(collection, id, changes) {
    const [record] = await updateRecords(collection, [[id, changes]]);
    return record;
  }

  return {
    createId,
    createRecord,
    updateRecord,
    updateRecords,
    deleteRecord: (collection, id) => updateRecord(collection, id, { deleted: true }),
    restoreRecord: (collection, id) => updateRecord(collection, id, { deleted: false }),
    updateNickname: async (nickname) =>
      editDocument(buildUserPath(userId), { nickname: nicknameSchema.parse(nickname) }),
    updateStartDate: async (startDate) =>
      editDocument(buildCouplePath(getCoupleId()), {
        startDate: calendarDateSchema.parse(startDate),
      }),
  };
}
