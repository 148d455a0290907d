// The stored shape of every record. firestore.rules enforces the same fields and ranges.
import { z } from 'zod';
import {
  MAX_EXPENSE_KRW,
  MAX_MEMO_LENGTH,
  MAX_MISSION_TARGET,
  MAX_NOTE_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_REMIND_DAYS_BEFORE,
  MAX_SETTLEMENT_KRW,
  MAX_STARS,
  MAX_TITLE_LENGTH,
} from '../constants/limits.js';
import {
  GRADES,
  MISSION_TYPES,
  PLACE_CATEGORIES,
  PLACE_STATUSES,
  SPLIT_TYPES,
} from '../constants/records.js';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dongCodeSchema,
  epochMillisecondsSchema,
  idSchema,
  regionCodeSchema,
} from './fieldSchemas.js';

const metadataFields = {
  id: idSchema,
  coupleId: idSchema,
  createdAt: epochMillisecondsSchema,
  updatedAt: epochMillisecondsSchema,
  updatedBy: idSchema,
  deleted: z.boolean(),
};

const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'common:validation.titleRequired');

export const placeFields = {
  name: createRequiredTextSchema(MAX_PLACE_NAME_LENGTH, 'common:validation.nameRequired'),
  category: z.enum(PLACE_CATEGORIES),
  status: z.enum(PLACE_STATUSES),
  // A visit converted to a wish keeps grade, stars and visitedAt; screens hide them.
  grade: z.enum(GRADES).nullable(),
  stars: z.int().min(1).max(MAX_STARS).nullable(),
  visitedAt: calendarDateSchema.nullable(),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  dongCode: dongCodeSchema.nullable(),
  regionCode: regionCodeSchema.nullable(),
  // Shared by every visit to the same venue.
  venueId: idSchema,
  michelinId: idSchema.nullable(),
  wasWish: z.boolean(),
  // True for a wish that stands for a whole dong, whose coordinates are only an interior point.
  isWishArea: z.boolean(),
  createdBy: idSchema,
};

export const expenseFields = {
  amountKrw: z.int().min(1).max(MAX_EXPENSE_KRW),
  paidBy: idSchema,
  // Null while the payer is solo; it then stands for the future partner.
  counterpartyId: idSchema.nullable(),
  splitType: z.enum(SPLIT_TYPES),
  customShareOfPayer: z.int().min(0).nullable(),
  placeId: idSchema.nullable(),
  date: calendarDateSchema,
  memo: createOptionalTextSchema(MAX_MEMO_LENGTH),
};

const settlementFields = {
  fromUser: idSchema,
  toUser: idSchema,
  amountKrw: z.int().min(1).max(MAX_SETTLEMENT_KRW),
  previousSettlementId: idSchema.nullable(),
};

export const anniversaryFields = {
  title: titleSchema,
  date: calendarDateSchema,
  repeatsYearly: z.boolean(),
  remindDaysBefore: z.int().min(0).max(MAX_REMIND_DAYS_BEFORE).nullable(),
};

export const missionFields = {
  title: titleSchema,
  // Lets each partner read a built-in mission's title in their own language.
  templateId: idSchema.nullable(),
  type: z.enum(MISSION_TYPES),
  target: z.int().min(1).max(MAX_MISSION_TARGET),
  progress: z.int().min(0).max(MAX_MISSION_TARGET),
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema,
  // `expired` is derived from the period and never stored.
  state: z.enum(['active', 'completed']),
  completedAt: epochMillisecondsSchema.nullable(),
};

const spinFields = {
  dongCode: dongCodeSchema,
  spunBy: idSchema,
  spunAt: epochMillisecondsSchema,
  saved: z.boolean(),
};

function createRecordSchema(fields) {
  return z.object({ ...metadataFields, ...fields });
}

function hasValidCustomShare({ splitType, customShareOfPayer, amountKrw }) {
  return splitType === 'custom'
    ? customShareOfPayer !== null && customShareOfPayer <= amountKrw
    : customShareOfPayer === null;
}

/** Maps each collection name to the schema of its records. */
export const RECORD_SCHEMAS = {
  places: createRecordSchema(placeFields).refine(
    (place) => place.status === 'wish' || place.visitedAt !== null,
    { path: ['visitedAt'], message: 'visitedAt is required when status is visited' },
  ),
  expenses: createRecordSchema(expenseFields)
    .refine(hasValidCustomShare, {
      path: ['customShareOfPayer'],
      message: 'customShareOfPayer must be 0 to amountKrw when splitType is custom, otherwise null',
    })
    .refine((expense) => expense.counterpartyId !== expense.paidBy, {
      path: ['counterpartyId'],
      message: 'counterpartyId must differ from paidBy',
    }),
  settlements: createRecordSchema(settlementFields).refine(
    (settlement) => settlement.fromUser !== settlement.toUser,
    { path: ['toUser'], message: 'toUser must differ from fromUser' },
  ),
  anniversaries: createRecordSchema(anniversaryFields),
  missions: createRecordSchema(missionFields)
    .refine((mission) => mission.periodStart <= mission.periodEnd, {
      path: ['periodEnd'],
      message: 'periodEnd must not precede periodStart',
    })
    .refine((mission) => (mission.state === 'completed') === (mission.completedAt !== null), {
      path: ['completedAt'],
      message: 'completedAt must be set if and only if state is completed',
    }),
  spins: createRecordSchema(spinFields),
};
