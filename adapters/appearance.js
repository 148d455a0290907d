import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `system`, `light` or `dark` to native UI: dialogs, share sheets and text menus. */
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
