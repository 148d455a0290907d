import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit/object';
import { COLLECTIONS } from '../../../constants/records.js';
import { PARTNER_ID, USER_ID } from '../../support/recordFactories.js';
import {
  buildRecord,
  editRecord,
  FORMER_PARTNER_ID,
  seedCoupleDocument,
  seedRecord,
  writeRecord,
} from '../support/rulesEnvironment.js';
import { INVALID_CHANGES, INVALID_METADATA_CHANGES, VALID_CHANGES } from './fieldCases.js';

let coupleId;

beforeAll(async () => {
  coupleId = await seedCoupleDocument();
});

describe.each(COLLECTIONS)('%s', (collection) => {
  const fieldNames = Object.keys(buildRecord('any-couple', collection).record);

  test.each(VALID_CHANGES[collection])('accepts %p', async (changes) => {
    await assertSucceeds(writeRecord(USER_ID, buildRecord(coupleId, collection, changes)));
  });

  test.each([...INVALID_METADATA_CHANGES, ...INVALID_CHANGES[collection]])(
    'rejects %p',
    async (changes) => {
      await assertFails(writeRecord(USER_ID, buildRecord(coupleId, collection, changes)));
    },
  );

  test.each(fieldNames)('requires %s', async (fieldName) => {
    const { path, record } = buildRecord(coupleId, collection);

    await assertFails(writeRecord(USER_ID, { path, record: omit(record, [fieldName]) }));
  });

  test('rejects an edit whose updatedAt is not greater', async () => {
    const stored = await seedRecord(coupleId, collection, { updatedAt: 100 });

    await assertFails(editRecord(USER_ID, stored, { updatedAt: 100 }));
    await assertFails(editRecord(USER_ID, stored, { updatedAt: 99 }));
  });
});

test.each([
  ['places', 'createdBy'],
  ['spins', 'spunBy'],
])('an edit in %s cannot change %s', async (collection, authorField) => {
  const stored = await seedRecord(coupleId, collection);

  await assertFails(editRecord(PARTNER_ID, stored, { [authorField]: PARTNER_ID }));
});

describe('a completed mission', () => {
  const seedMission = () =>
    seedRecord(coupleId, 'missions', { state: 'completed', completedAt: 1 });

  test('cannot become active', async () => {
    await assertFails(
      editRecord(USER_ID, await seedMission(), { state: 'active', completedAt: null }),
    );
  });

  test('can be deleted', async () => {
    await assertSucceeds(editRecord(USER_ID, await seedMission(), { deleted: true }));
  });
});

describe.each([
  ['expenses', 'counterpartyId'],
  ['settlements', 'fromUser'],
])('a former partner in %s', (collection, partyField) => {
  const formerParty = { [partyField]: FORMER_PARTNER_ID };

  test('does not prevent a deletion', async () => {
    const stored = await seedRecord(coupleId, collection, formerParty);

    await assertSucceeds(editRecord(USER_ID, stored, { deleted: true }));
  });

  test('cannot be introduced by an edit', async () => {
    await assertFails(editRecord(USER_ID, await seedRecord(coupleId, collection), formerParty));
  });
});

describe('an expense without a counterparty', () => {
  test('is accepted from a solo user', async () => {
    const soloCoupleId = await seedCoupleDocument([USER_ID]);

    await assertSucceeds(
      writeRecord(USER_ID, buildRecord(soloCoupleId, 'expenses', { counterpartyId: null })),
    );
  });

  test('must be paid by the solo user', async () => {
    const soloCoupleId = await seedCoupleDocument([USER_ID]);
    const parties = { paidBy: PARTNER_ID, counterpartyId: null };

    await assertFails(writeRecord(USER_ID, buildRecord(soloCoupleId, 'expenses', parties)));
  });

  test('must gain one when it is edited in a couple of two', async () => {
    const stored = await seedRecord(coupleId, 'expenses', { counterpartyId: null });

    await assertFails(editRecord(USER_ID, stored, { memo: 'Lunch' }));
    await assertSucceeds(editRecord(USER_ID, stored, { counterpartyId: PARTNER_ID }));
  });
});
