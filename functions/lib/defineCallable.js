import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { auth } from './firebaseAdmin.js';

export const REGION = 'asia-northeast3';

// An ID token outlives its account by up to an hour, and callables do not check for that.
async function doesAccountExist(userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.length > 0;
}

/** Defines a callable that runs `handler(userId, input)` for a signed-in user with valid input. */
export function defineCallable(inputSchema, handler) {
  return onCall({ region: REGION }, async (request) => {
    if (!request.auth || !(await doesAccountExist(request.auth.uid))) {
      throw new HttpsError('unauthenticated', 'request.auth must identify an existing account');
    }
    const input = inputSchema.safeParse(request.data);
    if (!input.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(input.error));
    }
    return handler(request.auth.uid, input.data);
  });
}
