import type { ComponentProps, ReactElement } from 'react';

import { Button, showToast } from '@/components';
import { useConfirmShift } from '@/hooks/shifts';
import { showErrorToast } from '@/hooks/showErrorToast';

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
      showErrorToast(error);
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
