import { use, useEffect } from 'react';
import { PreferencesContext } from '../../contexts/PreferencesContext.js';
import { DEFAULT_ACCOUNT_PREFERENCES } from '../../services/preferences.js';

/** Resets the preferences of the previous account; mounted while the user is signed out. */
export function PreferenceCleanup() {
  const preferenceStore = use(PreferencesContext);

  useEffect(() => {
    preferenceStore.setState(DEFAULT_ACCOUNT_PREFERENCES);
  }, [preferenceStore]);
  return null;
}
