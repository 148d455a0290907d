import { COLLECTIONS } from '../../../../constants/records.js';
import { planRestore } from '../../../../domain/backup/planRestore.js';
import {
  createExpense,
  createMission,
  createPlace,
  createSpin,
  LOCATIONS,
  PARTNER_ID,
  RECORD_FACTORIES,
  USER_ID,
} from '../../../support/recordFactories.js';

const NO_RECORDS = Object.fromEntries(COLLECTIONS.map((name) => [name, []]));

function planCollection(collection, records, { existing, memberIds = [USER_ID, PARTNER_ID] } = {}) {
  const { writes, skipCounts } = planRestore(
    { ...NO_RECORDS, [collection]: records },
    { findRecord: () => existing, coupleId: 'couple-2', memberIds, userId: USER_ID },
  );
  return { records: writes.map(({ record }) => record), skipCounts };
}

test.each(COLLECTIONS)('%s are written into the current couple as the current user', (name) => {
  const record = RECORD_FACTORIES[name]({ updatedBy: PARTNER_ID });

  expect(planCollection(name, [record]).records).toEqual([
    { ...record, coupleId: 'couple-2', updatedBy: USER_ID },
  ]);
});

test.each([
  [{ updatedAt: 100 }, 'upToDate'],
  [{ updatedAt: 101 }, 'upToDate'],
  [{ updatedAt: 101, deleted: true }, 'deletedSince'],
])('a version from time 100 does not replace a local one with %j', (changes, expectedReason) => {
  const place = createPlace({ updatedAt: 100 });

  expect(planCollection('places', [place], { existing: { ...place, ...changes } })).toEqual({
    records: [],
    skipCounts: { [expectedReason]: 1 },
  });
});

test('a newer version replaces the local one and keeps its author', () => {
  const existing = createPlace({ updatedAt: 100, createdBy: PARTNER_ID });
  const place = { ...existing, updatedAt: 101, name: 'Renamed' };

  expect(planCollection('places', [place], { existing }).records).toMatchObject([
    { name: 'Renamed', createdBy: PARTNER_ID },
  ]);
});

test('a repeated id is written once, in its newest version', () => {
  const place = createPlace({ updatedAt: 100 });

  expect(planCollection('places', [place, { ...place, updatedAt: 101 }]).records).toMatchObject([
    { updatedAt: 101 },
  ]);
});

test.each(['expenses', 'settlements'])('%s with a former partner are skipped', (name) => {
  const memberIds = [USER_ID, 'user-c'];

  expect(planCollection(name, [RECORD_FACTORIES[name]()], { memberIds })).toEqual({
    records: [],
    skipCounts: { otherParties: 1 },
  });
});

test('a solo expense receives the current partner as its counterparty', () => {
  const { records } = planCollection('expenses', [createExpense({ counterpartyId: null })]);

  expect(records).toMatchObject([{ counterpartyId: PARTNER_ID }]);
});

test('the area of a place is resolved from its coordinates', () => {
  const place = createPlace({ ...LOCATIONS.mangwon, dongCode: '99999999', regionCode: '99' });

  expect(planCollection('places', [place]).records).toMatchObject([LOCATIONS.mangwon]);
});

test('a spin of an unknown dong is skipped', () => {
  expect(planCollection('spins', [createSpin({ dongCode: '99999999' })])).toEqual({
    records: [],
    skipCounts: { unknownArea: 1 },
  });
});

test('an active version does not replace a completed mission', () => {
  const mission = createMission({ updatedAt: 101 });
  const existing = { ...mission, updatedAt: 100, state: 'completed', completedAt: 100 };

  expect(planCollection('missions', [mission], { existing }).records).toEqual([]);
});
