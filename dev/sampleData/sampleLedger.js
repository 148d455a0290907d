import { range } from 'es-toolkit/math';
import { buildSettlementFields } from '../../domain/ledger/settlements.js';
import { computeBalance, findCounterpartyId } from '../../domain/ledger.js';
import { isVisit } from '../../domain/visits.js';
import { addCalendarDays } from '../../utils/calendarDate.js';
import { compareStrings } from '../../utils/text.js';
import { buildSampleMetadata } from './sampleMetadata.js';

const LEDGER_HISTORY_DAYS = 240;
const EXTRA_COST_INTERVAL_DAYS = 5;
const SETTLEMENT_DAYS_AGO = [190, 128, 67, 35, 7];
/** Expenses take their split from this list in rotation. */
const SPLIT_CYCLE = ['half', 'half', 'payerOnly', 'half', 'custom', 'half', 'half'];

/** A cost is `[memo, amountKrw]`. */
const MICHELIN_COST = ['Dinner out', 138_000];
const COSTS_BY_CATEGORY = {
  restaurant: ['Dinner', 48_000],
  cafe: ['Coffee and cake', 17_500],
  bar: ['Drinks', 52_000],
  activity: ['Tickets', 22_000],
  travel: ['Getting there', 64_000],
  other: ['Souvenirs', 15_000],
};
const EXTRA_COSTS = [
  ['Taxi home', 24_000],
  ['Photo booth', 8000],
  ['Cinema', 30_000],
  ['Fried chicken night', 27_000],
  ['Groceries for pasta', 41_300],
  ['Coin karaoke', 5000],
];

function listVisitCosts(places, today) {
  const firstDate = addCalendarDays(today, -LEDGER_HISTORY_DAYS);
  return places
    .filter((place) => isVisit(place) && place.visitedAt >= firstDate)
    .map((place, index) => {
      const [memo, baseKrw] = place.michelinId ? MICHELIN_COST : COSTS_BY_CATEGORY[place.category];
      const amountKrw = baseKrw + (index % 9) * 1500;
      return { memo, amountKrw, date: place.visitedAt, placeId: place.id };
    });
}

function listExtraCosts(today) {
  return range(1, LEDGER_HISTORY_DAYS, EXTRA_COST_INTERVAL_DAYS).map((daysAgo, index) => {
    const [memo, amountKrw] = EXTRA_COSTS[index % EXTRA_COSTS.length];
    return { memo, amountKrw, date: addCalendarDays(today, -daysAgo), placeId: null };
  });
}

function buildExpense(cost, index, memberIds) {
  const paidBy = memberIds[index % memberIds.length];
  const splitType = SPLIT_CYCLE[index % SPLIT_CYCLE.length];
  return {
    ...buildSampleMetadata({ id: `sample-expense-${index}`, date: cost.date, userId: paidBy }),
    ...cost,
    paidBy,
    counterpartyId: findCounterpartyId(paidBy, memberIds),
    splitType,
    customShareOfPayer: splitType === 'custom' ? Math.round(cost.amountKrw * 0.6) : null,
  };
}

/** Each settlement clears the balance of the expenses before its date. */
function buildSettlements(allExpenses, { today, memberIds }) {
  const settlements = [];
  for (const daysAgo of SETTLEMENT_DAYS_AGO) {
    const date = addCalendarDays(today, -daysAgo);
    const expenses = allExpenses.filter((expense) => expense.date < date);
    const { debtorId, creditorId, amountKrw } = computeBalance({
      expenses,
      settlements,
      memberIds,
    });
    if (amountKrw > 0) {
      const payment = { fromUser: debtorId, toUser: creditorId, amountKrw };
      const fields = buildSettlementFields(payment, settlements);
      const metadata = buildSampleMetadata({ id: fields.id, date, userId: debtorId });
      settlements.push({ ...metadata, ...fields });
    }
  }
  return settlements;
}

export function buildSampleLedger(couple, places) {
  const costs = [...listVisitCosts(places, couple.today), ...listExtraCosts(couple.today)];
  costs.sort((first, second) => compareStrings(second.date, first.date));
  const expenses = costs.map((cost, index) => buildExpense(cost, index, couple.memberIds));
  return { expenses, settlements: buildSettlements(expenses, couple) };
}
