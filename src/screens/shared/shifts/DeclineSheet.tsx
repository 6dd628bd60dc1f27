import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  AppText,
  ChoiceChip,
  FormSheet,
  Row,
  showToast,
  TextField,
} from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useDeclineShift } from '@/hooks/shifts';
import { formatRelativeDate, joinDetails } from '@/utils';

import { getShiftTitle } from './shiftText';

const COMMON_REASONS = ['I’m sick', 'Other plans', 'No transport'];
const MAX_REASON_LENGTH = 300;

const schema = z.object({
  reason: z.string().trim().min(1, 'Pick a reason, or write your own.'),
});

interface Props {
  onClose: () => void;
  shift: Schema<'Shift'>;
}

export function DeclineSheet({ onClose, shift }: Props): ReactElement {
  const { error, isPending, mutateAsync } = useDeclineShift(shift.id);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(schema),
  });
  const currentReason = useWatch({ control, name: 'reason' });
  // A declined shift unmounts this sheet, after which the callbacks of `mutate` would not run.
  const submitForm = handleSubmit(({ reason }) =>
    mutateAsync(reason).then(
      () => {
        onClose();
        showToast('Shift declined. Your lead has been told.');
      },
      () => undefined,
    ),
  );

  return (
    <FormSheet
      busy={isPending}
      errorMessage={error && getErrorMessage(error)}
      isDirty={formState.isDirty}
      onClose={onClose}
      onSubmit={submitForm}
      submitLabel="Decline shift"
      subtitle={joinDetails(
        getShiftTitle(shift),
        formatRelativeDate(shift.startsAt, shift.location.timezone, 'short'),
      )}
      title="Decline this shift?"
    >
      <AppText tone="muted">
        It comes off your schedule, and your lead finds cover. Your reliability
        score stays the same.
      </AppText>
      <Row aria-label="Common reasons" gap="sm" role="radiogroup" wrap>
        {COMMON_REASONS.map((reason) => (
          <ChoiceChip
            key={reason}
            label={reason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
            selected={reason === currentReason}
          />
        ))}
      </Row>
      <TextField
        control={control}
        label="Reason"
        maxLength={MAX_REASON_LENGTH}
        multiline
        name="reason"
      />
    </FormSheet>
  );
}
