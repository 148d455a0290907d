import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { STORAGE_KEY_PREFIX } from '../constants/storage.js';

/** These describe the signed-in account, so signing out resets them. */
export const DEFAULT_ACCOUNT_PREFERENCES = {
  /** The due reminders that have had their toast, and those whose card the user has closed. */
  announcedReminderIds: [],
  dismissedReminderIds: [],
  /** The `{ userId, coupleId, partnerId }` that this phone last showed. */
  seenMembership: null,
};

const DEFAULT_PREFERENCES = {
  /** `system`, `en` or `ko`. */
  language: 'system',
  /** `system`, `light` or `dark`. */
  theme: 'system',
  /** `seoul` or `korea`. */
  mapLayer: 'seoul',
  showsMichelinPins: false,
  remindsMilestones: true,
  remindsAnniversaries: true,
  ...DEFAULT_ACCOUNT_PREFERENCES,
};

/** Resolves with this phone's preference store. Unreadable preferences are reported and reset. */
export async function loadPreferenceStore({ storage, reportError }) {
  const store = createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: `${STORAGE_KEY_PREFIX}preferences`,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value).catch(reportError),
      })),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => error && reportError(error),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
