import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  NoticeBanner,
  showToast,
  StackScreen,
  useDiscardGuard,
} from '@/components';
import type { Schema } from '@/data';
import { useUpdateShift } from '@/hooks/assignments';
import { useIsReadOnly } from '@/hooks/session';
import { ErrorNotice, TrialBanner } from '@/screens/shared';
import { getFirstName, getMinutesBetween, joinDetails } from '@/utils';

import { ContractedField } from './ContractedField';
import { PastStartNotice } from './PastStartNotice';
import { getContractedMinutes, shiftSchema } from './shiftSchema';
import { TimeFields } from './TimeFields';

type Shift = Schema<'Shift'>;

const LOCK_MESSAGES: Partial<Record<Shift['status'], string>> = {
  cancelled: 'This shift is cancelled, so it can’t be changed.',
  done: 'This shift is done. Correct the hours worked in Timesheets.',
  no_show:
    'A no-show stays on record. Excuse it, or add the hours in Timesheets.',
};

export function EditShiftForm({ shift }: { shift: Shift }): ReactElement {
  const navigation = useNavigation();
  const lockMessage = LOCK_MESSAGES[shift.status];
  const isLocked = useIsReadOnly() || lockMessage !== undefined;
  const isCheckedIn = shift.timeEntry !== null;
  const { error, isPending, mutate } = useUpdateShift(shift.id);
  const form = useForm({
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(shiftSchema),
    values: {
      contractedOffsetMinutes:
        shift.contractedMinutes -
        getMinutesBetween(shift.startsAt, shift.endsAt),
      endsAt: shift.endsAt,
      locationId: shift.locationId,
      memberId: shift.memberId,
      startsAt: shift.startsAt,
    },
  });
  const { control, formState, handleSubmit } = form;
  const { dirtyFields, isDirty } = formState;
  const { allowLeave, discardSheet } = useDiscardGuard(isDirty);
  const hasNewTimes =
    Boolean(dirtyFields.startsAt) || Boolean(dirtyFields.endsAt);

  const submitForm = handleSubmit((values) =>
    mutate(
      {
        contractedMinutes: getContractedMinutes(values),
        endsAt: values.endsAt,
        startsAt: values.startsAt,
      },
      {
        onSuccess: () => {
          allowLeave();
          navigation.goBack();
          showToast('Shift saved');
        },
      },
    ),
  );

  return (
    <StackScreen
      footer={
        !isLocked && (
          <>
            <ErrorNotice error={error} />
            <Button
              busy={isPending}
              disabled={!isDirty}
              label="Save shift"
              onPress={submitForm}
            />
          </>
        )
      }
      gap="lg"
      title="Edit shift"
    >
      <TrialBanner />
      {lockMessage ? <NoticeBanner icon={Lock} message={lockMessage} /> : null}
      <ListCard>
        <ListRow
          leading={<Avatar name={shift.memberName} />}
          subtitle={joinDetails(shift.clientName, shift.location.name)}
          title={shift.memberName}
        />
      </ListCard>
      <FormProvider {...form}>
        <TimeFields
          disabled={isLocked}
          keepsDuration={shift.bookingId === null}
          startLocked={isCheckedIn}
          timeZone={shift.location.timezone}
        />
      </FormProvider>
      <PastStartNotice control={control} />
      <ContractedField control={control} disabled={isLocked} />
      {!isLocked && isCheckedIn && (
        <NoticeBanner
          message={`${getFirstName(shift.memberName)} has checked in, so the start can’t change.`}
        />
      )}
      {hasNewTimes && !isCheckedIn && (
        <NoticeBanner
          message={`${getFirstName(shift.memberName)} will be told, and asked to confirm the new times.`}
        />
      )}
      {discardSheet}
    </StackScreen>
  );
}
