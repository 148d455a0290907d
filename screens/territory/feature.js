import { AreaProgressScreen } from './AreaProgressScreen.js';
import { TerritoryScreen } from './TerritoryScreen.js';

export const screens = [
  { name: 'Territory', component: TerritoryScreen },
  { name: 'AreaProgress', component: AreaProgressScreen },
];
