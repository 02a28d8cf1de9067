import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ExpensesScreen } from '@/features/expenses/screens/ExpensesScreen';
import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import type { TabParams } from '@/features/routes';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { TripsScreen } from '@/features/trips/screens/TripsScreen';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  const { hasSidebar } = useWindowLayout();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Expenses" component={ExpensesScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
