// Changes to a valid record of each collection, which the rules must accept or reject. The limits
// come from the app's constants, so the tests fail when the app and the rules disagree.
import {
  MAX_EXPENSE_KRW,
  MAX_ID_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_MISSION_TARGET,
  MAX_NOTE_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_REMIND_DAYS_BEFORE,
  MAX_SETTLEMENT_KRW,
  MAX_STARS,
  MAX_TITLE_LENGTH,
} from '../../../constants/limits.js';
import { GRADES, MISSION_TYPES, PLACE_CATEGORIES } from '../../../constants/records.js';
import { LOCATIONS, PARTNER_ID, USER_ID } from '../../support/recordFactories.js';
import { NON_MEMBER_ID } from '../support/rulesEnvironment.js';

const createText = (length) => '한'.repeat(length);
const varyField = (field, values) => values.map((value) => ({ [field]: value }));

export const VALID_CHANGES = {
  places: [
    { name: createText(MAX_PLACE_NAME_LENGTH), note: createText(MAX_NOTE_LENGTH) },
    ...varyField('category', PLACE_CATEGORIES),
    ...varyField('grade', GRADES),
    ...varyField('stars', [1, MAX_STARS]),
    ...varyField('visitedAt', ['2024-02-29', '2000-02-29', '2008-02-29', '2025-12-31']),
    { status: 'wish', visitedAt: null, isWishArea: true },
    { status: 'wish', stars: 4, grade: 'A' },
    { michelinId: 'a'.repeat(MAX_ID_LENGTH) },
    { ...LOCATIONS.tokyo, lat: -90, lng: 180 },
  ],
  expenses: [
    ...varyField('amountKrw', [1, MAX_EXPENSE_KRW]),
    { paidBy: PARTNER_ID, counterpartyId: USER_ID },
    { splitType: 'payerOnly', placeId: 'place-1', memo: createText(MAX_MEMO_LENGTH) },
    { splitType: 'custom', customShareOfPayer: 0 },
    { splitType: 'custom', amountKrw: 100, customShareOfPayer: 100 },
  ],
  settlements: [
    ...varyField('amountKrw', [1, MAX_SETTLEMENT_KRW]),
    { fromUser: USER_ID, toUser: PARTNER_ID, previousSettlementId: 'settlement-1' },
  ],
  anniversaries: [
    { title: createText(MAX_TITLE_LENGTH), repeatsYearly: false },
    ...varyField('remindDaysBefore', [0, MAX_REMIND_DAYS_BEFORE]),
  ],
  missions: [
    { title: createText(MAX_TITLE_LENGTH), templateId: 'template-1' },
    ...varyField('type', MISSION_TYPES),
    { target: MAX_MISSION_TARGET, progress: MAX_MISSION_TARGET },
    { target: 1, periodStart: '2026-01-31', periodEnd: '2026-01-31' },
    { state: 'completed', completedAt: 1 },
  ],
  spins: [{ saved: true }],
};

export const INVALID_METADATA_CHANGES = [
  { isPremium: true },
  { id: 'another-record' },
  { coupleId: 'another-couple' },
  { updatedBy: PARTNER_ID },
  { syncedAt: new Date(0) },
  { deleted: 'no' },
  { createdAt: -1 },
  ...varyField('updatedAt', [-1, 1.5, '1', Date.UTC(9999, 0)]),
];

export const INVALID_CHANGES = {
  places: [
    ...varyField('name', ['', ' ', createText(MAX_PLACE_NAME_LENGTH + 1), 7]),
    { category: 'hotel' },
    { status: 'planned' },
    { grade: 'D' },
    ...varyField('stars', [0, MAX_STARS + 1, 4.5]),
    ...varyField('visitedAt', [
      null,
      '2026-1-5',
      '2026-13-01',
      '2026-04-31',
      '2026-02-29',
      '2100-02-29',
    ]),
    ...varyField('note', [null, createText(MAX_NOTE_LENGTH + 1)]),
    ...varyField('lat', [90.1, -90.1, NaN, '37.5']),
    { lng: 180.1 },
    ...varyField('dongCode', ['1144', null]),
    ...varyField('regionCode', ['26', null]),
    { venueId: 'venue/1' },
    { michelinId: 'a'.repeat(MAX_ID_LENGTH + 1) },
    { wasWish: 1 },
    { isWishArea: null },
    { createdBy: PARTNER_ID },
  ],
  expenses: [
    ...varyField('amountKrw', [0, MAX_EXPENSE_KRW + 1, 100.5, '100']),
    { paidBy: NON_MEMBER_ID },
    ...varyField('counterpartyId', [NON_MEMBER_ID, USER_ID, null]),
    { splitType: 'thirds' },
    { splitType: 'half', customShareOfPayer: 1 },
    { splitType: 'custom', customShareOfPayer: null },
    { splitType: 'custom', customShareOfPayer: -1 },
    { splitType: 'custom', amountKrw: 100, customShareOfPayer: 101 },
    { placeId: '' },
    { date: null },
    { memo: createText(MAX_MEMO_LENGTH + 1) },
  ],
  settlements: [
    ...varyField('amountKrw', [0, MAX_SETTLEMENT_KRW + 1, 100.5]),
    ...varyField('fromUser', [NON_MEMBER_ID, USER_ID]),
    ...varyField('toUser', [NON_MEMBER_ID, null]),
    { previousSettlementId: 7 },
  ],
  anniversaries: [
    ...varyField('title', ['', createText(MAX_TITLE_LENGTH + 1)]),
    { date: '2026-02-30' },
    { repeatsYearly: 'yes' },
    ...varyField('remindDaysBefore', [-1, MAX_REMIND_DAYS_BEFORE + 1]),
  ],
  missions: [
    ...varyField('title', ['', createText(MAX_TITLE_LENGTH + 1)]),
    { templateId: '' },
    { type: 'steps' },
    ...varyField('target', [0, MAX_MISSION_TARGET + 1]),
    ...varyField('progress', [-1, MAX_MISSION_TARGET + 1]),
    { periodStart: '2026' },
    { periodEnd: 'never' },
    { periodStart: '2026-02-01', periodEnd: '2026-01-31' },
    { state: 'expired' },
    { state: 'completed', completedAt: null },
    { state: 'active', completedAt: 1 },
  ],
  spins: [{ dongCode: '11' }, { spunBy: PARTNER_ID }, { spunAt: -1 }, { saved: null }],
};
