import { zodResolver } from '@hookform/resolvers/zod';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  AppText,
  Button,
  Card,
  DateTimeField,
  ListCard,
  NoticeBanner,
  StackScreen,
  SwitchRow,
  TextField,
  useDiscardGuard,
} from '@/components';
import { getServerNow } from '@/data';
import {
  hasEnded,
  isCheckOutForgotten,
  useCheckOutWithNote,
  type CheckOutRefusal,
  type ShiftWithEntry,
} from '@/hooks/shifts';
import {
  EntryStats,
  ErrorNotice,
  getShiftTitle,
  MAX_NOTE_LENGTH,
} from '@/screens/shared';

import { buildCheckOutSchema } from './checkOutSchema';
import { explainRefusal } from './explanations';

interface Props {
  /** The attempt to check out on site, without a note. */
  attempt: { error: Error | null; isPending: boolean; retry: () => void };
  refusal: CheckOutRefusal;
  shift: ShiftWithEntry;
}

export function CheckOutForm({ attempt, refusal, shift }: Props): ReactElement {
  const { error, isPending, mutate } = useCheckOutWithNote(shift.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { checkOutAt: '', hasLeftEarlier: false, note: '' },
    resolver: zodResolver(buildCheckOutSchema(shift)),
  });
  const { field: hasLeftEarlier } = useController({
    control,
    name: 'hasLeftEarlier',
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const isForgotten = isCheckOutForgotten(shift);
  const position = 'reading' in refusal ? refusal.reading.position : undefined;
  const submitForm = handleSubmit((fields) =>
    mutate({ ...position, ...fields }),
  );

  return (
    <StackScreen
      footer={
        <>
          <ErrorNotice error={error ?? attempt.error} />
          <Button
            busy={isPending}
            disabled={attempt.isPending}
            icon={LogOut}
            label="Check out with note"
            onPress={submitForm}
          />
        </>
      }
      gap="lg"
      title="Check out"
    >
      {isForgotten || refusal.kind === 'forgotten' ? (
        <NoticeBanner
          message="Enter the time you left, so that these hours can be paid."
          title="You didn’t check out"
          tone="caution"
        />
      ) : (
        <NoticeBanner
          action={{
            busy: attempt.isPending,
            label: 'Check my position again',
            onPress: attempt.retry,
          }}
          message="You can still check out with a note. Your lead will review it."
          title={explainRefusal(refusal, shift).title}
          tone="caution"
        />
      )}
      <Card>
        <AppText variant="heading">{getShiftTitle(shift)}</AppText>
        <EntryStats shift={shift} />
      </Card>
      {!isForgotten && (
        <ListCard>
          <SwitchRow
            onChange={hasLeftEarlier.onChange}
            subtitle="Otherwise your time stops now"
            title="I left earlier"
            value={hasLeftEarlier.value}
          />
        </ListCard>
      )}
      {(isForgotten || hasLeftEarlier.value) && (
        <DateTimeField
          control={control}
          defaultInstant={
            hasEnded(shift, getServerNow()) ? shift.endsAt : undefined
          }
          label="Left at"
          name="checkOutAt"
          timeZone={shift.location.timezone}
        />
      )}
      <TextField
        control={control}
        label="Note"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        name="note"
        placeholder={
          isForgotten
            ? 'Forgot to check out after loading the van'
            : 'Dropped the gear off at the warehouse'
        }
      />
      {discardSheet}
    </StackScreen>
  );
}
