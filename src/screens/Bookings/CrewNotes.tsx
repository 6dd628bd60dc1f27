import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  AppText,
  Card,
  FormSheet,
  SectionHeader,
  TextField,
} from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useUpdateBooking } from '@/hooks/bookings';
import { useIsReadOnly } from '@/hooks/session';

import { CREW_NOTES_FIELD } from './bookingSchema';

interface Props {
  booking: Schema<'Booking'>;
}

export function CrewNotes({ booking }: Props): ReactElement {
  const isReadOnly = useIsReadOnly();
  const [isEditing, setIsEditing] = useState(false);
  const { crewNotes } = booking;

  return (
    <>
      <SectionHeader
        action={
          isReadOnly
            ? undefined
            : {
                label: crewNotes ? 'Edit notes' : 'Add notes',
                onPress: () => setIsEditing(true),
              }
        }
        title="Notes for the crew"
      />
      <Card>
        <AppText selectable tone={crewNotes ? 'default' : 'muted'}>
          {crewNotes || 'No notes yet. Crew see them on their shift.'}
        </AppText>
      </Card>
      {isEditing && (
        <CrewNotesSheet booking={booking} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function CrewNotesSheet({
  booking,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { error, isPending, mutate } = useUpdateBooking(booking.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { crewNotes: booking.crewNotes },
  });

  return (
    <FormSheet
      busy={isPending}
      errorMessage={error && getErrorMessage(error)}
      isDirty={formState.isDirty}
      onClose={onClose}
      onSubmit={handleSubmit((values) =>
        mutate(values, { onSuccess: onClose }),
      )}
      title={booking.clientName}
    >
      <TextField {...CREW_NOTES_FIELD} autoFocus control={control} />
    </FormSheet>
  );
}
