import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccountState } from '../contexts/SessionContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { PairingScreen } from '../screens/pairing/PairingScreen.js';
import { PartnerChangeObserver } from '../screens/pairing/PartnerChangeObserver.js';
import { AccountLoadingScreen } from '../screens/signIn/AccountLoadingScreen.js';
import { ReminderCleanup } from '../screens/together/ReminderCleanup.js';
import { selectCouple } from '../services/account/selectors.js';
import { COUPLE_OBSERVERS, COUPLE_SCREENS } from './features.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

export function AccountStack({ stackOptions }) {
  const { colors } = useTheme();
  const coupleId = useAccountState((state) => selectCouple(state)?.id);
  const hasCheckedProfile = useAccountState((state) => state.hasCheckedProfile);
  const screenOptions = {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    ...stackOptions,
  };

  if (!coupleId && !hasCheckedProfile) {
    return <AccountLoadingScreen />;
  }
  return (
    <>
      <Stack.Navigator screenOptions={screenOptions}>
        {coupleId && (
          // The key closes every screen of the previous couple when the user joins or leaves one.
          <Stack.Group navigationKey={coupleId}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {COUPLE_SCREENS.map((screen) => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </Stack.Group>
        )}
        <Stack.Screen name="Pairing" component={PairingScreen} />
      </Stack.Navigator>
      <PartnerChangeObserver />
      {coupleId &&
        COUPLE_OBSERVERS.map((Observer, index) => <Observer key={`${coupleId}-${index}`} />)}
      {!coupleId && <ReminderCleanup />}
    </>
  );
}
