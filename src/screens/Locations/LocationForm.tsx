import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Button,
  IconButton,
  NoticeBanner,
  SelectField,
  showToast,
  StackScreen,
  TextField,
  useDiscardGuard,
} from '@/components';
import { createId, getErrorMessage, isApiError, type Schema } from '@/data';
import { useCreateLocation, useUpdateLocation } from '@/hooks/locations';
import { useRegionalOptions } from '@/hooks/organization';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { ErrorNotice, TrialBanner } from '@/screens/shared';
import { formatTimeZone } from '@/utils';

import { parseCoordinates } from './coordinates';
import { DeleteLocationSheet } from './DeleteLocationSheet';
import {
  buildLocationValues,
  locationSchema,
  type LocationValues,
} from './locationSchema';
import { PinFields } from './PinFields';

interface Props {
  /** Absent for a new location. */
  location?: Schema<'Location'>;
  newLocationId?: string;
}

export function LocationForm({ location, newLocationId }: Props): ReactElement {
  const navigation = useNavigation();
  const { role, timezone } = useMembership();
  const isLocked = useIsReadOnly() || role !== 'owner';
  const timeZones = useRegionalOptions().data?.timeZones;
  const [id] = useState(() => location?.id ?? newLocationId ?? createId());
  const [isDeleting, setIsDeleting] = useState(false);
  const createLocation = useCreateLocation();
  const updateLocation = useUpdateLocation(id);
  const { error, isPending } = location ? updateLocation : createLocation;
  const initialValues = buildLocationValues(location, timezone);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    mode: 'onTouched',
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(locationSchema),
    values: initialValues,
  });
  const { dirtyFields, isDirty } = formState;
  const { allowLeave, discardSheet } = useDiscardGuard(isDirty);
  const hasCoordinates =
    useWatch({ control, name: 'coordinates' }).trim() !== '';
  const isDraft = location?.lat === null;

  function closeForm(): void {
    allowLeave();
    navigation.goBack();
  }

  function saveLocation({ coordinates, ...fields }: LocationValues): void {
    if (coordinates === '' && initialValues.coordinates !== '') {
      setError(
        'coordinates',
        { message: 'A pin can be moved, but not removed.' },
        { shouldFocus: true },
      );
      return;
    }
    const body = {
      ...fields,
      ...(dirtyFields.coordinates && parseCoordinates(coordinates)),
    };
    const callbacks = {
      onError: (failure: Error) => {
        if (isApiError(failure, 'location_name_in_use')) {
          setError(
            'name',
            { message: getErrorMessage(failure) },
            { shouldFocus: true },
          );
        }
      },
      onSuccess: () => {
        closeForm();
        showToast(`${fields.name} saved`);
      },
    };
    if (location) {
      updateLocation.mutate(body, callbacks);
    } else {
      createLocation.mutate({ ...body, id }, callbacks);
    }
  }

  return (
    <StackScreen
      actions={
        location &&
        !location.archived &&
        !isLocked && (
          <IconButton
            icon={Trash}
            label="Delete location"
            onPress={() => setIsDeleting(true)}
            tone="negative"
          />
        )
      }
      footer={
        !isLocked && (
          <>
            <ErrorNotice
              error={isApiError(error, 'location_name_in_use') ? null : error}
            />
            <Button
              busy={isPending}
              disabled={!isDirty}
              label={
                isDirty && !hasCoordinates
                  ? 'Save without a pin'
                  : 'Save location'
              }
              onPress={handleSubmit(saveLocation)}
            />
          </>
        )
      }
      gap="lg"
      subtitle={location?.address}
      title={location?.name ?? 'New location'}
    >
      <TrialBanner />
      {isDraft && (
        <NoticeBanner
          icon={MapPinOff}
          message={
            role === 'owner'
              ? 'Crew can’t check in without a pin.'
              : 'Crew can’t check in until an owner places the pin.'
          }
          tone="caution"
        />
      )}
      <PinFields control={control} disabled={isLocked} />
      <TextField
        autoCapitalize="words"
        control={control}
        disabled={isLocked}
        label="Name"
        name="name"
        onSubmitEditing={() => setFocus('address')}
        placeholder="The venue’s name"
        returnKeyType="next"
        submitBehavior="submit"
      />
      <TextField
        autoCapitalize="words"
        autoComplete="street-address"
        control={control}
        disabled={isLocked}
        hint="Crew see it on their shift."
        label="Address"
        name="address"
        placeholder="Street and city"
        returnKeyType="done"
      />
      <SelectField
        control={control}
        disabled={isLocked || !timeZones}
        hint="For the times of bookings and shifts here."
        label="Time zone"
        name="timezone"
        options={timeZones ?? []}
        placeholder={formatTimeZone(initialValues.timezone)}
      />
      {location && isDeleting && (
        <DeleteLocationSheet
          location={location}
          onClose={() => setIsDeleting(false)}
          onDeleted={closeForm}
        />
      )}
      {discardSheet}
    </StackScreen>
  );
}
