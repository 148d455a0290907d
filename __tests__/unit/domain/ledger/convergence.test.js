import fc from 'fast-check';
import { MAX_EXPENSE_KRW } from '../../../../constants/limits.js';
import { SPLIT_TYPES } from '../../../../constants/records.js';
import { buildExpenseFields } from '../../../../domain/ledger/expenseForm.js';
import { buildSettlementFields } from '../../../../domain/ledger/settlements.js';
import { computeBalance } from '../../../../domain/ledger.js';
import { PARTNER_ID, USER_ID } from '../../../support/recordFactories.js';

const MEMBER_IDS = [USER_ID, PARTNER_ID];
const RUN_OPTIONS = { seed: 20260115, numRuns: 200 };

const expenseArbitrary = fc.integer({ min: 1, max: MAX_EXPENSE_KRW }).chain((amountKrw) =>
  fc.record({
    // Few ids, so that many saves edit or delete an existing expense.
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    amountKrw: fc.constant(amountKrw),
    paidBy: fc.constantFrom(...MEMBER_IDS),
    splitType: fc.constantFrom(...SPLIT_TYPES),
    customShareOfPayer: fc.nat(amountKrw),
    deleted: fc.constantFrom(false, false, false, true),
  }),
);

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('save', 'save', 'settle', 'sync'),
    phoneIndex: fc.nat(1),
    expense: expenseArbitrary,
  }),
  { minLength: 5, maxLength: 30 },
);

function getBalance({ expenses, settlements, memberIds }) {
  return computeBalance({
    expenses: [...expenses.values()],
    settlements: [...settlements.values()],
    memberIds,
  });
}

function settleUp(phone, nowMs) {
  const { debtorId, creditorId, amountKrw } = getBalance(phone);
  if (amountKrw > 0) {
    const payment = { fromUser: debtorId, toUser: creditorId, amountKrw };
    const fields = buildSettlementFields(payment, [...phone.settlements.values()]);
    phone.settlements.set(fields.id, { ...fields, createdAt: nowMs, updatedAt: nowMs });
  }
}

function copyNewerRecords(source, target) {
  for (const collection of ['expenses', 'settlements']) {
    for (const [id, record] of source[collection]) {
      if (record.updatedAt > (target[collection].get(id)?.updatedAt ?? -1)) {
        target[collection].set(id, record);
      }
    }
  }
}

/** Runs `operations` on two phones that exchange records only on `sync` and at the end. */
function runOperations(operations) {
  const phones = [MEMBER_IDS, MEMBER_IDS.toReversed()].map((memberIds) => ({
    memberIds,
    expenses: new Map(),
    settlements: new Map(),
  }));
  operations.forEach(({ type, phoneIndex, expense }, nowMs) => {
    const phone = phones[phoneIndex];
    if (type === 'save') {
      const fields = buildExpenseFields(expense, phone.memberIds);
      phone.expenses.set(expense.id, { ...fields, updatedAt: nowMs });
    } else if (type === 'settle') {
      settleUp(phone, nowMs);
    } else {
      copyNewerRecords(phones[1 - phoneIndex], phone);
    }
  });
  copyNewerRecords(phones[0], phones[1]);
  copyNewerRecords(phones[1], phones[0]);
  return phones;
}

function checkProperty(assertPhones) {
  fc.assert(
    fc.property(operationsArbitrary, (operations) => assertPhones(...runOperations(operations))),
    RUN_OPTIONS,
  );
}

test('both partners see the same integer balance after any edits and settlements', () => {
  checkProperty((firstPhone, secondPhone) => {
    expect(getBalance(firstPhone)).toEqual(getBalance(secondPhone));
    expect(Number.isSafeInteger(getBalance(firstPhone).amountKrw)).toBe(true);
  });
});

test('settling in full always clears the balance', () => {
  checkProperty((phone) => {
    settleUp(phone, 100);

    expect(getBalance(phone).amountKrw).toBe(0);
  });
});
