import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ConfirmationSheet, TextField } from '@/components';
import { getErrorMessage } from '@/data';
import { useDeleteOrganization } from '@/hooks/organization';

const schema = z.object({
  confirmation: z.string().regex(/^\s*delete\s*$/i, 'Type DELETE to go ahead.'),
});

interface Props {
  onClose: () => void;
  organizationName: string;
}

export function DeleteOrganizationSheet({
  onClose,
  organizationName,
}: Props): ReactElement {
  const { error, isPending, isSuccess, mutate } = useDeleteOrganization();
  const { control, handleSubmit } = useForm({
    defaultValues: { confirmation: '' },
    resolver: zodResolver(schema),
  });

  return (
    <ConfirmationSheet
      // After the deletion, the sheet stays until the refetched account removes this navigator.
      busy={isPending || isSuccess}
      confirmLabel="Delete permanently"
      destructive
      errorMessage={error && getErrorMessage(error)}
      message="Its crew, locations, bookings, timesheets and payroll records are deleted for everyone. Export what you need first. This can’t be undone."
      onClose={onClose}
      onConfirm={handleSubmit(() => mutate())}
      title={`Delete ${organizationName}?`}
      visible
    >
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        label="Type DELETE to confirm"
        name="confirmation"
        returnKeyType="done"
      />
    </ConfirmationSheet>
  );
}
