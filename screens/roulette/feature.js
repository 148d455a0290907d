import { RouletteScreen } from './RouletteScreen.js';
import { SpinHistoryScreen } from './SpinHistoryScreen.js';

export const screens = [
  // On iOS 26 a swipe anywhere goes back by default, which would take over a flick of the wheel.
  { name: 'Roulette', component: RouletteScreen, options: { fullScreenGestureEnabled: false } },
  { name: 'SpinHistory', component: SpinHistoryScreen },
];
