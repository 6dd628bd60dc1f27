import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppText, FormSheet, showToast, TextField } from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useUnlockPayPeriod } from '@/hooks/payroll';
import { formatPeriod, MAX_NOTE_LENGTH } from '@/screens/shared';

const schema = z.object({
  note: z.string().trim().min(1, 'Say why you’re unlocking it.'),
});

type Props = { onClose: () => void; period: Schema<'PayPeriod'> };

export function UnlockSheet({ onClose, period }: Props): ReactElement {
  const unlockPeriod = useUnlockPayPeriod(period.id);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { note: '' },
    resolver: zodResolver(schema),
  });

  const submitForm = handleSubmit((values) =>
    unlockPeriod.mutate(values, {
      onSuccess: () => {
        onClose();
        showToast('Period unlocked');
      },
    }),
  );

  return (
    <FormSheet
      busy={unlockPeriod.isPending}
      errorMessage={unlockPeriod.error && getErrorMessage(unlockPeriod.error)}
      isDirty={formState.isDirty}
      onClose={onClose}
      onSubmit={submitForm}
      submitLabel="Unlock"
      title={`Unlock ${formatPeriod(period)}?`}
    >
      <AppText tone="muted">
        Hours and pay can change again, so a file that you already exported may
        no longer match.
      </AppText>
      <TextField
        control={control}
        hint="Kept in this period’s history, with your name."
        label="Reason"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        name="note"
      />
    </FormSheet>
  );
}
