import type { ComponentProps, ReactElement } from 'react';

import { Button, showToast } from '@/components';
import { getErrorMessage } from '@/data';
import { useConfirmShift } from '@/hooks/shifts';

type Props = Pick<
  ComponentProps<typeof Button>,
  'accessibilityLabel' | 'fill' | 'icon' | 'variant'
> & { shiftId: string };

export function ConfirmShiftButton({
  shiftId,
  ...buttonProps
}: Props): ReactElement {
  const confirmation = useConfirmShift(shiftId);

  async function confirmShift(): Promise<void> {
    try {
      await confirmation.mutateAsync();
      showToast('Shift confirmed');
    } catch (error) {
      showToast(getErrorMessage(error), 'negative');
    }
  }

  return (
    <Button
      {...buttonProps}
      busy={confirmation.isPending}
      label="Confirm"
      onPress={confirmShift}
      size="compact"
    />
  );
}
