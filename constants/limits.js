// Text lengths are UTF-16 code units after NFC normalization, as firestore.rules counts them.
export const MAX_NICKNAME_LENGTH = 20;
export const MAX_PLACE_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MEMO_LENGTH = 100;
export const MAX_TITLE_LENGTH = 40;
export const MAX_ID_LENGTH = 128;

export const MAX_STARS = 5;
export const MAX_EXPENSE_KRW = 10_000_000;
/** A settlement can cover many expenses, so its limit exceeds MAX_EXPENSE_KRW. */
export const MAX_SETTLEMENT_KRW = 1_000_000_000_000;
export const MAX_REMIND_DAYS_BEFORE = 30;
export const MAX_MISSION_TARGET = 100;

export const DELETED_RETENTION_DAYS = 30;
