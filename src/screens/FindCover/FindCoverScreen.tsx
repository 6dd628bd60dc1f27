import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import {
  EmptyState,
  ListSkeleton,
  QueryPlaceholder,
  StackScreen,
  type QueryState,
} from '@/components';
import { useBooking } from '@/hooks/bookings';
import { useOrganization } from '@/hooks/organization';
import { useShift } from '@/hooks/shifts';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { parseDateTime } from '@/utils';

import { CandidateList } from './CandidateList';
import {
  buildBookingTarget,
  buildShiftTarget,
  type CoverTarget,
} from './coverTarget';

const TITLE = 'Find cover';

export function FindCoverScreen({
  route,
}: ScreenProps<'FindCover'>): ReactElement {
  const { bookingId, shiftId } = route.params;
  return shiftId === undefined ? (
    <BookingCover bookingId={bookingId} />
  ) : (
    <ShiftCover shiftId={shiftId} />
  );
}

function ShiftCover({ shiftId }: { shiftId: string }): ReactElement {
  const query = useShift(shiftId);
  if (!query.data) {
    return <CoverPlaceholder query={query} />;
  }
  const { bookingId } = query.data;
  return bookingId ? (
    <BookingCover bookingId={bookingId} />
  ) : (
    <Cover target={buildShiftTarget(query.data)} />
  );
}

function BookingCover({
  bookingId,
}: {
  bookingId: string | undefined;
}): ReactElement {
  const booking = useBooking(bookingId);
  const organization = useOrganization();
  return booking.data && organization.data ? (
    <Cover target={buildBookingTarget(booking.data, organization.data)} />
  ) : (
    <CoverPlaceholder query={booking.data ? organization : booking} />
  );
}

function CoverPlaceholder({
  query,
}: {
  query: QueryState<unknown>;
}): ReactElement {
  return (
    <StackScreen title={TITLE}>
      <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
    </StackScreen>
  );
}

function Cover({ target }: { target: CoverTarget }): ReactElement {
  const navigation = useNavigation();
  const hasEnded = useNow(30_000) >= parseDateTime(target.endsAt);
  // A notification can lead here long after its event, so the action leads on to the record.
  const action = {
    label: target.resource === 'bookings' ? 'Open booking' : 'Open shift',
    onPress: () =>
      navigation.dispatch(
        target.resource === 'bookings'
          ? StackActions.popTo('BookingDetail', { bookingId: target.id })
          : StackActions.popTo('ShiftDetail', { shiftId: target.id }),
      ),
    variant: 'secondary',
  } as const;

  if (target.isCancelled || hasEnded) {
    return (
      <StackScreen title={TITLE}>
        <EmptyState
          action={action}
          icon={CalendarX}
          message={`${target.title} ${target.isCancelled ? 'was cancelled' : 'has ended'}.`}
          title="No cover needed"
          tone="muted"
        />
      </StackScreen>
    );
  }
  if (target.openSeatCount <= 0) {
    return (
      <StackScreen title={TITLE}>
        <EmptyState
          action={action}
          icon={UserCheck}
          message={`${target.title} has all the crew it needs.`}
          title="Covered"
          tone="positive"
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen scroll={false} title={TITLE}>
      <CandidateList target={target} />
    </StackScreen>
  );
}
