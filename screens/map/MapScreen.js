import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { AreaSheet } from '../../components/areas/AreaSheet.js';
import { LocationProblemNotice } from '../../components/places/LocationProblemNotice.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { getArea } from '../../domain/areas/areaCatalog.js';
import { findPressedAreaCode } from '../../domain/map/areaOverlays.js';
import { findExpansionRegion } from '../../domain/map/pinClusters.js';
import { getPinTarget } from '../../domain/map/pins.js';
import { getLayerRegion } from '../../domain/map/viewport.js';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { AreaCard } from './AreaCard.js';
import { MapCanvas } from './MapCanvas.js';
import { MapControls } from './MapControls.js';
import { MapHeader } from './MapHeader.js';
import { PinCard } from './PinCard.js';
import { PinListSheet } from './PinListSheet.js';
import { useMapCamera } from './useMapCamera.js';
import { useMapSelection } from './useMapSelection.js';
import { useMyLocation } from './useMyLocation.js';

/** A component of its own, so that a change of focus does not render the whole screen. */
function FocusedBackHandler({ onBack }) {
  useAndroidBackButton(onBack, useIsFocused());
  return null;
}

export function MapScreen() {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const [layer, setLayer] = usePreference('mapLayer');
  const { viewport, moveCamera, revealAboveCard, cameraProps } = useMapCamera(layer);
  const [selection, setTarget] = useMapSelection(moveCamera);
  const { showMyLocation, isLocating, hasLocated, problem, clearProblem } =
    useMyLocation(moveCamera);
  const [areaSheetProps, setAreaSheetProps] = useState(null);
  const [listedPins, setListedPins] = useState(null);

  function changeLayer(nextLayer) {
    setLayer(nextLayer);
    setTarget(null);
    moveCamera(getLayerRegion(nextLayer));
  }

  /** A press dismisses what is open; with nothing open, it opens the pressed area. */
  function handleLocationPress(mapLocation) {
    if (selection || problem) {
      setTarget(null);
      clearProblem();
      return;
    }
    const areaCode = findPressedAreaCode(mapLocation, { layer, zoom: viewport.zoom });
    setAreaSheetProps(areaCode && { areaCode, mapLocation });
  }

  function selectPin(pin) {
    clearProblem();
    setTarget(getPinTarget(pin));
    revealAboveCard(pin);
  }

  function expandCluster(pins) {
    const region = findExpansionRegion(pins, viewport.zoom);
    if (region) {
      moveCamera(region);
    } else {
      setListedPins(pins);
    }
  }

  function openSelectedArea() {
    const { areaCode, landmark } = selection;
    setAreaSheetProps({ areaCode, mapLocation: landmark ?? getArea(areaCode) });
  }

  return (
    <View style={styles.screen}>
      <MapCanvas
        layer={layer}
        viewport={viewport}
        selection={selection}
        showsUserLocation={hasLocated}
        onPressLocation={handleLocationPress}
        onPressPin={selectPin}
        onPressCluster={expandCluster}
        {...cameraProps}
      />
      <MapHeader layer={layer} onLayerChange={changeLayer} />
      <View style={[styles.footer, { paddingBottom }]}>
        <LocationProblemNotice problem={problem} onRetry={showMyLocation} style={styles.notice} />
        {!selection && (
          <MapControls
            hasNotice={problem !== null}
            isLocating={isLocating}
            onLocate={showMyLocation}
          />
        )}
        {selection?.pin && <PinCard key={selection.pin.id} pin={selection.pin} />}
        {selection && !selection.pin && <AreaCard {...selection} onPress={openSelectedArea} />}
      </View>
      {selection && <FocusedBackHandler onBack={() => setTarget(null)} />}
      {areaSheetProps && <AreaSheet {...areaSheetProps} onClose={() => setAreaSheetProps(null)} />}
      {listedPins && (
        <PinListSheet pins={listedPins} onSelect={selectPin} onClose={() => setListedPins(null)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  screen: { flex: 1 },
  footer: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    bottom: 0,
    gap: 10,
    pointerEvents: 'box-none',
  },
  notice: { borderRadius: RADII.field, boxShadow: shadows.floating },
}));
