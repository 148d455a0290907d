import { HttpsError } from 'firebase-functions/https';

/** Maps each reason that the app explains to the user to its status code and log message. */
export const REFUSALS = {
  notFound: ['not-found', 'code matches no invite'],
  expired: ['failed-precondition', 'the invite for code has expired'],
  used: ['failed-precondition', 'the invite for code has been used'],
  full: ['failed-precondition', 'the couple for code is full'],
  ownCode: ['failed-precondition', 'code belongs to the couple of the caller'],
  alreadyPaired: ['failed-precondition', 'the caller already has a partner'],
  tooManyAttempts: ['resource-exhausted', 'the caller reached the hourly limit of failed joins'],
  choiceRequired: ['failed-precondition', 'earlierRecords must be bring or startFresh'],
  accountDeleted: ['unauthenticated', 'request.auth identifies a deleted account'],
};

export function createRefusal(reason) {
  const [statusCode, message] = REFUSALS[reason];
  return new HttpsError(statusCode, message, { reason });
}
