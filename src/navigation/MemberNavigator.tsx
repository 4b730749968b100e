import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useContext, useState, type ReactElement } from 'react';
import { hasRole } from '../../domain';
import { IntradayScreen } from '../components/balances';
import { InboxScreen } from '../components/inbox';
import { PaymentDetailScreen, PaymentFormScreen } from '../components/payments';
import { SearchScreen } from '../components/search';
import { ChangePasswordScreen, DevicesScreen } from '../components/settings';
import { LockContext } from '../components/ui';
import {
  AddUserScreen,
  UserDetailScreen,
  UserRequestScreen,
} from '../components/users';
import { useMember } from '../hooks/useMember';
import { NAVIGATION_THEME, SCREEN_OPTIONS, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { usePendingLink } from './usePendingLink';

export function MemberNavigator(): ReactElement {
  const { user } = useMember();
  const { recordActivity } = useContext(LockContext);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  usePendingLink(isReady ? navigationRef : null);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
      // A screen reader navigates without touches.
      onStateChange={recordActivity}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
        <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
        <Stack.Screen name="Intraday" component={IntradayScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        {hasRole(user, 'administrator') && (
          <>
            <Stack.Screen name="UserRequest" component={UserRequestScreen} />
            <Stack.Screen name="UserDetail" component={UserDetailScreen} />
            <Stack.Screen name="AddUser" component={AddUserScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
