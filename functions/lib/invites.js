import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from './appConstants.js';
import { INVITE_LIFETIME_MS } from './limits.js';
import { invites, readDocument } from './references.js';

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Resolves with the `{ inviteCode, inviteExpiresAt }` of a new invite, without writing it. */
export async function prepareInvite(transaction) {
  const inviteCode = generateInviteCode();
  if (await readDocument(transaction, invites.doc(inviteCode))) {
    return prepareInvite(transaction);
  }
  return { inviteCode, inviteExpiresAt: Date.now() + INVITE_LIFETIME_MS };
}

export function createInvite(transaction, coupleId, { inviteCode, inviteExpiresAt }) {
  transaction.create(invites.doc(inviteCode), {
    coupleId,
    expiresAt: inviteExpiresAt,
    usedBy: null,
  });
}

/** `couple` may be null. */
export function hasActiveInvite(couple) {
  return Boolean(couple?.inviteCode) && couple.inviteExpiresAt > Date.now();
}

/** An expired invite is left to the purge, after which its code may belong to another couple. */
export function revokeInvite(transaction, couple) {
  if (hasActiveInvite(couple)) {
    transaction.delete(invites.doc(couple.inviteCode));
  }
}
