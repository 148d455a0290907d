import { FailedUploadsObserver } from './FailedUploadsObserver.js';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen.js';
import { ReplacedEditsObserver } from './ReplacedEditsObserver.js';
import { SyncStatusScreen } from './SyncStatusScreen.js';

export const screens = [
  { name: 'SyncStatus', component: SyncStatusScreen },
  { name: 'RecentlyDeleted', component: RecentlyDeletedScreen },
];

export const observers = [FailedUploadsObserver, ReplacedEditsObserver];
