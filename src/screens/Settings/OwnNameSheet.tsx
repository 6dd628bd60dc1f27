import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, TextField } from '@/components';
import { getErrorMessage } from '@/data';
import { useUpdateOwnName } from '@/hooks/account';
import { useMembership } from '@/hooks/session';
import { buildNameSchema } from '@/screens/shared';

const schema = z.object({ displayName: buildNameSchema('Enter your name.') });

export function OwnNameSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { displayName, organizationName } = useMembership();
  const { error, isPending, mutate } = useUpdateOwnName();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName },
    resolver: zodResolver(schema),
  });
  const submitForm = handleSubmit((values) =>
    mutate(values.displayName, { onSuccess: onClose }),
  );

  return (
    <FormSheet
      busy={isPending}
      errorMessage={error && getErrorMessage(error)}
      isDirty={formState.isDirty}
      onClose={onClose}
      onSubmit={submitForm}
      title="Change name"
    >
      <TextField
        autoCapitalize="words"
        autoComplete="name"
        control={control}
        hint={`How people at ${organizationName} see you.`}
        label="Your name"
        name="displayName"
        onSubmitEditing={() => void submitForm()}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
