import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { Button, showToast, StackScreen, useDiscardGuard } from '@/components';
import { useCreateShift } from '@/hooks/assignments';
import { useCreationId } from '@/hooks/creationRetries';
import { useIsReadOnly, useMembership } from '@/hooks/session';
import { ErrorNotice, TrialBanner } from '@/screens/shared';

import { ContractedField } from './ContractedField';
import {
  getDefaultLocationId,
  LocationField,
  type LocationChoice,
} from './LocationField';
import { MemberField } from './MemberField';
import { PastStartNotice } from './PastStartNotice';
import { getContractedMinutes, shiftSchema } from './shiftSchema';
import { TimeFields } from './TimeFields';

/** Creates a shift without a booking. */
export function NewShiftForm({
  locations,
}: {
  locations: readonly LocationChoice[];
}): ReactElement {
  const navigation = useNavigation();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const getCreationId = useCreationId();
  const { error, isPending, mutate } = useCreateShift();
  const form = useForm({
    defaultValues: {
      contractedOffsetMinutes: 0,
      endsAt: '',
      locationId: getDefaultLocationId(locations),
      memberId: '',
      startsAt: '',
    },
    resolver: zodResolver(shiftSchema),
  });
  const { control, formState, handleSubmit } = form;
  const { allowLeave, discardSheet } = useDiscardGuard(formState.isDirty);
  const locationId = useWatch({ control, name: 'locationId' });
  const { timezone } =
    locations.find((location) => location.id === locationId) ?? membership;

  const submitForm = handleSubmit((values) => {
    const { endsAt, memberId, startsAt } = values;
    mutate(
      {
        contractedMinutes: getContractedMinutes(values),
        endsAt,
        id: getCreationId(values),
        locationId,
        memberId,
        startsAt,
      },
      {
        onSuccess: ({ memberName }) => {
          allowLeave();
          navigation.goBack();
          showToast(`Shift added for ${memberName}`);
        },
      },
    );
  });

  return (
    <StackScreen
      footer={
        !isReadOnly && (
          <>
            <ErrorNotice error={error} />
            <Button busy={isPending} label="Save shift" onPress={submitForm} />
          </>
        )
      }
      gap="lg"
      subtitle="Without a booking"
      title="New shift"
    >
      <TrialBanner />
      <FormProvider {...form}>
        <LocationField
          disabled={isReadOnly}
          locations={locations}
          timeZone={timezone}
        />
        <TimeFields disabled={isReadOnly} timeZone={timezone} />
      </FormProvider>
      <PastStartNotice control={control} />
      <MemberField
        control={control}
        disabled={isReadOnly}
        timeZone={timezone}
      />
      <ContractedField control={control} disabled={isReadOnly} />
      {discardSheet}
    </StackScreen>
  );
}
