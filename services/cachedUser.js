// Firebase can take 60 s to restore its user on a poor connection, so the app remembers who it was.
import { STORAGE_KEY_PREFIX } from '../constants/storage.js';
import { parseJsonOrNull } from '../utils/json.js';

const USER_KEY = `${STORAGE_KEY_PREFIX}user`;

/** Resolves with `{ userId, displayName }`, or with null when the value is missing or unreadable. */
export async function readCachedUser({ storage, reportError }) {
  const json = await storage.getItem(USER_KEY);
  if (json === null) {
    return null;
  }
  const user = parseJsonOrNull(json);
  if (typeof user?.userId !== 'string') {
    reportError(new Error(`skipped the unreadable value of ${USER_KEY}`));
    return null;
  }
  return user;
}

/** A failure, such as a full disk, only makes the next launch wait for Firebase. */
export function writeCachedUser({ storage, reportError }, user) {
  return storage.setItem(USER_KEY, JSON.stringify(user)).catch(reportError);
}

export function removeCachedUser({ storage }) {
  return storage.multiRemove([USER_KEY]);
}
