import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BaseMap } from '../../components/map/BaseMap.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { fromCoordinate } from '../../utils/mapRegion.js';
import { AreaOverlays, SelectedAreaOutline } from './AreaOverlays.js';
import { MAP_HEADER_HEIGHT } from './MapHeader.js';
import { PinOverlays } from './PinOverlays.js';
import { useMarkers } from './useMarkers.js';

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
  const top = useSafeAreaInsets().top + MAP_HEADER_HEIGHT;
  const bottom = useBottomInset();
  const markers = useMarkers(viewport, selection?.pin?.id);

  function handlePress({ nativeEvent }) {
    // A marker's press event bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPressLocation(fromCoordinate(nativeEvent.coordinate));
    }
  }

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
      mapPadding={{ top, right: 0, bottom, left: 0 }}
      onPress={handlePress}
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
