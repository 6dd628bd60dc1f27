import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import {
  Column,
  EmptyState,
  ListCard,
  ListRow,
  SectionHeader,
} from '@/components';
import { useAvailability } from '@/hooks/availability';
import { useMembership } from '@/hooks/session';
import { useOpenTab } from '@/navigation/useOpenTab';

const TITLE = 'No shifts scheduled yet.';

export function EmptySchedule(): ReactElement {
  return useMembership().role === 'crew' ? (
    <EmptyCrewSchedule />
  ) : (
    <Column>
      <SectionHeader title="Your shifts" />
      <ListCard>
        <ListRow
          icon={CalendarDays}
          subtitle="Shifts that you work yourself show up here."
          title={TITLE}
        />
      </ListCard>
    </Column>
  );
}

function EmptyCrewSchedule(): ReactElement {
  const openTab = useOpenTab();
  const rules = useAvailability().data?.rules;
  const lacksHours = rules?.every(({ available }) => !available);

  return lacksHours ? (
    <EmptyState
      action={{
        label: 'Set your availability',
        onPress: () => openTab('Availability'),
      }}
      icon={CalendarDays}
      message="Shifts show up here when you’re assigned. Say when you can work, so that you get the right ones."
      title={TITLE}
    />
  ) : (
    <EmptyState
      icon={CalendarDays}
      message="Shifts show up here when you’re assigned."
      title={TITLE}
    />
  );
}
