import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import {
  Column,
  FieldFrame,
  IconButton,
  OptionPicker,
  PickerButton,
  Row,
} from '@/components';
import { createId, type Schema } from '@/data';
import { useMembership } from '@/hooks/session';

import { convertWallClockTime, type ScheduleValues } from './scheduleSchema';

export type LocationChoice = Pick<
  Schema<'Location'>,
  'address' | 'id' | 'name' | 'timezone'
>;

interface Props {
  disabled?: boolean;
  locations: readonly LocationChoice[];
  /** The zone in which the form shows its times now. */
  timeZone: string;
}

/** The location of the surrounding form. An owner can create one without leaving the form's input. */
export function LocationField({
  disabled = false,
  locations,
  timeZone,
}: Props): ReactElement {
  const navigation = useNavigation();
  const canCreate = useMembership().role === 'owner';
  const { control, getValues, setValue } = useFormContext<ScheduleValues>();
  const { field, fieldState } = useController({ control, name: 'locationId' });
  const [isOpen, setIsOpen] = useState(false);
  const [newLocationId, setNewLocationId] = useState<string>();
  const findLocation = (id?: string): LocationChoice | undefined =>
    locations.find((location) => location.id === id);

  function selectLocation(id: string): void {
    field.onChange(id);
    const nextTimeZone = findLocation(id)?.timezone ?? timeZone;
    for (const name of ['startsAt', 'endsAt'] as const) {
      if (getValues(name) && nextTimeZone !== timeZone) {
        setValue(
          name,
          convertWallClockTime(getValues(name), timeZone, nextTimeZone),
          { shouldDirty: true },
        );
      }
    }
  }

  function openLocationForm(): void {
    const id = createId();
    setNewLocationId(id);
    navigation.navigate('LocationForm', { newLocationId: id });
  }

  // The location form saves under `newLocationId`, which then appears in `locations`.
  const createdLocationId = findLocation(newLocationId)?.id;
  const selectCreatedLocation = useEffectEvent(selectLocation);
  useEffect(() => {
    if (createdLocationId) {
      selectCreatedLocation(createdLocationId);
    }
  }, [createdLocationId]);

  const offersCreation = canCreate && locations.length === 0;
  return (
    <FieldFrame error={fieldState.error?.message} label="Location">
      <Row gap="sm">
        <Column fill>
          <PickerButton
            disabled={disabled}
            invalid={fieldState.invalid}
            label="Location"
            onPress={offersCreation ? openLocationForm : () => setIsOpen(true)}
            placeholder={offersCreation ? 'Add a location' : 'Choose'}
            valueText={findLocation(field.value)?.name}
          />
        </Column>
        {canCreate && (
          <IconButton
            disabled={disabled}
            icon={Plus}
            label="New location"
            onPress={openLocationForm}
          />
        )}
      </Row>
      <OptionPicker
        onClose={() => setIsOpen(false)}
        onSelect={selectLocation}
        options={locations.map(({ address, id, name }) => ({
          description: address,
          label: name,
          value: id,
        }))}
        title="Location"
        value={field.value}
        visible={isOpen}
      />
    </FieldFrame>
  );
}

/** A company with one location need not choose it. */
export function getDefaultLocationId(
  locations: readonly LocationChoice[],
): string {
  return (locations.length === 1 ? locations[0]?.id : undefined) ?? '';
}
