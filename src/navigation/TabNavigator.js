import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CatalogueScreen } from '../screens/Catalogue/CatalogueScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { FarmsScreen } from '../screens/Farms/FarmsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name={ROUTES.Home} component={HomeScreen} />
      <Tabs.Screen name={ROUTES.Dashboard} component={DashboardScreen} />
      <Tabs.Screen name={ROUTES.Catalogue} component={CatalogueScreen} />
      <Tabs.Screen name={ROUTES.Farms} component={FarmsScreen} />
      <Tabs.Screen name={ROUTES.Settings} component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
