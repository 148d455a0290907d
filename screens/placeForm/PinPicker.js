import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AreaTile } from '../../components/areas/AreaOutline.js';
import { Button } from '../../components/base/Button.js';
import { IconButton } from '../../components/base/IconButton.js';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { BaseMap } from '../../components/map/BaseMap.js';
import { LocationProblemNotice } from '../../components/places/LocationProblemNotice.js';
import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { resolveArea } from '../../domain/areas/resolveArea.js';
import { getLocationRegion } from '../../domain/places/pickerRegion.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useCurrentLocation } from '../../hooks/useCurrentLocation.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';
import { fromCoordinate } from '../../utils/mapRegion.js';
import { SelectedAreaOutline } from '../map/AreaOverlays.js';
import { CenterPin } from './CenterPin.js';
import { ClaimHint } from './ClaimHint.js';

const MOVE_DURATION_MS = 250;

/**
 * Lies below the map, not over it. That keeps the map's legal notice visible, and keeps the map out
 * of the safe area inset, which would move the centre of Apple's region away from the pin.
 */
function PinFooter({ location, status, onConfirm }) {
  const { t } = useTranslation('placeForm');
  const { formatPlaceArea } = useFormatPlace();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.md;
  const area = resolveArea(location);

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <ListRow
        aria-live="polite"
        leading={area.dongCode ? <AreaTile areaCode={area.dongCode} /> : <IconTile icon="earth" />}
        title={formatPlaceArea(area)}
      >
        <ClaimHint area={area} status={status} />
      </ListRow>
      <Button label={t('picker.confirm')} onPress={() => onConfirm(location)} />
    </View>
  );
}

/** A map that moves beneath a fixed pin. `region` is where it last came to rest. */
export function PinPicker({ region, category, status, onRegionSettled, onConfirm }) {
  const { t } = useTranslation('placeForm');
  const isMapAvailable = useAdapters().maps.isAvailable;
  const styles = useStyles();
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const { requestLocation, isLocating, problem, clearProblem } = useCurrentLocation();
  const mapRef = useRef(null);
  // Followed during a move too, so that confirming a gliding map takes what is under the pin.
  const [pinLocation, setPinLocation] = useState(() => fromCoordinate(region));
  const [isFixApproximate, setIsFixApproximate] = useState(false);
  const settledDongCode = resolveArea(fromCoordinate(region)).dongCode;

  function settleRegion(nextRegion) {
    clearProblem();
    setPinLocation(fromCoordinate(nextRegion));
    onRegionSettled(nextRegion);
  }

  function moveToRegion(nextRegion) {
    settleRegion(nextRegion);
    mapRef.current?.animateToRegion(nextRegion, moveDurationMs);
  }

  async function moveToCurrentLocation() {
    const location = await requestLocation();
    setIsFixApproximate(Boolean(location?.isApproximate));
    if (location) {
      moveToRegion(getLocationRegion(location));
    }
  }

  return (
    <>
      <View style={styles.map}>
        <BaseMap
          ref={mapRef}
          testID="pin-map"
          initialRegion={region}
          onRegionChange={(nextRegion) => setPinLocation(fromCoordinate(nextRegion))}
          onRegionChangeComplete={settleRegion}
          onPress={({ nativeEvent }) => moveToRegion({ ...region, ...nativeEvent.coordinate })}
        >
          {settledDongCode && <SelectedAreaOutline areaCode={settledDongCode} />}
        </BaseMap>
        {isMapAvailable && <CenterPin category={category} isWish={status === 'wish'} />}
        <View style={styles.topControls}>
          {problem || isFixApproximate ? (
            <LocationProblemNotice
              problem={problem ?? 'approximate'}
              onRetry={moveToCurrentLocation}
            />
          ) : (
            <IconButton
              variant="floating"
              icon="locate"
              label={t('location.useCurrent')}
              disabled={isLocating}
              onPress={moveToCurrentLocation}
              style={styles.locateButton}
            />
          )}
        </View>
      </View>
      <PinFooter location={pinLocation} status={status} onConfirm={onConfirm} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1 },
  topControls: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.page,
    right: SPACING.page,
    pointerEvents: 'box-none',
  },
  locateButton: { alignSelf: 'flex-end' },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
