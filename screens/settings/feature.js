import { AboutScreen } from './AboutScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const screens = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'About', component: AboutScreen },
];
