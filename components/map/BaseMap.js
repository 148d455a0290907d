import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { EmptyState } from '../layout/EmptyState.js';

/** A flat, north-up MapView that fills its parent. Takes the props of react-native-maps. */
export function BaseMap(props) {
  const { t } = useTranslation();
  const { MapView, isAvailable } = useAdapters().maps;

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
      // Google's map has no dependable dark style inside Korea.
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { justifyContent: 'center' },
});
