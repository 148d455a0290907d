import { STORAGE_KEY_PREFIX } from '../constants/storage.js';
import { parseJsonOrNull } from '../utils/json.js';

/**
 * Loads this phone's record of the missions that it has celebrated. The record restarts at `nowMs`
 * when it is missing or unreadable, or when `membershipKey` changes. Earlier completions are history
 * (downloaded by a new phone, restored from a backup or brought by a partner) and are skipped.
 */
export async function openCelebrationLog({ storage, userId, membershipKey, nowMs }) {
  // The account's prefix makes sign-out erase this key.
  const storageKey = `${STORAGE_KEY_PREFIX}${userId}:missionCelebrations`;
  const storedLog = parseJsonOrNull(await storage.getItem(storageKey));
  const isCurrent = storedLog?.membershipKey === membershipKey;
  const log = isCurrent ? storedLog : { membershipKey, startedAtMs: nowMs, missionIds: [] };
  const saveLog = () => storage.setItem(storageKey, JSON.stringify(log));

  if (!isCurrent) {
    await saveLog();
  }

  /** Resolves with the stored `missions` that are due a celebration, each of them only once. */
  async function takeUncelebrated(missions) {
    const dueMissions = missions.filter(
      ({ id, state, completedAt }) =>
        state === 'completed' && completedAt >= log.startedAtMs && !log.missionIds.includes(id),
    );
    if (dueMissions.length > 0) {
      log.missionIds.push(...dueMissions.map(({ id }) => id));
      await saveLog();
    }
    return dueMissions;
  }

  return { takeUncelebrated };
}
