import type { ReactElement } from 'react';

import { FormSkeleton, QueryPlaceholder, StackScreen } from '@/components';
import { useBooking } from '@/hooks/bookings';
import { useLocations } from '@/hooks/locations';
import type { ScreenProps } from '@/navigation/types';

import { BookingForm } from './BookingForm';

export function BookingFormScreen({
  navigation,
  route,
}: ScreenProps<'BookingForm'>): ReactElement {
  const bookingId = route.params?.bookingId;
  const bookingQuery = useBooking(bookingId);
  const locationsQuery = useLocations();
  const isNew = bookingId === undefined;
  const title = isNew ? 'New booking' : 'Edit booking';

  if (!locationsQuery.data || !(isNew || bookingQuery.data)) {
    return (
      <StackScreen title={title}>
        <QueryPlaceholder
          query={locationsQuery.data ? bookingQuery : locationsQuery}
          skeleton={<FormSkeleton count={5} />}
        />
      </StackScreen>
    );
  }
  return (
    <BookingForm
      booking={bookingQuery.data}
      key={bookingId}
      locations={locationsQuery.data}
      onSaved={({ id }) =>
        isNew
          ? navigation.replace('BookingDetail', { bookingId: id })
          : navigation.goBack()
      }
      title={title}
    />
  );
}
