import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppText, FormSheet, showToast, TextField } from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useExcuseNoShow } from '@/hooks/assignments';
import { getFirstName } from '@/utils';

import { MAX_NOTE_LENGTH } from '../nameSchema';

interface Props {
  onClose: () => void;
  shift: Pick<Schema<'Shift'>, 'id' | 'memberName'>;
}

/** Shown while mounted. */
export function ExcuseNoShowSheet({ onClose, shift }: Props): ReactElement {
  const { error, isPending, mutate } = useExcuseNoShow();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { note: '' },
  });

  const submitForm = handleSubmit(({ note }) =>
    mutate(
      { note, shiftId: shift.id },
      {
        onSuccess: () => {
          onClose();
          showToast('No-show excused');
        },
      },
    ),
  );

  return (
    <FormSheet
      busy={isPending}
      errorMessage={error && getErrorMessage(error)}
      isDirty={formState.isDirty}
      onClose={onClose}
      onSubmit={submitForm}
      submitLabel="Excuse no-show"
      title={`Excuse ${shift.memberName}?`}
    >
      <AppText tone="muted">
        {`The shift is cancelled and no longer counts against ${getFirstName(shift.memberName)}’s reliability. This can’t be undone.`}
      </AppText>
      <TextField
        control={control}
        label="Reason (optional)"
        maxLength={MAX_NOTE_LENGTH}
        name="note"
        placeholder="Called in sick"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
