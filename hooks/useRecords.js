import { useAccountState } from '../contexts/SessionContext.js';
import {
  selectClaims,
  selectRecords,
  selectRecordsById,
  selectVenues,
} from '../services/account/selectors.js';

/** Returns the records of `collection` that are not deleted. The array is shared: copy to sort. */
export function useRecords(collection) {
  return useAccountState((state) => selectRecords(state, collection));
}

/** Returns one record, or null when it is unknown or deleted. */
export function useRecord(collection, id) {
  const record = useAccountState((state) => selectRecordsById(state, collection).get(id));
  return record && !record.deleted ? record : null;
}

/** Returns the result of domain/claims.js for the couple's places. */
export function useClaims() {
  return useAccountState(selectClaims);
}

/** Returns the result of domain/venues.js for the couple's places. */
export function useVenues() {
  return useAccountState(selectVenues);
}
