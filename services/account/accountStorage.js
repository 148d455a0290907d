import { attempt } from 'es-toolkit/util';
import { STORAGE_KEY_PREFIX } from '../../constants/storage.js';
import { parseDocumentPath } from '../../domain/documentPaths.js';

/** Returns the part of `storage` that holds the entries and download cursors of one user. */
export function createAccountStorage(storage, userId) {
  const accountPrefix = `${STORAGE_KEY_PREFIX}${userId}:`;
  const entryPrefix = `${accountPrefix}entry:`;
  const cursorPrefix = `${accountPrefix}cursor:`;

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Returns a Map of path to value. The value is null when its JSON is unreadable. */
  async function readValues(prefix) {
    const pairs = await storage.multiGet(await listKeys(prefix));
    return new Map(
      pairs.map(([key, json]) => {
        const [, value] = attempt(() => JSON.parse(json));
        return [key.slice(prefix.length), value];
      }),
    );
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
    // AsyncStorage rejects an empty list.
    if (pairs.length > 0) {
      await storage.multiSet(pairs);
    }
    if (removedKeys.length > 0) {
      await storage.multiRemove(removedKeys);
    }
  }

  /** Skips unreadable entries and resets their collections' cursors, so they download again. */
  async function readAll() {
    const [entries, cursors] = await Promise.all([
      readValues(entryPrefix),
      readValues(cursorPrefix),
    ]);
    let unreadableCount = 0;
    entries.forEach((entry, path) => {
      if (!entry?.document?.id) {
        unreadableCount += 1;
        entries.delete(path);
        cursors.delete(parseDocumentPath(path).collectionPath);
      }
    });
    return { entries, cursors, unreadableCount };
  }

  /** Removes cursors first: a cursor that outlived its entries would hide them from a download. */
  async function eraseAll() {
    for (const prefix of [cursorPrefix, accountPrefix]) {
      const keys = await listKeys(prefix);
      await writeValues('', new Map(keys.map((key) => [key, null])));
    }
  }

  return {
    readAll,
    eraseAll,
    writeEntries: (entriesByPath) => writeValues(entryPrefix, entriesByPath),
    writeCursors: (cursorsByPath) => writeValues(cursorPrefix, cursorsByPath),
  };
}
