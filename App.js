import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import pretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import pretendardSemiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from './contexts/AdaptersContext.js';
import { LanguageProvider } from './contexts/LanguageContext.js';
import { OverlayProvider } from './contexts/OverlayContext.js';
import { PreferencesContext } from './contexts/PreferencesContext.js';
import { SessionProvider } from './contexts/SessionContext.js';
import { ThemeProvider } from './contexts/ThemeContext.js';
import { TodayProvider } from './contexts/TodayContext.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { ErrorBoundary } from './screens/error/ErrorBoundary.js';
import { loadPreferenceStore } from './services/preferences.js';

const FONT_SOURCES = {
  ...Ionicons.font,
  'Pretendard-Regular': pretendardRegular,
  'Pretendard-SemiBold': pretendardSemiBold,
  'Pretendard-Bold': pretendardBold,
};

// RootNavigator hides the splash screen once the first screen is ready.
SplashScreen.preventAutoHideAsync();

/** Returns the preference store once it and the fonts have loaded, and null until then. */
function useLaunchResources(adapters) {
  const [preferenceStore, setPreferenceStore] = useState(null);

  useEffect(() => {
    const { reportError } = adapters.crashReporter;
    Promise.all([
      loadPreferenceStore({ storage: adapters.storage, reportError }),
      loadFonts(FONT_SOURCES).catch(reportError),
    ]).then(([store]) => setPreferenceStore(store));
  }, [adapters]);

  return preferenceStore;
}

/** An entry point may replace the source of safe-area insets and add stack screen options. */
export function App({ adapters, InsetsProvider = SafeAreaProvider, stackOptions }) {
  const preferenceStore = useLaunchResources(adapters);
  if (!preferenceStore) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <InsetsProvider>
        <AdaptersContext value={adapters}>
          <PreferencesContext value={preferenceStore}>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary reportError={adapters.crashReporter.reportError}>
                  <TodayProvider>
                    <SessionProvider>
                      <OverlayProvider>
                        <RootNavigator stackOptions={stackOptions} />
                      </OverlayProvider>
                    </SessionProvider>
                  </TodayProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </PreferencesContext>
        </AdaptersContext>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}
