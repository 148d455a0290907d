// Each factory returns a valid record with a unique id; a test overrides only the fields it is about.
export const COUPLE_ID = 'couple-1';
export const USER_ID = 'user-a';
export const PARTNER_ID = 'user-b';

export const LOCATIONS = {
  yeonnam: { lat: 37.5635, lng: 126.9225, dongCode: '11440124', regionCode: '11' },
  mangwon: { lat: 37.5565, lng: 126.9045, dongCode: '11440123', regionCode: '11' },
  cheongdam: { lat: 37.52535, lng: 127.04426, dongCode: '11680104', regionCode: '11' },
  haeundae: { lat: 35.1631, lng: 129.1586, dongCode: '26350105', regionCode: '26' },
  tokyo: { lat: 35.6595, lng: 139.7005, dongCode: null, regionCode: null },
};

const BASE_TIME_MS = Date.UTC(2026, 0, 1);
let sequenceNumber = 0;

function createMetadata(idPrefix) {
  sequenceNumber += 1;
  return {
    id: `${idPrefix}-${sequenceNumber}`,
    coupleId: COUPLE_ID,
    createdAt: BASE_TIME_MS + sequenceNumber,
    updatedAt: BASE_TIME_MS + sequenceNumber,
    updatedBy: USER_ID,
    deleted: false,
  };
}

export function createPlace(overrides) {
  const metadata = createMetadata('place');
  return {
    ...metadata,
    ...LOCATIONS.yeonnam,
    name: 'Rooftop pour-over',
    category: 'cafe',
    status: 'visited',
    grade: null,
    stars: null,
    visitedAt: '2026-01-10',
    note: '',
    venueId: `venue-${metadata.id}`,
    michelinId: null,
    wasWish: false,
    isWishArea: false,
    createdBy: USER_ID,
    ...overrides,
  };
}

export function createWish(overrides) {
  return createPlace({ status: 'wish', visitedAt: null, ...overrides });
}

export function createExpense(overrides) {
  return {
    ...createMetadata('expense'),
    amountKrw: 30000,
    paidBy: USER_ID,
    counterpartyId: PARTNER_ID,
    splitType: 'half',
    customShareOfPayer: null,
    placeId: null,
    date: '2026-01-10',
    memo: 'Dinner',
    ...overrides,
  };
}

export function createSettlement(overrides) {
  return {
    ...createMetadata('settlement'),
    fromUser: PARTNER_ID,
    toUser: USER_ID,
    amountKrw: 15000,
    previousSettlementId: null,
    ...overrides,
  };
}

export function createAnniversary(overrides) {
  return {
    ...createMetadata('anniversary'),
    title: 'First trip',
    date: '2026-03-14',
    repeatsYearly: true,
    remindDaysBefore: null,
    ...overrides,
  };
}

export function createMission(overrides) {
  return {
    ...createMetadata('mission'),
    title: '2 new dongs this month',
    templateId: null,
    type: 'newDongs',
    target: 2,
    progress: 0,
    periodStart: '2026-01-01',
    periodEnd: '2026-01-31',
    state: 'active',
    completedAt: null,
    ...overrides,
  };
}

export function createSpin(overrides) {
  const metadata = createMetadata('spin');
  return {
    ...metadata,
    dongCode: LOCATIONS.yeonnam.dongCode,
    spunBy: USER_ID,
    spunAt: metadata.createdAt,
    saved: false,
    ...overrides,
  };
}

export const RECORD_FACTORIES = {
  places: createPlace,
  expenses: createExpense,
  settlements: createSettlement,
  anniversaries: createAnniversary,
  missions: createMission,
  spins: createSpin,
};
