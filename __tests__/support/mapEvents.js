// Sends the Map tab's MapView the events that react-native-maps would.
import { fireEvent, screen } from '@testing-library/react-native';
import { createRegionAround, toCoordinate } from '../../utils/mapRegion.js';
import { advanceTime } from './renderApp.js';

export async function fireMapEvent(eventName, payload) {
  fireEvent(screen.getByTestId('territory-map'), eventName, payload);
  await advanceTime();
}

export function pressMap(location, action) {
  return fireMapEvent('press', { nativeEvent: { action, coordinate: toCoordinate(location) } });
}

export function longPressMap(location) {
  return fireMapEvent('longPress', { nativeEvent: { coordinate: toCoordinate(location) } });
}

export function pressMarker(label) {
  const { identifier } = screen.getByLabelText(label).props;
  return fireMapEvent('markerPress', { nativeEvent: { id: identifier } });
}

export function moveMap(location, spanDegrees) {
  return fireMapEvent('regionChangeComplete', createRegionAround(location, spanDegrees));
}
