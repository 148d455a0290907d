/** The Firestore collections under a couple. One code path stores and syncs all of them. */
export const COLLECTIONS = [
  'places',
  'expenses',
  'settlements',
  'anniversaries',
  'missions',
  'spins',
];

export const PLACE_CATEGORIES = ['restaurant', 'cafe', 'bar', 'activity', 'travel', 'other'];
export const PLACE_STATUSES = ['visited', 'wish'];
/** Ordered from best to worst. */
export const GRADES = ['S', 'A', 'B', 'C'];
export const SPLIT_TYPES = ['half', 'payerOnly', 'custom'];
export const MISSION_TYPES = ['newDongs', 'newRegions', 'visits', 'wishCompleted', 'custom'];
