import { useMemo } from 'react';
import { summarizeAreaVisits } from '../domain/territory/areaSummary.js';
import { useRecords } from './useRecords.js';

/** Returns the result of summarizeAreaVisits for the couple's places. */
export function useAreaVisits(areaCode) {
  const places = useRecords('places');
  return useMemo(() => summarizeAreaVisits(places, areaCode), [places, areaCode]);
}
