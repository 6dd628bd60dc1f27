import type { ReactElement } from 'react';

import { ListSkeleton, QueryPlaceholder, StackScreen } from '@/components';
import { useBooking } from '@/hooks/bookings';
import { useOrganization } from '@/hooks/organization';
import type { ScreenProps } from '@/navigation/types';

import { CrewPicker } from './CrewPicker';

export function CrewPickerScreen({
  route,
}: ScreenProps<'CrewPicker'>): ReactElement {
  const bookingQuery = useBooking(route.params.bookingId);
  const organizationQuery = useOrganization();

  if (!bookingQuery.data || !organizationQuery.data) {
    return (
      <StackScreen title="Assign crew">
        <QueryPlaceholder
          query={bookingQuery.data ? organizationQuery : bookingQuery}
          skeleton={<ListSkeleton />}
        />
      </StackScreen>
    );
  }
  return (
    <CrewPicker
      booking={bookingQuery.data}
      organization={organizationQuery.data}
    />
  );
}
