import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ExportsScreen } from '../screens/exports/ExportsScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Exports" component={ExportsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
