import { AnniversariesScreen } from './AnniversariesScreen.js';
import { AnniversaryFormScreen } from './AnniversaryFormScreen.js';
import { ReminderObserver } from './ReminderObserver.js';

export const screens = [
  { name: 'Anniversaries', component: AnniversariesScreen },
  { name: 'AnniversaryForm', component: AnniversaryFormScreen },
];

export const observers = [ReminderObserver];
