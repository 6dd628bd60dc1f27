import type { ReactElement } from 'react';

import { ConfirmationSheet, showToast } from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useRemoveShift } from '@/hooks/assignments';
import { getFirstName } from '@/utils';

interface Props {
  onClose: () => void;
  onRemoved?: () => void;
  shift: Pick<Schema<'Shift'>, 'id' | 'memberName'>;
}

/** Shown while mounted. */
export function RemoveShiftSheet({
  onClose,
  onRemoved,
  shift,
}: Props): ReactElement {
  const { error, isPending, mutate } = useRemoveShift();

  function removeShift(): void {
    mutate(shift.id, {
      onSuccess: () => {
        onClose();
        onRemoved?.();
        showToast(`${shift.memberName} removed`);
      },
    });
  }

  return (
    <ConfirmationSheet
      busy={isPending}
      cancelLabel="Keep shift"
      confirmLabel="Remove"
      destructive
      errorMessage={error && getErrorMessage(error)}
      message={`The shift is deleted and ${getFirstName(shift.memberName)} is told. It doesn’t affect their reliability.`}
      onClose={onClose}
      onConfirm={removeShift}
      title={`Remove ${shift.memberName}?`}
      visible
    />
  );
}
