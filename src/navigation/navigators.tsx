import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { usePushRegistration } from '@/hooks/account';
import { LiveUpdatesProvider } from '@/hooks/live';
import { useMembership } from '@/hooks/session';

import {
  AUTH_ROUTES,
  getRoutes,
  getStackNames,
  getTabNames,
  ONBOARDING_ROUTES,
} from './routes';
import { TabBar } from './TabBar';
import type { ScreenName } from './types';

const Stack = createNativeStackNavigator<ParamListBase>();
const Tab = createBottomTabNavigator<ParamListBase>();

// Each screen draws its own header.
const SCREEN_OPTIONS = { headerShown: false };

function renderStackScreens(names: readonly ScreenName[]): ReactElement[] {
  return getRoutes(names).map(({ component, name }) => (
    <Stack.Screen component={component} key={name} name={name} />
  ));
}

export function AuthNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {renderStackScreens(AUTH_ROUTES)}
    </Stack.Navigator>
  );
}

export function OnboardingNavigator({
  hasInvite,
}: {
  hasInvite: boolean;
}): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={hasInvite ? 'AcceptInvite' : 'CreateOrganization'}
      screenOptions={SCREEN_OPTIONS}
    >
      {renderStackScreens(ONBOARDING_ROUTES)}
    </Stack.Navigator>
  );
}

function TabNavigator(): ReactElement {
  const { role } = useMembership();
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      {getRoutes(getTabNames(role)).map(({ component, name }) => (
        <Tab.Screen component={component} key={name} name={name} />
      ))}
    </Tab.Navigator>
  );
}

export function MemberNavigator(): ReactElement {
  const { role } = useMembership();
  usePushRegistration();
  return (
    <LiveUpdatesProvider>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen component={TabNavigator} name="Tabs" />
        {/* A change of role closes the screens that the former role had open. */}
        <Stack.Group navigationKey={role}>
          {renderStackScreens(getStackNames(role))}
        </Stack.Group>
      </Stack.Navigator>
    </LiveUpdatesProvider>
  );
}
