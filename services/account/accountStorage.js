import { chunk } from 'es-toolkit/array';
import { STORAGE_KEY_PREFIX } from '../../constants/storage.js';
import { splitDocumentPath } from '../../domain/documentPaths.js';
import { parseJsonOrNull } from '../../utils/json.js';

// AsyncStorage's multiGet deduplicates its keys with indexOf, which is quadratic in their number.
const READ_BATCH_SIZE = 200;
const ENTRY_STATUSES = ['synced', 'pending', 'failed'];

function isEntry(value) {
  return typeof value?.document?.id === 'string' && ENTRY_STATUSES.includes(value.status);
}

function isCursor(value) {
  return Number.isFinite(value?.syncedAtMs) && Number.isFinite(value.checkedAtMs);
}

function filterByPrefix(keys, prefix) {
  return keys.filter((key) => key.startsWith(prefix));
}

function getCollectionPath(path) {
  return splitDocumentPath(path).collectionPath;
}

/** Returns the part of `storage` that holds the entries and download cursors of one user. */
export function createAccountStorage(storage, userId) {
  const accountPrefix = `${STORAGE_KEY_PREFIX}${userId}:`;
  const entryPrefix = `${accountPrefix}entry:`;
  const cursorPrefix = `${accountPrefix}cursor:`;

  /** Returns a Map of path to value, and the paths whose value is not JSON or fails `isValid`. */
  async function readValues(keys, prefix, isValid) {
    const values = new Map();
    const unreadablePaths = [];
    for (const batchKeys of chunk(filterByPrefix(keys, prefix), READ_BATCH_SIZE)) {
      const pairs = await storage.multiGet(batchKeys);
      pairs.forEach(([key, json]) => {
        const path = key.slice(prefix.length);
        const value = parseJsonOrNull(json);
        if (isValid(value)) {
          values.set(path, value);
        } else {
          unreadablePaths.push(path);
        }
      });
    }
    return { values, unreadablePaths };
  }

  // AsyncStorage rejects an empty list, here and in multiSet.
  async function removeKeys(keys) {
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }

  /** Stores a Map of path to value; a null value removes its path. Removals come last. */
  async function writeValues(prefix, valuesByPath) {
    const pairs = [];
    const removedKeys = [];
    valuesByPath.forEach((value, path) => {
      if (value) {
        pairs.push([prefix + path, JSON.stringify(value)]);
      } else {
        removedKeys.push(prefix + path);
      }
    });
    if (pairs.length > 0) {
      await storage.multiSet(pairs);
    }
    await removeKeys(removedKeys);
  }

  /** Omits unreadable entries and their collections' cursors, so that they download again. */
  async function readAll() {
    const keys = await storage.getAllKeys();
    const { values: entries, unreadablePaths } = await readValues(keys, entryPrefix, isEntry);
    const { values: cursors } = await readValues(keys, cursorPrefix, isCursor);
    unreadablePaths.forEach((path) => cursors.delete(getCollectionPath(path)));
    return { entries, cursors, unreadablePaths };
  }

  // Here and below, cursors go first: one that outlived its entries would hide them from downloads.
  async function removeUnreadableEntries(paths) {
    await removeKeys([...new Set(paths.map((path) => cursorPrefix + getCollectionPath(path)))]);
    await removeKeys(paths.map((path) => entryPrefix + path));
  }

  async function eraseAllExcept(keptPaths) {
    const keys = await storage.getAllKeys();
    const keptKeys = new Set(keptPaths.map((path) => entryPrefix + path));
    await removeKeys(filterByPrefix(keys, cursorPrefix));
    await removeKeys(filterByPrefix(keys, accountPrefix).filter((key) => !keptKeys.has(key)));
  }

  return {
    readAll,
    removeUnreadableEntries,
    eraseAllExcept,
    writeEntries: (entriesByPath) => writeValues(entryPrefix, entriesByPath),
    writeCursors: (cursorsByPath) => writeValues(cursorPrefix, cursorsByPath),
  };
}
