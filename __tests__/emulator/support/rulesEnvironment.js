// Loads firestore.rules into a project of its own, which no app or function uses.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit/function';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { getEmulatorSettings, readEmulatorAddress } from '../../../dev/common/emulatorSettings.js';
import { buildCouplePath, buildRecordPath } from '../../../domain/documentPaths.js';
import { PARTNER_ID, RECORD_FACTORIES, USER_ID } from '../../support/recordFactories.js';

export const FORMER_PARTNER_ID = 'former-partner';
export const NON_MEMBER_ID = 'non-member';

/** The `[description, userId]` of each client that must have no access to a couple. */
export const UNAUTHORIZED_CLIENTS = [
  ['a non-member', NON_MEMBER_ID],
  ['a former partner', FORMER_PARTNER_ID],
  ['a signed-out client', null],
];

// The SDK logs every refused write.
setLogLevel('silent');

const { host, previewPort } = readEmulatorAddress(process.env);
const settings = getEmulatorSettings(previewPort);
const projectId = `${settings.projectId}-rules`;
const port = settings.ports.firestore;

beforeAll(() => {
  const rules = readFileSync('firestore.rules', 'utf8');
  return initializeTestEnvironment({ projectId, firestore: { host, port, rules } });
});

// The Lite SDK sends plain requests, whereas the full SDK reopens a stream after every refusal.
function createClient(mockUserToken) {
  const client = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(client, host, port, { mockUserToken });
  return client;
}

// The emulator exempts this token from the rules.
const adminClient = createClient('owner');

/** Returns the Firestore client of `userId`, or a signed-out one for null. */
export const getClient = memoize((userId) => createClient(userId && { sub: userId }));

/** Writes an object of path to document, bypassing the rules. */
export function seedDocuments(documentsByPath) {
  const entries = Object.entries(documentsByPath);
  return Promise.all(entries.map(([path, document]) => setDoc(doc(adminClient, path), document)));
}

/** Resolves with the id of a new couple. */
export async function seedCoupleDocument(memberIds = [USER_ID, PARTNER_ID]) {
  const id = randomUUID();
  await seedDocuments({
    [buildCouplePath(id)]: { id, memberIds, startDate: '2025-05-08', updatedAt: 0 },
  });
  return id;
}

/** Returns the fields that make a write by `userId` the version after `document`. */
export function stampEdit(userId, document = { updatedAt: 0 }) {
  return { updatedAt: document.updatedAt + 1, updatedBy: userId, syncedAt: serverTimestamp() };
}

/** Returns `{ path, record }` for a record that USER_ID may create, before `overrides` apply. */
export function buildRecord(coupleId, collection, overrides) {
  const record = RECORD_FACTORIES[collection]({ coupleId, syncedAt: serverTimestamp() });
  return {
    path: buildRecordPath(coupleId, collection, record.id),
    record: { ...record, ...overrides },
  };
}

export function writeRecord(userId, { path, record }) {
  return setDoc(doc(getClient(userId), path), record);
}

/** Uploads the next version of a record with `changes` applied. */
export function editRecord(userId, { path, record }, changes) {
  return writeRecord(userId, {
    path,
    record: { ...record, ...stampEdit(userId, record), ...changes },
  });
}

/** Resolves with the `{ path, record }` of a stored record, which need not satisfy the rules. */
export async function seedRecord(coupleId, collection, overrides) {
  const { path, record } = buildRecord(coupleId, collection, overrides);
  await seedDocuments({ [path]: record });
  return { path, record };
}
