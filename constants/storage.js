/** Starts every AsyncStorage key. A change to a stored format needs a new version and a migration. */
export const STORAGE_KEY_PREFIX = 'duri:v1:';
