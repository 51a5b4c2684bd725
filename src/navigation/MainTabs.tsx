import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { MainTabBar } from '../components/common/MainTabBar';
import { CardsScreen } from '../screens/cards/CardsScreen';
import { OutlookScreen } from '../screens/outlook/OutlookScreen';
import type { TabRoutes } from '../types/routes';
import { AccountsNavigator } from './AccountsNavigator';
import { MoreNavigator } from './MoreNavigator';
import { SCREEN_OPTIONS } from './screenOptions';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <MainTabBar {...props} />;
}

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tabs.Screen name="AccountsTab" getComponent={() => AccountsNavigator} />
      <Tabs.Screen name="OutlookTab" getComponent={() => OutlookScreen} />
      <Tabs.Screen name="CardsTab" getComponent={() => CardsScreen} />
      <Tabs.Screen name="MoreTab" getComponent={() => MoreNavigator} />
    </Tabs.Navigator>
  );
}
