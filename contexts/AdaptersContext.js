import { createContext, use } from 'react';

/** Holds the adapters that the entry point passed to App. */
export const AdaptersContext = createContext(null);

export function useAdapters() {
  return use(AdaptersContext);
}
