import { zip } from 'es-toolkit/array';
import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** The AsyncStorage methods that the app calls, over IndexedDB; localStorage holds only 5 MB. */
export const storage = {
  getAllKeys: () => keys(),
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  multiGet: async (requestedKeys) => zip(requestedKeys, await getMany(requestedKeys)),
  multiSet: (pairs) => setMany(pairs),
  multiRemove: (removedKeys) => delMany(removedKeys),
};
