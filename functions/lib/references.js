import { firestore } from './firebaseAdmin.js';

export const users = firestore.collection('users');
export const couples = firestore.collection('couples');
export const invites = firestore.collection('invites');
export const joinAttempts = firestore.collection('joinAttempts');
export const jobs = firestore.collection('jobs');

export function getRecordCollection(coupleId, collection) {
  return couples.doc(coupleId).collection(collection);
}

/** Resolves with the data of the document at `reference`, or with null when it does not exist. */
export async function readDocument(transaction, reference) {
  return (await transaction.get(reference)).data() ?? null;
}
