import './map.css';
import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { toCoordinate } from '../../../utils/mapRegion.js';
import { getFrame, getLocationAt } from './camera.js';
import { DokdoDot } from './DokdoDot.js';
import { LabelLayer } from './LabelLayer.js';
import { LandLayer } from './LandLayer.js';
import { MarkerLayerContext, UserLocationMarker } from './overlays.js';
import { useCamera } from './useCamera.js';
import { usePressHandlers } from './usePressHandlers.js';

/** The props of react-native-maps' MapView that the app uses, over the bundled boundaries. */
export function MapView({
  ref,
  style,
  testID,
  onPress,
  onLongPress,
  onMarkerPress,
  showsUserLocation,
  children,
  ...cameraProps
}) {
  const { isDark } = useTheme();
  const elementRef = useRef(null);
  const [markerElement, setMarkerElement] = useState(null);
  const [markerLocations, setMarkerLocations] = useState([]);
  const { view, animateToRegion } = useCamera(elementRef, cameraProps);
  useImperativeHandle(ref, () => ({ animateToRegion }));

  function createPressEvent(pixel) {
    return { nativeEvent: { coordinate: toCoordinate(getLocationAt(view.camera, pixel)) } };
  }

  const pressHandlers = usePressHandlers({
    onPress: (pixel) => onPress?.(createPressEvent(pixel)),
    onLongPress: (pixel) => onLongPress?.(createPressEvent(pixel)),
  });

  return (
    <View style={style}>
      <div
        ref={elementRef}
        className={isDark ? 'map map-dark' : 'map'}
        data-testid={testID}
        {...pressHandlers}
      >
        {view && (
          <svg aria-hidden>
            <g transform={view.camera.toString()}>
              <LandLayer view={view} />
              <MarkerLayerContext
                value={{
                  camera: view.camera,
                  element: markerElement,
                  onMarkerPress,
                  setMarkerLocations,
                }}
              >
                {children}
                {showsUserLocation && <UserLocationMarker />}
              </MarkerLayerContext>
            </g>
            <DokdoDot camera={view.camera} />
            <LabelLayer
              view={view}
              frame={getFrame(view.size, cameraProps.mapPadding)}
              markerLocations={markerLocations}
            />
          </svg>
        )}
        <div ref={setMarkerElement} />
      </div>
    </View>
  );
}
