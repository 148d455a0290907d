import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

export const INVITE_CODE_LENGTH = 6;
/** Omits 0, O, 1 and I, which look alike. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const CODE_SOURCE = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}`;
const WHOLE_CODE_PATTERN = new RegExp(`^${CODE_SOURCE}$`);
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b${CODE_SOURCE}\\b`, 'g');

export const inviteCodeSchema = z
  .string()
  .length(INVITE_CODE_LENGTH, `pairing:validation.codeIncomplete|${INVITE_CODE_LENGTH}`)
  .regex(WHOLE_CODE_PATTERN, 'pairing:validation.codeAmbiguous');

function keepAlphanumerics(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/**
 * Returns the code that `text` spells, or the one in an invitation message, or null. Inside a
 * message only upper case counts, as "places" is a valid code too, and an invitation ends with its code.
 */
function findInviteCode(text) {
  const alphanumerics = keepAlphanumerics(text);
  if (WHOLE_CODE_PATTERN.test(alphanumerics)) {
    return alphanumerics;
  }
  return text.match(EMBEDDED_CODE_PATTERN)?.at(-1) ?? null;
}

/** Returns the code field's value after its text changed. A pasted code replaces `previousValue`. */
export function parseInviteCodeInput(text, previousValue) {
  const insertedText = text.startsWith(previousValue) ? text.slice(previousValue.length) : text;
  return findInviteCode(insertedText) ?? keepAlphanumerics(text).slice(0, INVITE_CODE_LENGTH);
}

/** Returns the whole minutes until `expiresAtMs`: at least 1 while a code is valid, then 0. */
export function computeRemainingMinutes(expiresAtMs, nowMs) {
  const remainingMs = expiresAtMs - nowMs;
  return remainingMs > 0 ? Math.max(1, Math.floor(remainingMs / millisecondsInMinute)) : 0;
}
