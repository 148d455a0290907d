import { z } from 'zod';
import { calendarDateSchema, nicknameSchema } from './fieldSchemas.js';
import { inviteCodeSchema } from './inviteCode.js';

/** Validates only the fields that the Pairing screen shows in the form's `mode`. */
export const inviteFormSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('create'), nickname: nicknameSchema, startDate: calendarDateSchema }),
  z.object({ mode: z.literal('join'), nickname: nicknameSchema, code: inviteCodeSchema }),
]);

/** Returns `displayName`, or else its first word, if that is a valid nickname; otherwise null. */
export function suggestNickname(displayName) {
  const [firstWord] = displayName.trim().split(/\s+/);
  const result = [displayName, firstWord]
    .map((candidate) => nicknameSchema.safeParse(candidate))
    .find(({ success }) => success);
  return result?.data ?? null;
}
