import { createStore } from 'zustand/vanilla';

/** Returns a connectivity adapter whose state a test sets with `setOnline`. */
export function createFakeConnectivity(isInitiallyOnline = true) {
  const store = createStore(() => isInitiallyOnline);
  return {
    setOnline: (isOnline) => store.setState(isOnline),
    subscribe(onChange) {
      onChange(store.getState());
      return store.subscribe(onChange);
    },
  };
}
