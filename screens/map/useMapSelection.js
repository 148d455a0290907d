import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useAccountState } from '../../contexts/SessionContext.js';
import { getSelectionRegion, resolveSelection } from '../../domain/map/selection.js';
import { selectRecordsById, selectVenues } from '../../services/account/selectors.js';

/**
 * Returns `[selection, setTarget]`. The target lives in the route's params, where useShowOnMap sets
 * it from other screens; only those requests call `moveCamera`.
 */
export function useMapSelection(moveCamera) {
  const navigation = useNavigation();
  const { target, shouldMoveCamera } = useRoute().params ?? {};
  // Without a target, a change to the places must not render the whole screen.
  const placesById = useAccountState((state) => target && selectRecordsById(state, 'places'));
  const venues = useAccountState((state) => target && selectVenues(state));
  const selection = useMemo(
    () => resolveSelection(target, { placesById, venues }),
    [target, placesById, venues],
  );

  function setTarget(nextTarget) {
    navigation.setParams({ target: nextTarget, shouldMoveCamera: false });
  }

  const revealSelection = useEffectEvent(() => {
    if (selection && shouldMoveCamera) {
      moveCamera(getSelectionRegion(selection));
    }
  });
  useEffect(() => revealSelection(), [target]);

  return [selection, setTarget];
}
