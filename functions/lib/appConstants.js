// functions/ is deployed on its own, so it repeats these constants of the app. A test compares them.
export const FUNCTIONS_REGION = 'asia-northeast3';
export const MAX_NICKNAME_LENGTH = 20;
export const DELETED_RETENTION_DAYS = 30;
export const INVITE_CODE_LENGTH = 6;
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const COLLECTIONS = [
  'places',
  'expenses',
  'settlements',
  'anniversaries',
  'missions',
  'spins',
];
