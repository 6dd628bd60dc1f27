import type { ReactElement } from 'react';

import { ConfirmationSheet, showToast } from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useUpdateBooking } from '@/hooks/bookings';
import { formatCount } from '@/utils';

type Booking = Schema<'Booking'>;

interface Props {
  booking: Booking;
  nextStatus: Booking['status'];
  onClose: () => void;
}

/** Asks before a booking is cancelled or confirmed again. */
export function BookingStatusSheet({
  booking,
  nextStatus,
  onClose,
}: Props): ReactElement {
  const { error, isPending, mutate } = useUpdateBooking(booking.id);

  function changeStatus(): void {
    mutate(
      { status: nextStatus },
      {
        onSuccess: () => {
          onClose();
          showToast(
            nextStatus === 'cancelled'
              ? 'Booking cancelled'
              : 'Booking confirmed',
          );
        },
      },
    );
  }

  const sheetProps = {
    busy: isPending,
    errorMessage: error && getErrorMessage(error),
    onClose,
    onConfirm: changeStatus,
    visible: true,
  };
  return nextStatus === 'cancelled' ? (
    <ConfirmationSheet
      {...sheetProps}
      cancelLabel="Keep booking"
      confirmLabel="Cancel booking"
      destructive
      message={formatCancellationMessage(booking)}
      title={`Cancel ${booking.clientName}?`}
    />
  ) : (
    <ConfirmationSheet
      {...sheetProps}
      cancelLabel="Not now"
      confirmLabel="Confirm booking"
      message="It counts toward revenue again. Its shifts stay cancelled, so you’ll assign crew afresh."
      title={`Confirm ${booking.clientName} again?`}
    />
  );
}

function formatCancellationMessage({ crew }: Booking): string {
  const shiftCount = crew.filter(({ status }) => status !== 'cancelled').length;
  return shiftCount === 0
    ? 'It no longer counts toward revenue. You can confirm it again later.'
    : `This cancels ${formatCount(shiftCount, 'shift')} for good and tells the crew. Hours already worked are still paid, and the booking no longer counts toward revenue.`;
}
