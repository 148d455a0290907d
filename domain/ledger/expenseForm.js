import { pick } from 'es-toolkit/object';
import { groupDigits } from '../../utils/currency.js';
import { findCounterpartyId, isExpenseAmong } from '../ledger.js';

// The fields of a group constrain each other, so an edit that changes one of them writes them all.
const FIELD_GROUPS = [
  ['amountKrw', 'splitType', 'customShareOfPayer'],
  ['paidBy', 'counterpartyId'],
  ['placeId'],
  ['date'],
  ['memo'],
];

/** Returns the initial form values of a new expense. `place` is the linked place, or null. */
export function buildNewExpenseValues({ userId, memberIds, place, today }) {
  return {
    amountKrw: '',
    splitType: memberIds.length === 1 ? 'payerOnly' : 'half',
    customShareOfPayer: '',
    paidBy: userId,
    placeId: place?.id ?? null,
    date: place?.status === 'visited' ? place.visitedAt : today,
    memo: '',
  };
}

/** Returns the initial form values of a stored expense. */
export function toExpenseValues(expense) {
  return {
    ...pick(expense, ['splitType', 'paidBy', 'placeId', 'date', 'memo']),
    amountKrw: groupDigits(expense.amountKrw),
    customShareOfPayer: groupDigits(expense.customShareOfPayer ?? ''),
  };
}

/** Returns the fields of a new expense for the output `values` of expenseFormSchema. */
export function buildExpenseFields(values, memberIds) {
  // The chosen payer can leave the couple while the form is open.
  const paidBy = memberIds.includes(values.paidBy) ? values.paidBy : memberIds[0];
  return { ...values, paidBy, counterpartyId: findCounterpartyId(paidBy, memberIds) };
}

/** Returns what `values` changes in `expense`. An expense with a former partner keeps its parties. */
export function buildExpenseChanges(expense, values, memberIds) {
  const fields = isExpenseAmong(expense, memberIds)
    ? buildExpenseFields(values, memberIds)
    : { ...values, paidBy: expense.paidBy, counterpartyId: expense.counterpartyId };
  const changedGroups = FIELD_GROUPS.filter((names) =>
    names.some((name) => fields[name] !== expense[name]),
  );
  return pick(fields, changedGroups.flat());
}
