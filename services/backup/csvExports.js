// A table maps each column's translation key to a function of the record. Labels are memoized,
// because i18next is slow to call once per cell.
import { memoize } from 'es-toolkit/function';
import { getArea } from '../../domain/areas/areaCatalog.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';
import { compareByCreation, compareExpenses } from '../../domain/ledger/entries.js';
import { computeOwedAmount, computePayerShare } from '../../domain/ledger.js';
import { compareVisits, isVisit, isWish } from '../../domain/visits.js';
import { formatCsv } from '../../utils/csv.js';
import { selectRecords, selectUser } from '../account/selectors.js';

const HIDDEN_WISH_FIELDS = { visitedAt: null, grade: null, stars: null };

function formatTable(records, columns, translate) {
  const headers = Object.keys(columns).map((name) => translate(`backup:columns.${name}`));
  const cellGetters = Object.values(columns);
  const rows = records.map((record) => cellGetters.map((getCell) => getCell(record)));
  return formatCsv([headers, ...rows]);
}

/** Returns the visits, oldest first, and then the wishes, in the language of `translator`. */
export function formatPlacesCsv({ state, translator }) {
  const translate = memoize((key) => translator.t(key));
  const formatArea = (areaCode) => areaCode && formatAreaName(areaCode, translator.language);
  const places = selectRecords(state, 'places');
  const visits = places.filter(isVisit).sort(compareVisits);
  const wishes = places
    .filter(isWish)
    .sort(compareByCreation)
    .map((wish) => ({ ...wish, ...HIDDEN_WISH_FIELDS }));

  const columns = {
    name: ({ name }) => name,
    status: ({ status }) => translate(`places:statuses.${status}`),
    category: ({ category }) => translate(`common:categories.${category}`),
    visitDate: ({ visitedAt }) => visitedAt,
    grade: ({ grade }) => grade,
    stars: ({ stars }) => stars,
    region: ({ regionCode }) => formatArea(regionCode),
    district: ({ dongCode }) => dongCode && formatArea(getArea(dongCode).districtCode),
    dong: ({ dongCode }) => formatArea(dongCode),
    latitude: ({ lat }) => lat,
    longitude: ({ lng }) => lng,
    note: ({ note }) => note,
  };
  return formatTable([...visits, ...wishes], columns, translate);
}

/** Returns the expenses, oldest first, in the language of `translator`. */
export function formatExpensesCsv({ state, translator }) {
  const translate = memoize((key) => translator.t(key));
  const placeNames = new Map(selectRecords(state, 'places').map(({ id, name }) => [id, name]));
  const expenses = [...selectRecords(state, 'expenses')].sort(compareExpenses);

  const columns = {
    date: ({ date }) => date,
    memo: ({ memo }) => memo,
    place: ({ placeId }) => placeNames.get(placeId),
    amount: ({ amountKrw }) => amountKrw,
    payer: ({ paidBy }) => selectUser(state, paidBy)?.nickname ?? translate('common:formerPartner'),
    split: ({ splitType }) => translate(`ledger:form.splits.${splitType}`),
    payerShare: computePayerShare,
    partnerShare: computeOwedAmount,
  };
  return formatTable(expenses, columns, translate);
}
