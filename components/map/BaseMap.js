import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { EmptyState } from '../layout/EmptyState.js';
import { useMapTheme } from './useMapTheme.js';

// These events of the map's children bubble to its onPress. On iOS every polygon sends one.
const CHILD_PRESS_ACTIONS = ['marker-press', 'polygon-press'];

/** A flat, north-up MapView that fills its parent. Takes the props of react-native-maps. */
export function BaseMap({ onPress, ...props }) {
  const { t } = useTranslation();
  const { MapView, isAvailable } = useAdapters().maps;
  const { isDark } = useMapTheme();

  function handlePress(event) {
    if (!CHILD_PRESS_ACTIONS.includes(event.nativeEvent.action)) {
      onPress(event);
    }
  }

  if (!isAvailable) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.fallback]}>
        <EmptyState
          icon="map"
          title={t('mapUnavailable.title')}
          message={t('mapUnavailable.message')}
        />
      </View>
    );
  }
  return (
    <MapView
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      // Google would otherwise report no press on the label of a shop or a station.
      poiClickEnabled={false}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { justifyContent: 'center' },
});
