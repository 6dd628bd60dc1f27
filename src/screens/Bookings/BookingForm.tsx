import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';

import {
  Button,
  ListCard,
  MoneyField,
  NoticeBanner,
  showToast,
  StackScreen,
  Stepper,
  TextField,
  useDiscardGuard,
} from '@/components';
import { createId, type Schema } from '@/data';
import { useCreateBooking, useUpdateBooking } from '@/hooks/bookings';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import {
  getDefaultLocationId,
  LocationField,
  TimeFields,
  type LocationChoice,
} from '@/screens/Assignments';
import { ErrorNotice, TrialBanner } from '@/screens/shared';
import { formatList } from '@/utils';

import {
  buildBookingSchema,
  buildBookingValues,
  buildEmptyValues,
  CREW_NOTES_FIELD,
  MAX_CREW_COUNT,
  type BookingValues,
} from './bookingSchema';

type Booking = Schema<'Booking'>;

interface Props {
  /** Absent for a new booking. */
  booking?: Booking;
  locations: readonly LocationChoice[];
  onSaved: (booking: Booking) => void;
  title: string;
}

export function BookingForm({
  booking,
  locations,
  onSaved,
  title,
}: Props): ReactElement {
  const membership = useMembership();
  const { currencyDigits } = membership;
  const isReadOnly = useIsReadOnly();
  const [id] = useState(() => booking?.id ?? createId());
  const createBooking = useCreateBooking();
  const updateBooking = useUpdateBooking(id);
  const { error, isPending } = booking ? updateBooking : createBooking;
  const form = useForm({
    defaultValues: buildEmptyValues(getDefaultLocationId(locations)),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(buildBookingSchema(currencyDigits)),
    values: booking && buildBookingValues(booking, currencyDigits),
  });
  const { control, formState, handleSubmit } = form;
  const { dirtyFields, isDirty } = formState;
  const { allowLeave, discardSheet } = useDiscardGuard(isDirty);
  const choices = includeBookingLocation(locations, booking);
  const locationId = useWatch({ control, name: 'locationId' });
  const { timezone } =
    choices.find((location) => location.id === locationId) ?? membership;
  const movesShifts =
    [dirtyFields.startsAt, dirtyFields.endsAt, dirtyFields.locationId].includes(
      true,
    ) && booking?.crew.some(({ status }) => status === 'scheduled');

  const submitForm = handleSubmit((values) => {
    const callbacks = {
      onSuccess: (savedBooking: Booking) => {
        allowLeave();
        onSaved(savedBooking);
        announceSave(savedBooking, booking);
      },
    };
    if (booking) {
      // Only edited fields are sent, so that a concurrent import keeps its other changes.
      const changes = Object.entries(values).filter(
        ([name]) => dirtyFields[name as keyof BookingValues],
      );
      updateBooking.mutate(Object.fromEntries(changes), callbacks);
    } else {
      createBooking.mutate({ ...values, id }, callbacks);
    }
  });

  return (
    <StackScreen
      footer={
        !isReadOnly && (
          <>
            <ErrorNotice error={error} />
            <Button
              busy={isPending}
              disabled={booking && !isDirty}
              label="Save booking"
              onPress={submitForm}
            />
          </>
        )
      }
      gap="lg"
      title={title}
    >
      <TrialBanner />
      {booking?.externalId ? (
        <NoticeBanner message="This booking was imported. Importing it again overwrites your edits, apart from the notes." />
      ) : null}
      <TextField
        autoCapitalize="words"
        control={control}
        disabled={isReadOnly}
        label="Client"
        name="clientName"
        placeholder="Client or event name"
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <LocationField
          disabled={isReadOnly}
          locations={choices}
          timeZone={timezone}
        />
        <TimeFields disabled={isReadOnly} timeZone={timezone} />
      </FormProvider>
      {movesShifts && (
        <NoticeBanner message="The crew’s shifts move too, and they’re asked to confirm again. Anyone who is busy then is unassigned." />
      )}
      <MoneyField
        control={control}
        currencyFormat={membership}
        disabled={isReadOnly}
        label="Package price"
        name="priceMinor"
        returnKeyType="done"
      />
      <ListCard>
        <Controller
          control={control}
          name="crewNeeded"
          render={({ field }) => (
            <Stepper
              disabled={isReadOnly}
              label="Crew needed"
              max={MAX_CREW_COUNT}
              min={0}
              onChange={field.onChange}
              value={field.value}
            />
          )}
        />
      </ListCard>
      <TextField
        {...CREW_NOTES_FIELD}
        control={control}
        disabled={isReadOnly}
      />
      {discardSheet}
    </StackScreen>
  );
}

/** A booking keeps its location after that is archived. */
function includeBookingLocation(
  locations: readonly LocationChoice[],
  booking?: Booking,
): readonly LocationChoice[] {
  if (!booking || locations.some(({ id }) => id === booking.locationId)) {
    return locations;
  }
  const { locationAddress, locationId, locationName, timezone } = booking;
  return [
    { address: locationAddress, id: locationId, name: locationName, timezone },
    ...locations,
  ];
}

function announceSave(savedBooking: Booking, previousBooking?: Booking): void {
  const keptShiftIds = new Set(savedBooking.crew.map(({ shiftId }) => shiftId));
  const unassignedNames = (previousBooking?.crew ?? [])
    .filter(({ shiftId }) => !keptShiftIds.has(shiftId))
    .map(({ displayName }) => displayName);
  if (unassignedNames.length > 0) {
    showToast(
      `Saved. The new time unassigned ${formatList(unassignedNames)}.`,
      'caution',
    );
  } else {
    showToast('Booking saved');
  }
}
