import { z } from 'zod';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, MAX_NICKNAME_LENGTH } from './appConstants.js';

export const nicknameSchema = z
  .string()
  .normalize('NFC')
  .trim()
  .refine(
    (text) => text.length >= 1 && text.length <= MAX_NICKNAME_LENGTH,
    `length must be 1 to ${MAX_NICKNAME_LENGTH} UTF-16 code units`,
  );

export const inviteCodeSchema = z
  .string()
  .regex(new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`));

export const earlierRecordsSchema = z.enum(['bring', 'startFresh']).nullish();
