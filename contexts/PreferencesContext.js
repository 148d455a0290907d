import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';

/** Holds the store from services/preferences.js. */
export const PreferencesContext = createContext(null);

/** Returns `[value, setValue]` for a preference that this phone remembers. */
export function usePreference(name) {
  const store = use(PreferencesContext);
  const value = useStore(store, (preferences) => preferences[name]);
  const setValue = useCallback((nextValue) => store.setState({ [name]: nextValue }), [store, name]);
  return [value, setValue];
}
