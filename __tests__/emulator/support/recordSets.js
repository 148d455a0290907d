// A record set is an object of collection name to records.
import { mapValues } from 'es-toolkit/object';
import { COLLECTIONS } from '../../../constants/records.js';
import { RECORD_FACTORIES } from '../../support/recordFactories.js';
import { fetchServerRecords } from './serverData.js';

export const EMPTY_RECORD_SET = mapValues(RECORD_FACTORIES, () => []);

/** Returns one record of every collection. */
export function createRecordSet() {
  return mapValues(RECORD_FACTORIES, (createRecord) => [createRecord()]);
}

/** Returns `recordSet` as the couple `coupleId` stores it. */
export function assignCouple(recordSet, coupleId) {
  return mapValues(recordSet, (records) => records.map((record) => ({ ...record, coupleId })));
}

export async function fetchRecordSet(coupleId) {
  const fetchEntry = async (collection) => [
    collection,
    await fetchServerRecords(coupleId, collection),
  ];
  return Object.fromEntries(await Promise.all(COLLECTIONS.map(fetchEntry)));
}
