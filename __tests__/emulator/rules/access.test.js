import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  doc,
  collection as getCollection,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { COLLECTIONS } from '../../../constants/records.js';
import {
  buildCollectionPath,
  buildCouplePath,
  buildUserPath,
} from '../../../domain/documentPaths.js';
import { assignAuthor } from '../../../domain/recordAuthor.js';
import { PARTNER_ID, USER_ID } from '../../support/recordFactories.js';
import {
  buildRecord,
  editRecord,
  FORMER_PARTNER_ID,
  getClient,
  NON_MEMBER_ID,
  seedCoupleDocument,
  seedDocuments,
  seedRecord,
  stampEdit,
  UNAUTHORIZED_CLIENTS,
  writeRecord,
} from '../support/rulesEnvironment.js';

const MEMBERS = [
  ['a member', USER_ID],
  ['the partner', PARTNER_ID],
];

const getAs = (userId, path) => getDoc(doc(getClient(userId), path));
const listAs = (userId, path) => getDocs(getCollection(getClient(userId), path));
const deleteAs = (userId, path) => deleteDoc(doc(getClient(userId), path));
const createAs = (userId, path, fields) =>
  setDoc(doc(getClient(userId), path), { ...stampEdit(userId), ...fields });
const updateAs = (userId, path, fields) =>
  updateDoc(doc(getClient(userId), path), { ...stampEdit(userId), ...fields });

let coupleId;

beforeAll(async () => {
  coupleId = await seedCoupleDocument();
  await seedDocuments({
    [buildUserPath(FORMER_PARTNER_ID)]: {
      coupleId: await seedCoupleDocument([FORMER_PARTNER_ID]),
      mergedFromCoupleId: coupleId,
    },
  });
});

describe.each(COLLECTIONS)('%s', (collection) => {
  function createRecordAs(userId) {
    const { path, record } = buildRecord(coupleId, collection, { updatedBy: userId });
    return writeRecord(userId, { path, record: assignAuthor(collection, record, userId) });
  }

  test.each(MEMBERS)('%s can get, list, create and soft-delete', async (_description, userId) => {
    const stored = await seedRecord(coupleId, collection);

    await assertSucceeds(getAs(userId, stored.path));
    await assertSucceeds(listAs(userId, buildCollectionPath(coupleId, collection)));
    await assertSucceeds(createRecordAs(userId));
    await assertSucceeds(editRecord(userId, stored, { deleted: true }));
  });

  test.each(UNAUTHORIZED_CLIENTS)('%s can do nothing', async (_description, userId) => {
    const stored = await seedRecord(coupleId, collection);

    await assertFails(getAs(userId, stored.path));
    await assertFails(listAs(userId, buildCollectionPath(coupleId, collection)));
    await assertFails(createRecordAs(userId));
    await assertFails(editRecord(userId, stored, { deleted: true }));
    await assertFails(deleteAs(userId, stored.path));
  });

  test.each(MEMBERS)('%s cannot hard-delete', async (_description, userId) => {
    const { path } = await seedRecord(coupleId, collection, { deleted: true });

    await assertFails(deleteAs(userId, path));
  });

  test('a member cannot query across couples', async () => {
    await assertFails(getDocs(collectionGroup(getClient(USER_ID), collection)));
  });
});

test('a member cannot use an unknown collection of their couple', async () => {
  const collectionPath = buildCollectionPath(coupleId, 'photos');
  const { record } = buildRecord(coupleId, 'places');

  await assertFails(listAs(USER_ID, collectionPath));
  await assertFails(writeRecord(USER_ID, { path: `${collectionPath}/${record.id}`, record }));
});

test('nobody can read a soft-deleted couple', async () => {
  const deletedCoupleId = await seedCoupleDocument([]);

  await assertFails(getAs(USER_ID, buildCouplePath(deletedCoupleId)));
  await assertFails(listAs(USER_ID, buildCollectionPath(deletedCoupleId, 'places')));
});

