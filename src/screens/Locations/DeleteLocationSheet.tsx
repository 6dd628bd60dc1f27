import type { ReactElement } from 'react';

import { ConfirmationSheet, NoticeBanner, showToast } from '@/components';
import { getErrorMessage, isApiError, type Schema } from '@/data';
import { useDeleteLocation } from '@/hooks/locations';
import { formatCount } from '@/utils';

interface Props {
  location: Schema<'Location'>;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteLocationSheet({
  location,
  onClose,
  onDeleted,
}: Props): ReactElement {
  const { error, isPending, mutate } = useDeleteLocation();
  const { id, name, upcomingBookingCount } = location;

  function deleteLocation(): void {
    mutate(id, {
      onSuccess: () => {
        onClose();
        onDeleted();
        showToast(`${name} deleted`);
      },
    });
  }

  return (
    <ConfirmationSheet
      busy={isPending}
      cancelLabel="Keep location"
      confirmLabel="Delete"
      destructive
      errorMessage={error && formatDeletionError(error)}
      message="You can no longer choose it for bookings or shifts. Past bookings, timesheets and reports keep it."
      onClose={onClose}
      onConfirm={deleteLocation}
      title={`Delete ${name}?`}
      visible
    >
      {upcomingBookingCount > 0 && !error && (
        <NoticeBanner
          message={`It has ${formatCount(upcomingBookingCount, 'upcoming booking')}, which deleting doesn’t cancel.`}
          tone="caution"
        />
      )}
    </ConfirmationSheet>
  );
}

function formatDeletionError(error: Error): string {
  return isApiError(error, 'location_in_use')
    ? `It can’t be deleted while it has ${formatCount(Number(error.details.shiftCount), 'upcoming shift')}. Move or cancel that work first.`
    : getErrorMessage(error);
}
