import Banknote from 'lucide-react-native/icons/banknote';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { ListCard, ListRow, SectionHeader, TabScreen } from '@/components';
import { useMembership } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { TrialBanner } from '@/screens/shared';

const LEAD_LINKS = [
  {
    icon: Users,
    route: 'Crew',
    subtitle: 'Roles, rates and reliability',
    title: 'Crew',
  },
] as const;

const OWNER_LINKS = [
  ...LEAD_LINKS,
  {
    icon: MapPin,
    route: 'Locations',
    subtitle: 'Venue pins and radius',
    title: 'Locations',
  },
  {
    icon: WandSparkles,
    route: 'AutoStaff',
    subtitle: 'Fill next month’s seats',
    title: 'Auto-staff',
  },
  {
    icon: Banknote,
    route: 'Payroll',
    subtitle: 'Hours and pay by period',
    title: 'Payroll',
  },
  {
    icon: ChartColumn,
    route: 'Reports',
    subtitle: 'Revenue, labor and profit',
    title: 'Reports',
  },
] as const;

const PERSONAL_LINKS = [
  {
    icon: CalendarCheck,
    route: 'Availability',
    subtitle: 'When you can work',
    title: 'Availability',
  },
  {
    icon: Clock,
    route: 'Hours',
    subtitle: 'Your time and pay',
    title: 'Hours',
  },
  {
    icon: Settings,
    route: 'Settings',
    subtitle: 'Profile and preferences',
    title: 'Settings',
  },
] as const;

type Link = (typeof OWNER_LINKS | typeof PERSONAL_LINKS)[number];

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const { organizationName, role } = useMembership();

  function renderLink({ route, ...rowProps }: Link): ReactElement {
    return (
      <ListRow
        {...rowProps}
        key={route}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <TabScreen subtitle={organizationName} title="More">
      <TrialBanner />
      <SectionHeader title="Manage" variant="overline" />
      <ListCard>
        {(role === 'owner' ? OWNER_LINKS : LEAD_LINKS).map((link) =>
          renderLink(link),
        )}
      </ListCard>
      <SectionHeader title="You" variant="overline" />
      <ListCard>{PERSONAL_LINKS.map((link) => renderLink(link))}</ListCard>
    </TabScreen>
  );
}
