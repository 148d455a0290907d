// Field rules shared by records and forms. An error message is a translation key, optionally
// followed by `|` and the limit that the translation interpolates.
import { maxTime } from 'date-fns/constants';
import { z } from 'zod';
import { MAX_ID_LENGTH, MAX_NICKNAME_LENGTH } from '../constants/limits.js';
import { normalizeText } from '../utils/text.js';

/** Returns a schema that normalizes text and accepts 0 to `maxLength` UTF-16 code units. */
export function createOptionalTextSchema(maxLength) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => text.length <= maxLength, `common:validation.tooLong|${maxLength}`);
}

/** Returns a schema that normalizes text and accepts 1 to `maxLength` UTF-16 code units. */
export function createRequiredTextSchema(maxLength, emptyMessage = 'common:validation.required') {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

export const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[\w-]+$/);
export const calendarDateSchema = z.iso.date('common:validation.dateRequired');
export const epochMillisecondsSchema = z.int().min(0).max(maxTime);
export const dongCodeSchema = z.string().regex(/^\d{8}$/);
export const regionCodeSchema = z.string().regex(/^\d{2}$/);
export const nicknameSchema = createRequiredTextSchema(
  MAX_NICKNAME_LENGTH,
  'common:validation.nicknameRequired',
);
