import { useAccountState } from '../../contexts/SessionContext.js';
import { isInNewDong } from '../../domain/places/placeClaims.js';
import { getVisitNumber } from '../../domain/places/placeList.js';
import { selectClaims, selectVenues } from '../../services/account/selectors.js';

/** Returns `{ isNewDong, visitNumber }`. Both are primitives, so other places re-render no row. */
export function usePlaceHighlights(place) {
  return {
    isNewDong: useAccountState((state) => isInNewDong(selectClaims(state), place)),
    visitNumber: useAccountState((state) => getVisitNumber(selectVenues(state), place)),
  };
}
