import {
  buildSettlementFields,
  findPossibleDuplicates,
} from '../../../../domain/ledger/settlements.js';
import { createSettlement, PARTNER_ID, USER_ID } from '../../../support/recordFactories.js';

const MEMBER_IDS = [USER_ID, PARTNER_ID];
const PAYMENT = { fromUser: PARTNER_ID, toUser: USER_ID, amountKrw: 15000 };

describe('buildSettlementFields', () => {
  test('derives the same id on two phones that hold the settlements in another order', () => {
    const settlements = [createSettlement(), createSettlement()];

    expect(buildSettlementFields(PAYMENT, settlements).id).toBe(
      buildSettlementFields(PAYMENT, settlements.toReversed()).id,
    );
  });

  test.each([
    ['amount', { ...PAYMENT, amountKrw: 15001 }, []],
    ['direction', { ...PAYMENT, fromUser: USER_ID, toUser: PARTNER_ID }, []],
    ['predecessor', PAYMENT, [createSettlement()]],
  ])('derives another id for another %s', (_, payment, settlements) => {
    expect(buildSettlementFields(payment, settlements).id).not.toBe(
      buildSettlementFields(PAYMENT, []).id,
    );
  });

  test('follows the last settlement even if a slow clock dated it first', () => {
    const first = createSettlement({ createdAt: 2000 });
    const second = createSettlement({ createdAt: 1000, previousSettlementId: first.id });

    expect(buildSettlementFields(PAYMENT, [first, second]).previousSettlementId).toBe(second.id);
  });

  test.each([{ deleted: true }, { fromUser: 'former-partner' }])(
    'does not follow a settlement with %j',
    (fields) => {
      const settlements = [createSettlement(fields)];

      expect(buildSettlementFields(PAYMENT, settlements).previousSettlementId).toBeNull();
    },
  );
});

describe('findPossibleDuplicates', () => {
  const earlier = createSettlement({ amountKrw: 15000 });
  const later = createSettlement({ amountKrw: 10000 });

  test('flags the later of two settlements with the same predecessor', () => {
    expect(findPossibleDuplicates([later, earlier], MEMBER_IDS)).toEqual(
      new Map([[later.id, earlier.id]]),
    );
  });

  test.each([
    ['follows the other', { previousSettlementId: earlier.id }],
    ['was undone', { deleted: true }],
    ['belongs to a former partner', { fromUser: 'former-partner' }],
  ])('flags nothing when one %s', (_, changes) => {
    expect(findPossibleDuplicates([earlier, { ...later, ...changes }], MEMBER_IDS).size).toBe(0);
  });
});
