import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { StatusChip } from '@/components';
import type { Schema } from '@/data';
import { joinDetails } from '@/utils';

import { countOpenSeats, formatSeats } from './bookingState';

export function SeatsChip({
  booking,
}: {
  booking: Schema<'Booking'>;
}): ReactElement {
  const { crewNeeded, filledSeatCount, status } = booking;

  if (status === 'cancelled') {
    return <StatusChip icon={Ban} label="Cancelled" tone="muted" />;
  }
  if (countOpenSeats(booking) > 0) {
    const label = joinDetails(
      'Needs crew',
      filledSeatCount > 0 && formatSeats(booking),
    );
    return <StatusChip icon={UserPlus} label={label} tone="caution" />;
  }
  if (crewNeeded === 0 && filledSeatCount === 0) {
    return <StatusChip label="No crew needed" tone="muted" />;
  }
  return filledSeatCount >= crewNeeded ? (
    <StatusChip icon={Check} label={formatSeats(booking)} tone="positive" />
  ) : (
    <StatusChip icon={Users} label={formatSeats(booking)} tone="muted" />
  );
}
