import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { FUNCTION_OPTIONS } from './functionOptions.js';

/** Defines a callable that runs `handler(userId, input)` for a signed-in user with valid input. */
export function defineCallable(inputSchema, handler) {
  return onCall(FUNCTION_OPTIONS, async (request) => {
    if (!request.auth) {
      throw new HttpsError('unauthenticated', 'request.auth is required');
    }
    const input = inputSchema.safeParse(request.data);
    if (!input.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(input.error));
    }
    return handler(request.auth.uid, input.data);
  });
}
