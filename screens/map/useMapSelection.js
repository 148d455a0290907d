import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useAccountState } from '../../contexts/SessionContext.js';
import { getSelectionRegion, resolveSelection } from '../../domain/map/selection.js';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton.js';
import { useVenues } from '../../hooks/useRecords.js';
import { selectRecordsById } from '../../services/account/selectors.js';

/**
 * Returns `[selection, setTarget]`. The target lives in the route's params, where useShowOnMap sets
 * it from other screens; only those requests call `moveCamera`.
 */
export function useMapSelection(moveCamera) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { target, shouldMoveCamera } = useRoute().params ?? {};
  const placesById = useAccountState((state) => selectRecordsById(state, 'places'));
  const venues = useVenues();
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
  useAndroidBackButton(() => setTarget(null), isFocused && selection !== null);

  return [selection, setTarget];
}
