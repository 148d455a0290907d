import { randomUUID } from 'node:crypto';

/** Returns a test login that no other test uses. Its id becomes the user id once it is seeded. */
export function createLogin(name) {
  return { id: randomUUID(), name };
}
