import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AccessDeniedScreen,
  ActivateScreen,
  RequestAccessScreen,
  RequestRolesScreen,
  SignInScreen,
} from '../components/access';
import { ToastHost } from '../components/ui';
import { NAVIGATION_THEME, SCREEN_OPTIONS, Stack } from './Stack';

interface AccessNavigatorProps {
  isSignedIn: boolean;
}

/** The only screens that exist without entitlement. */
export function AccessNavigator({
  isSignedIn,
}: AccessNavigatorProps): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="AccessDenied" component={AccessDeniedScreen} />
            <Stack.Screen name="RequestRoles" component={RequestRolesScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen
              name="RequestAccess"
              component={RequestAccessScreen}
            />
            <Stack.Screen name="Activate" component={ActivateScreen} />
          </>
        )}
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}
