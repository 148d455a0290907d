import { Platform } from 'react-native';
import { LIGHT_THEME } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';

/** Returns the theme of the street map. Google's has no dependable dark style inside Korea. */
export function useMapTheme() {
  const theme = useTheme();
  return Platform.OS === 'android' ? LIGHT_THEME : theme;
}
