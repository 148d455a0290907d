import { MissionDetailScreen } from './MissionDetailScreen.js';
import { MissionFormScreen } from './MissionFormScreen.js';
import { MissionObserver } from './MissionObserver.js';
import { MissionsScreen } from './MissionsScreen.js';

export const screens = [
  { name: 'Missions', component: MissionsScreen },
  { name: 'MissionDetail', component: MissionDetailScreen },
  { name: 'MissionForm', component: MissionFormScreen },
];

export const observers = [MissionObserver];
