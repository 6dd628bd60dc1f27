import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import {
  MembershipContext,
  useMe,
  useSelectOrganization,
} from '@/hooks/session';
import { LaunchErrorScreen } from '@/screens/Launch/LaunchErrorScreen';
import { LaunchScreen } from '@/screens/Launch/LaunchScreen';
import { useAppSelector } from '@/store';

import {
  AuthNavigator,
  MemberNavigator,
  OnboardingNavigator,
} from './navigators';
import type { RootNavigationRef } from './types';
import { useAccessChangeToast } from './useAccessChangeToast';
import { useNavigationTheme } from './useNavigationTheme';

interface Props {
  navigationRef?: RootNavigationRef;
}

const NEW_ORGANIZATION_STATE: InitialState = {
  index: 1,
  routes: [{ name: 'Tabs' }, { name: 'Locations' }],
};

function ThemedContainer({
  children,
  initialState,
  navigationRef,
}: Props & { children: ReactNode; initialState?: InitialState }): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer
      initialState={initialState}
      ref={navigationRef}
      theme={theme}
    >
      {children}
    </NavigationContainer>
  );
}

function SignedInNavigator({ navigationRef }: Props): ReactElement {
  const {
    data: me,
    error,
    isFetching,
    refetch,
  } = useMe({ refetchOnMount: 'always' });
  const organizationId = useAppSelector(
    (state) => state.session.organizationId,
  );
  const isNewOrganization = useAppSelector(
    (state) => state.session.isNewOrganization,
  );
  const selectOrganization = useSelectOrganization();

  const membership = me?.memberships.find(
    (candidate) => candidate.organizationId === organizationId,
  );
  useAccessChangeToast(membership);
  // After sign-in or a deactivation, the selected organization is none of the user's.
  const fallbackOrganizationId =
    membership || isFetching ? undefined : me?.memberships[0]?.organizationId;
  useEffect(() => {
    if (fallbackOrganizationId !== undefined) {
      selectOrganization(fallbackOrganizationId);
    }
  }, [fallbackOrganizationId, selectOrganization]);

  if (membership) {
    return (
      <MembershipContext value={membership}>
        <ThemedContainer
          initialState={isNewOrganization ? NEW_ORGANIZATION_STATE : undefined}
          navigationRef={navigationRef}
        >
          <MemberNavigator />
        </ThemedContainer>
      </MembershipContext>
    );
  }
  if (me?.memberships.length === 0) {
    return (
      <ThemedContainer navigationRef={navigationRef}>
        <OnboardingNavigator hasInvite={me.invites.length > 0} />
      </ThemedContainer>
    );
  }
  return error && !me && !isFetching ? (
    <LaunchErrorScreen error={error} onRetry={() => void refetch()} />
  ) : (
    <LaunchScreen />
  );
}

export function RootNavigator({ navigationRef }: Props): ReactElement {
  const isSignedIn = useAppSelector(
    (state) => state.session.status === 'signedIn',
  );
  return isSignedIn ? (
    <SignedInNavigator navigationRef={navigationRef} />
  ) : (
    <ThemedContainer navigationRef={navigationRef}>
      <AuthNavigator />
    </ThemedContainer>
  );
}
