import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost.js';
import { useAccount } from '../contexts/SessionContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { PreferenceCleanup } from '../screens/signIn/PreferenceCleanup.js';
import { SignInScreen } from '../screens/signIn/SignInScreen.js';
import { ReminderCleanup } from '../screens/together/ReminderCleanup.js';
import { AccountStack } from './AccountStack.js';

export function RootNavigator({ stackOptions }) {
  const account = useAccount();
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  if (!account) {
    return (
      <>
        <SignInScreen />
        <ReminderCleanup />
        <PreferenceCleanup />
      </>
    );
  }
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <OverlayHost>
        <AccountStack stackOptions={stackOptions} />
      </OverlayHost>
    </NavigationContainer>
  );
}
