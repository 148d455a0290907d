import * as backup from '../screens/backup/feature.js';
import * as ledger from '../screens/ledger/feature.js';
import * as map from '../screens/map/feature.js';
import * as michelin from '../screens/michelin/feature.js';
import * as missions from '../screens/missions/feature.js';
import * as places from '../screens/places/feature.js';
import * as roulette from '../screens/roulette/feature.js';
import * as settings from '../screens/settings/feature.js';
import * as sync from '../screens/sync/feature.js';
import * as territory from '../screens/territory/feature.js';
import * as together from '../screens/together/feature.js';

const FEATURES = [
  backup,
  ledger,
  map,
  michelin,
  missions,
  places,
  roulette,
  settings,
  sync,
  territory,
  together,
];

/** The `{ name, component, options }` of every stack screen that needs a couple. */
export const COUPLE_SCREENS = FEATURES.flatMap(({ screens = [] }) => screens);

/** Components that stay mounted while the user has a couple, to react to its changes. */
export const COUPLE_OBSERVERS = FEATURES.flatMap(({ observers = [] }) => observers);
