import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BaseMap } from '../../components/map/BaseMap.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { fromCoordinate } from '../../utils/mapRegion.js';
import { AreaOverlays, SelectedAreaOutline } from './AreaOverlays.js';
import { MAP_HEADER_HEIGHT } from './MapHeader.js';
import { PinOverlays } from './PinOverlays.js';
import { useMarkers } from './useMarkers.js';

/** Returns the edges of the map that the header and the tab bar cover. */
function useMapPadding() {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // On iOS mapPadding sets layoutMargins, to which UIKit adds the safe area.
  return Platform.OS === 'ios'
    ? { top: MAP_HEADER_HEIGHT, right: 0, bottom: bottomInset - insets.bottom, left: 0 }
    : { top: insets.top + MAP_HEADER_HEIGHT, right: 0, bottom: bottomInset, left: 0 };
}

/** The street map with the couple's territory and pins. Other props go to the MapView. */
export function MapCanvas({
  layer,
  viewport,
  selection,
  onPressLocation,
  onPressPin,
  onPressCluster,
  ...mapProps
}) {
  const navigation = useNavigation();
  const { playSelection } = useHaptics();
  const mapPadding = useMapPadding();
  const markers = useMarkers(viewport, selection?.pin);

  function handleMarkerPress({ nativeEvent }) {
    const marker = markers.find(({ id }) => id === nativeEvent.id);
    if (marker?.pinCount) {
      onPressCluster(marker.listPins());
    } else if (marker) {
      onPressPin(marker);
    }
  }

  function handleLongPress({ nativeEvent }) {
    playSelection();
    navigation.navigate('PlaceForm', { initialValues: fromCoordinate(nativeEvent.coordinate) });
  }

  return (
    <BaseMap
      testID="territory-map"
      mapPadding={mapPadding}
      onPress={({ nativeEvent }) => onPressLocation(fromCoordinate(nativeEvent.coordinate))}
      onMarkerPress={handleMarkerPress}
      onLongPress={handleLongPress}
      {...mapProps}
    >
      <AreaOverlays layer={layer} viewport={viewport} />
      {selection?.areaCode && <SelectedAreaOutline areaCode={selection.areaCode} />}
      <PinOverlays markers={markers} selection={selection} />
    </BaseMap>
  );
}
