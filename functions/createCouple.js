import { z } from 'zod';
import { changeMembership } from './lib/changeMembership.js';
import { isPaired, shouldStartFresh } from './lib/coupleRules.js';
import { defineCallable } from './lib/defineCallable.js';
import { earlierRecordsSchema, nicknameSchema } from './lib/inputSchemas.js';
import { createInvite, hasActiveInvite, prepareInvite, revokeInvite } from './lib/invites.js';
import {
  createProfile,
  createSoloCouple,
  moveProfile,
  softDeleteCouple,
  updateCouple,
} from './lib/membershipWrites.js';
import { createRefusal } from './lib/refusals.js';

const inputSchema = z.object({
  nickname: nicknameSchema,
  startDate: z.iso.date(),
  shouldCreateInvite: z.boolean().default(true),
  earlierRecords: earlierRecordsSchema,
});

function createFirstCouple(transaction, { userId, nickname, startDate }, invite) {
  const coupleId = createSoloCouple(transaction, userId, { startDate, ...invite });
  createProfile(transaction, userId, { nickname, coupleId });
  return coupleId;
}

function replaceCouple(transaction, couple, { userId, startDate }, invite) {
  revokeInvite(transaction, couple);
  softDeleteCouple(transaction, couple);
  const coupleId = createSoloCouple(transaction, userId, { startDate, ...invite });
  moveProfile(transaction, userId, { coupleId });
  return coupleId;
}

function startSolo(transaction, couple, request) {
  return { coupleId: couple?.id ?? createFirstCouple(transaction, request) };
}

async function invitePartner(transaction, couple, request) {
  if (isPaired(couple)) {
    throw createRefusal('alreadyPaired');
  }
  const isStartingFresh = shouldStartFresh(couple, request.earlierRecords);
  if (!isStartingFresh && hasActiveInvite(couple)) {
    const { id, inviteCode, inviteExpiresAt } = couple;
    return { coupleId: id, inviteCode, inviteExpiresAt };
  }

  const invite = await prepareInvite(transaction);
  let coupleId;
  if (!couple) {
    coupleId = createFirstCouple(transaction, request, invite);
  } else if (isStartingFresh) {
    coupleId = replaceCouple(transaction, couple, request, invite);
  } else {
    coupleId = couple.id;
    updateCouple(transaction, coupleId, invite);
  }
  createInvite(transaction, coupleId, invite);
  return { coupleId, ...invite };
}

/**
 * Gives the caller a profile, a couple and, with `shouldCreateInvite`, an active invite. Whichever
 * of them exists is kept, so a repeated call returns the same result, and `nickname` and `startDate`
 * apply only to a new profile and a new couple.
 */
export const createCouple = defineCallable(inputSchema, (userId, input) => {
  const applyChange = input.shouldCreateInvite ? invitePartner : startSolo;
  return changeMembership(userId, (transaction, couple) =>
    applyChange(transaction, couple, { userId, ...input }),
  );
});
