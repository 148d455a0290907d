import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCallable } from './lib/defineCallable.js';
import { firestore } from './lib/firebaseAdmin.js';

const inputSchema = z.object({
  nickname: z
    .string()
    .normalize('NFC')
    .trim()
    .refine((text) => text.length >= 1 && text.length <= 20, 'length must be 1 to 20'),
  startDate: z.iso.date(),
  shouldCreateInvite: z.literal(false),
});

/** Creates the caller's profile and one-member couple. A repeated call returns the same couple. */
export const createCouple = defineCallable(inputSchema, (userId, { nickname, startDate }) =>
  firestore.runTransaction(async (transaction) => {
    const userReference = firestore.doc(`users/${userId}`);
    const user = (await transaction.get(userReference)).data();
    if (user) {
      return { coupleId: user.coupleId };
    }

    const coupleReference = firestore.collection('couples').doc();
    const metadata = {
      createdAt: Date.now(),
      updatedAt: 0,
      updatedBy: userId,
      syncedAt: FieldValue.serverTimestamp(),
    };
    transaction.create(coupleReference, {
      ...metadata,
      id: coupleReference.id,
      memberIds: [userId],
      startDate,
      inviteCode: null,
      inviteExpiresAt: null,
    });
    transaction.create(userReference, {
      ...metadata,
      id: userId,
      authProviderId: userId,
      nickname,
      coupleId: coupleReference.id,
      mergedFromCoupleId: null,
    });
    return { coupleId: coupleReference.id };
  }),
);
