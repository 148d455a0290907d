import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LedgerScreen } from '../screens/ledger/LedgerScreen.js';
import { MapScreen } from '../screens/map/MapScreen.js';
import { PlacesScreen } from '../screens/places/PlacesScreen.js';
import { TogetherScreen } from '../screens/together/TogetherScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Ledger" component={LedgerScreen} />
      <Tab.Screen name="Together" component={TogetherScreen} />
    </Tab.Navigator>
  );
}
