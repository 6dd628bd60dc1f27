import Ban from 'lucide-react-native/icons/ban';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import {
  Button,
  CardSkeleton,
  IconButton,
  ListCard,
  ListRow,
  NoticeBanner,
  QueryContent,
  StackScreen,
} from '@/components';
import type { Schema } from '@/data';
import { useBooking } from '@/hooks/bookings';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import type { ScreenProps } from '@/navigation/types';
import { TrialBanner } from '@/screens/shared';

import { BookingCrew } from './BookingCrew';
import { countOpenSeats, isActive } from './bookingState';
import { BookingStatusSheet } from './BookingStatusSheet';
import { BookingSummaryCard } from './BookingSummaryCard';
import { CrewNotes } from './CrewNotes';

type Booking = Schema<'Booking'>;

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const { role } = useMembership();
  const canAssign = !useIsReadOnly();
  const canEdit = canAssign && role === 'owner';
  const [nextStatus, setNextStatus] = useState<Booking['status']>();

  function renderPrimaryAction(booking: Booking): false | ReactElement {
    return booking.status === 'cancelled'
      ? canEdit && (
          <Button
            icon={RotateCcw}
            label="Confirm again"
            onPress={() => setNextStatus('confirmed')}
          />
        )
      : canAssign && (
          <Button
            icon={UserPlus}
            label="Assign crew"
            onPress={() => navigation.navigate('CrewPicker', { bookingId })}
            variant={countOpenSeats(booking) > 0 ? 'primary' : 'secondary'}
          />
        );
  }

  return (
    <StackScreen
      actions={
        canEdit &&
        query.data && (
          <IconButton
            icon={Pencil}
            label="Edit booking"
            onPress={() => navigation.navigate('BookingForm', { bookingId })}
          />
        )
      }
      footer={query.data && renderPrimaryAction(query.data)}
      onRefresh={query.refetch}
      title="Booking"
    >
      <TrialBanner />
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {(booking) => (
          <>
            <BookingSummaryCard booking={booking} />
            {!booking.locationPinned && isActive(booking) && (
              <NoticeBanner
                action={
                  canEdit
                    ? {
                        label: 'Place pin',
                        onPress: () =>
                          navigation.navigate('LocationForm', {
                            locationId: booking.locationId,
                          }),
                      }
                    : undefined
                }
                icon={MapPinOff}
                message={`Crew can’t check in until ${booking.locationName} has a pin.`}
                tone="caution"
              />
            )}
            <BookingCrew booking={booking} />
            <CrewNotes booking={booking} />
            {canEdit && booking.status === 'confirmed' && (
              <ListCard>
                <ListRow
                  icon={Ban}
                  onPress={() => setNextStatus('cancelled')}
                  title="Cancel booking"
                  tone="negative"
                />
              </ListCard>
            )}
            {nextStatus && (
              <BookingStatusSheet
                booking={booking}
                nextStatus={nextStatus}
                onClose={() => setNextStatus(undefined)}
              />
            )}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
