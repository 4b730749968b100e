import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { hasRole } from '../../domain';
import { BalancesScreen } from '../components/balances';
import { DashboardScreen } from '../components/dashboard';
import { PaymentListScreen } from '../components/payments';
import { SettingsScreen } from '../components/settings';
import { UsersScreen } from '../components/users';
import { useIsTablet } from '../hooks/useIsTablet';
import { useMember } from '../hooks/useMember';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { user } = useMember();
  const isTablet = useIsTablet();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
      }}
    >
      {isTablet && <Tab.Screen name="Home" component={DashboardScreen} />}
      <Tab.Screen name="Payments" component={PaymentListScreen} />
      <Tab.Screen name="Balances" component={BalancesScreen} />
      {hasRole(user, 'administrator') && (
        <Tab.Screen name="Users" component={UsersScreen} />
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
