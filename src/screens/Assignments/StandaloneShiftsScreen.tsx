import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  ListSkeleton,
  PagedList,
  StackScreen,
} from '@/components';
import { useStandaloneShifts } from '@/hooks/assignments';
import { useIsReadOnly } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { ShiftStatusChip, TrialBanner } from '@/screens/shared';
import { formatRelativeDate, formatTimeRange, joinDetails } from '@/utils';

export function StandaloneShiftsScreen({
  navigation,
}: ScreenProps<'StandaloneShifts'>): ReactElement {
  const query = useStandaloneShifts();
  const isReadOnly = useIsReadOnly();

  return (
    <StackScreen
      footer={
        !isReadOnly && (
          <Button
            icon={Plus}
            label="Add shift"
            onPress={() => navigation.navigate('ShiftForm')}
          />
        )
      }
      scroll={false}
      title="Shifts without a booking"
    >
      <PagedList
        empty={
          <EmptyState
            icon={CalendarClock}
            message="Add one for work that has no client, such as loading the van, a site visit or training."
            title="None coming up"
          />
        }
        getSectionTitle={(shift) =>
          formatRelativeDate(shift.startsAt, shift.location.timezone)
        }
        header={<TrialBanner />}
        items={query.items}
        keyExtractor={(shift) => shift.id}
        query={query}
        renderItem={(shift) => (
          <ListRow
            leading={<Avatar name={shift.memberName} />}
            onPress={() =>
              navigation.navigate('ShiftDetail', { shiftId: shift.id })
            }
            subtitle={joinDetails(
              formatTimeRange(
                shift.startsAt,
                shift.endsAt,
                shift.location.timezone,
                { compact: true },
              ),
              shift.location.name,
            )}
            title={shift.memberName}
            trailing={<ShiftStatusChip shift={shift} />}
          />
        )}
        skeleton={<ListSkeleton />}
      />
    </StackScreen>
  );
}
