import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { PausableAccountState } from '../contexts/SessionContext.js';
import { LedgerScreen } from '../screens/ledger/LedgerScreen.js';
import { MapScreen } from '../screens/map/MapScreen.js';
import { PlacesScreen } from '../screens/places/PlacesScreen.js';
import { TogetherScreen } from '../screens/together/TogetherScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

function PausableTab({ name, children }) {
  const isSelected = useNavigationState(({ routes, index }) => routes[index].name === name);
  return <PausableAccountState isPaused={!isSelected}>{children}</PausableAccountState>;
}

// Tabs stay mounted, so each would otherwise recompute on every save. Map is not paused, because
// useShowOnMap needs its selection to resolve in the first render.
function renderPausableTab({ route, children }) {
  return <PausableTab name={route.name}>{children}</PausableTab>;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Places" component={PlacesScreen} layout={renderPausableTab} />
      <Tab.Screen name="Ledger" component={LedgerScreen} layout={renderPausableTab} />
      <Tab.Screen name="Together" component={TogetherScreen} layout={renderPausableTab} />
    </Tab.Navigator>
  );
}