describe('users', () => {
  const path = buildUserPath(USER_ID);

  beforeEach(() => seedDocuments({ [path]: { nickname: 'Jiwoo', coupleId, updatedAt: 0 } }));

  test.each(MEMBERS)('%s can get the profile', async (_description, userId) => {
    await assertSucceeds(getAs(userId, path));
  });

  test.each(UNAUTHORIZED_CLIENTS)('%s cannot get the profile', async (_description, userId) => {
    await assertFails(getAs(userId, path));
  });

  test('a new user can learn that they have no profile', async () => {
    expect((await getAs(NON_MEMBER_ID, buildUserPath(NON_MEMBER_ID))).exists()).toBe(false);
  });

  test('the owner can change the nickname', async () => {
    await assertSucceeds(updateAs(USER_ID, path, { nickname: '지'.repeat(20) }));
  });

  test.each([MEMBERS[1], ...UNAUTHORIZED_CLIENTS])(
    '%s cannot change the nickname',
    async (_description, userId) => {
      await assertFails(updateAs(userId, path, { nickname: 'Changed' }));
    },
  );

  test.each([
    { nickname: '' },
    { nickname: '  ' },
    { nickname: '지'.repeat(21) },
    { nickname: 7 },
    { coupleId: 'another-couple' },
    { mergedFromCoupleId: 'another-couple' },
    { id: PARTNER_ID },
    { authProviderId: PARTNER_ID },
    { createdAt: 1 },
    { isPremium: true },
    { updatedBy: PARTNER_ID },
    { updatedAt: 0 },
  ])('the owner cannot write %j', async (fields) => {
    await assertFails(updateAs(USER_ID, path, fields));
  });

  test('a user cannot list, create or delete profiles', async () => {
    await assertFails(listAs(USER_ID, 'users'));
    await assertFails(createAs(NON_MEMBER_ID, buildUserPath(NON_MEMBER_ID), { nickname: 'New' }));
    await assertFails(deleteAs(USER_ID, path));
  });
});

describe('couples', () => {
  let path;

  beforeEach(async () => {
    path = buildCouplePath(await seedCoupleDocument());
  });

  test.each(MEMBERS)('%s can get it and change the start date', async (_description, userId) => {
    await assertSucceeds(getAs(userId, path));
    await assertSucceeds(updateAs(userId, path, { startDate: '2024-02-29' }));
  });

  test.each(UNAUTHORIZED_CLIENTS)('%s can do nothing', async (_description, userId) => {
    await assertFails(getAs(userId, path));
    await assertFails(updateAs(userId, path, { startDate: '2024-02-29' }));
    await assertFails(updateAs(userId, path, { memberIds: [USER_ID, userId] }));
    await assertFails(deleteAs(userId, path));
  });

  test.each([
    { startDate: '2025-02-29' },
    { startDate: null },
    { memberIds: [USER_ID] },
    { inviteCode: 'K7M4XD' },
    { inviteExpiresAt: 1 },
    { hasFormerPartner: false },
    { jobId: null },
    { deletedAt: 1 },
    { deletedBy: USER_ID },
    { id: 'another-couple' },
    { plan: 'premium' },
    { updatedBy: PARTNER_ID },
    { updatedAt: 0 },
  ])('a member cannot write %j', async (fields) => {
    await assertFails(updateAs(USER_ID, path, fields));
  });

  test('a member cannot list, create or delete couples', async () => {
    const couples = getCollection(getClient(USER_ID), 'couples');

    await assertFails(getDocs(query(couples, where('inviteCode', '==', 'K7M4XD'))));
    await assertFails(createAs(USER_ID, buildCouplePath('new-couple'), { memberIds: [USER_ID] }));
    await assertFails(deleteAs(USER_ID, path));
  });
});

describe.each(['invites', 'jobs', 'joinAttempts'])(
  'the server-only collection %s',
  (collection) => {
    const path = `${collection}/${USER_ID}`;

    beforeAll(() => seedDocuments({ [path]: { coupleId } }));

    test.each([...MEMBERS, ...UNAUTHORIZED_CLIENTS])(
      '%s can do nothing',
      async (_description, userId) => {
        await assertFails(getAs(userId, path));
        await assertFails(listAs(userId, collection));
        await assertFails(createAs(userId, `${collection}/new-document`, { coupleId }));
        await assertFails(updateAs(userId, path, { coupleId }));
        await assertFails(deleteAs(userId, path));
      },
    );
  },
);
