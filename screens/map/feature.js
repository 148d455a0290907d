import { MapSearchScreen } from './MapSearchScreen.js';

export const screens = [
  { name: 'MapSearch', component: MapSearchScreen, options: { animation: 'fade' } },
];
