import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { toCoordinate } from '../../utils/mapRegion.js';

// Apple's map ignores `anchor` and centres a marker by default.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Centres `children` on a point, in a box of `size` that also holds their shadow. Android rasterizes
 * the box once after layout, so a marker needs a new key to change its appearance.
 */
export function MapMarker({ id, lat, lng, label, size = SIZES.touchTarget, zIndex, children }) {
  const { Marker } = useAdapters().maps;
  const [isLaidOut, setIsLaidOut] = useState(false);

  return (
    <Marker
      identifier={id}
      coordinate={toCoordinate({ lat, lng })}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={!isLaidOut}
      accessibilityLabel={label}
    >
      <View
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={[styles.box, { width: size, height: size }]}
      >
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
