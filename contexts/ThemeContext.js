import { memoize } from 'es-toolkit/function';
import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme.js';
import { useAdapters } from './AdaptersContext.js';
import { usePreference } from './PreferencesContext.js';

export const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }) {
  const { appearance } = useAdapters();
  const systemScheme = useColorScheme();
  const [preference] = usePreference('theme');
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    appearance.setTheme(preference);
  }, [appearance, preference]);

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that yields `buildStyles(theme)` as a StyleSheet, created once per theme. */
export function createThemedStyles(buildStyles) {
  const getStyles = memoize((theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
