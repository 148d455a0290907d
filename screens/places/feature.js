import { LocationPickerScreen } from '../placeForm/LocationPickerScreen.js';
import { PlaceFormScreen } from '../placeForm/PlaceFormScreen.js';
import { PlaceDetailScreen } from './PlaceDetailScreen.js';

export const screens = [
  { name: 'PlaceDetail', component: PlaceDetailScreen },
  { name: 'PlaceForm', component: PlaceFormScreen, options: { animation: 'slide_from_bottom' } },
  // Since iOS 26 the back swipe starts anywhere by default, where it would compete with the map.
  {
    name: 'LocationPicker',
    component: LocationPickerScreen,
    options: { fullScreenGestureEnabled: false },
  },
];
