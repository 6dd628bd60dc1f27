import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogOut from 'lucide-react-native/icons/log-out';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  SectionHeader,
  StaleDataBanner,
  TabScreen,
} from '@/components';
import { useMe, useMembership, useSignOut } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { usePlatformServices } from '@/platform';
import { TrialBanner } from '@/screens/shared';
import { formatIdentifier } from '@/utils';

import { NotificationsRow } from './NotificationsRow';
import { OrganizationSwitcher } from './OrganizationSwitcher';
import { PlanRow } from './PlanRow';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const meQuery = useMe();
  const { displayName, memberId, role } = useMembership();
  const signOut = useSignOut();
  const { geolocation } = usePlatformServices();
  const isOwner = role === 'owner';

  return (
    <TabScreen onRefresh={meQuery.refetch} title="Settings">
      <StaleDataBanner query={meQuery} />
      <TrialBanner />
      <ListCard>
        <ListRow
          accessibilityLabel={`Profile, ${displayName}`}
          leading={<Avatar name={displayName} />}
          onPress={() => navigation.navigate('Profile')}
          subtitle={formatIdentifier(
            meQuery.data?.identifiers[0]?.identifier ?? '',
          )}
          title={displayName}
        />
        <ListRow
          icon={Gauge}
          onPress={() => navigation.navigate('Reliability', { memberId })}
          title="My reliability"
        />
      </ListCard>

      <SectionHeader title="Organization" variant="overline" />
      <ListCard>
        <OrganizationSwitcher />
        {isOwner && <PlanRow />}
        {isOwner && (
          <ListRow
            icon={SlidersHorizontal}
            onPress={() => navigation.navigate('OrganizationSettings')}
            subtitle="Time zone and setup time"
            title="Organization settings"
          />
        )}
        {isOwner && (
          <ListRow
            icon={KeyRound}
            onPress={() => navigation.navigate('ImportSettings')}
            subtitle="For your booking software"
            title="Booking import key"
          />
        )}
      </ListCard>

      <SectionHeader title="Preferences" variant="overline" />
      <ListCard>
        <NotificationsRow />
        <ListRow
          icon={CalendarSync}
          onPress={() => navigation.navigate('CalendarFeed')}
          subtitle="Your shifts, in your calendar"
          title="Calendar sync"
        />
        <ListRow
          icon={LocateFixed}
          onPress={() => void geolocation.openSettings()}
          subtitle="Read only when you tap"
          title="Location access"
        />
        <ThemeRow />
      </ListCard>

      <Button
        icon={LogOut}
        label="Sign out"
        onPress={signOut}
        variant="secondary"
      />
    </TabScreen>
  );
}
