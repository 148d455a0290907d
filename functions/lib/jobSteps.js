import { FieldPath } from 'firebase-admin/firestore';
import { auth } from './firebaseAdmin.js';
import { PAGE_SIZE } from './limits.js';
import { couples, getRecordCollection } from './references.js';
import { addSyncStamp } from './syncStamp.js';

async function readPage(transaction, query, { afterRecordId }) {
  const firstPage = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const page = afterRecordId === null ? firstPage : firstPage.startAfter(afterRecordId);
  return (await transaction.get(page)).docs;
}

function readCollectionPage(transaction, { coupleId, collection }, job) {
  return readPage(transaction, getRecordCollection(coupleId, collection), job);
}

/**
 * The target can have the record already, from a phone's redirected upload or because former partners
 * pair again. The newer version wins, except that a completed mission never reverts.
 */
function shouldReplaceRecord(targetRecord, record) {
  const isRevertingMission = targetRecord.state === 'completed' && record.state !== 'completed';
  return record.updatedAt > targetRecord.updatedAt && !isRevertingMission;
}

async function writeToTarget(transaction, snapshots, { targetCoupleId, collection }) {
  if (snapshots.length === 0) {
    return;
  }
  const targetRecords = getRecordCollection(targetCoupleId, collection);
  const targets = await transaction.getAll(...snapshots.map(({ id }) => targetRecords.doc(id)));
  targets.forEach((target, index) => {
    const record = snapshots[index].data();
    if (!target.exists || shouldReplaceRecord(target.data(), record)) {
      transaction.set(target.ref, addSyncStamp({ ...record, coupleId: targetCoupleId }));
    }
  });
}

async function moveRecords(transaction, step, job) {
  const page = await readCollectionPage(transaction, step, job);
  await writeToTarget(transaction, page, step);
  page.forEach(({ ref }) => transaction.delete(ref));
  return page;
}

/** The source stays in use, and what its member creates after the job has started is not copied. */
async function copyRecords(transaction, step, job) {
  const page = await readCollectionPage(transaction, step, job);
  const sharedRecords = page.filter(({ createTime }) => createTime <= job.startedAt);
  await writeToTarget(transaction, sharedRecords, step);
  return page;
}

async function deleteRecords(transaction, step, job) {
  const page = await readCollectionPage(transaction, step, job);
  page.forEach(({ ref }) => transaction.delete(ref));
  return page;
}

/** The null counterparty of a solo expense stands for the payer's future partner. */
async function fillCounterparties(transaction, { coupleId, memberIds }, job) {
  const query = getRecordCollection(coupleId, 'expenses').where('counterpartyId', '==', null);
  const page = await readPage(transaction, query, job);
  for (const expense of page) {
    const counterpartyId = memberIds.find((memberId) => memberId !== expense.get('paidBy'));
    transaction.update(expense.ref, addSyncStamp({ counterpartyId }));
  }
  return page;
}

function deleteCouple(transaction, { coupleId }) {
  transaction.delete(couples.doc(coupleId));
  return [];
}

/** Auth is not part of the transaction, so a retry can find the user already deleted. */
async function deleteAuthUser(_transaction, { userId }) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
  return [];
}

/** Each handler returns the snapshots of the records that it processed. */
const STEP_HANDLERS = {
  moveRecords,
  copyRecords,
  deleteRecords,
  fillCounterparties,
  deleteCouple,
  deleteAuthUser,
};

/**
 * Runs one page of the first step of `job`. Resolves with the id of the record after which that step
 * continues, or with null when it is complete.
 */
export async function runStep(transaction, job) {
  const [step] = job.steps;
  const page = await STEP_HANDLERS[step.type](transaction, step, job);
  return page.length === PAGE_SIZE ? page.at(-1).id : null;
}
