import { DuplicateWishObserver } from './DuplicateWishObserver.js';
import { MichelinComparisonScreen } from './MichelinComparisonScreen.js';
import { MichelinEntryScreen } from './MichelinEntryScreen.js';

export const screens = [
  { name: 'MichelinEntry', component: MichelinEntryScreen },
  { name: 'MichelinComparison', component: MichelinComparisonScreen },
];

export const observers = [DuplicateWishObserver];
