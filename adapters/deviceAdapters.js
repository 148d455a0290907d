import AsyncStorage from '@react-native-async-storage/async-storage';
import { appearance } from './appearance.js';
import { connectivity } from './connectivity.js';
import { DatePicker } from './DatePicker.js';
import { location } from './location.js';
import { maps } from './maps.js';
import { notifications } from './notifications.js';
import { sharing } from './sharing.js';

/** The native adapters that need no project settings. */
export const deviceAdapters = {
  appearance,
  connectivity,
  DatePicker,
  location,
  maps,
  notifications,
  sharing,
  storage: AsyncStorage,
};
