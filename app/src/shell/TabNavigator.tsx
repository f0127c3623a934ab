import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParams } from '../routes';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PricesScreen } from '../screens/prices/PricesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Prices" component={PricesScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Watchlist" component={WatchlistScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
