import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { Button, Row, showToast } from '@/components';
import { getErrorMessage, type Schema } from '@/data';
import { useConfirmShift } from '@/hooks/shifts';

import { DeclineSheet } from './DeclineSheet';

interface Props {
  /** Whether Confirm is the screen's primary action. */
  isPrimary: boolean;
  shift: Schema<'Shift'>;
}

/** Decline and Confirm, or Decline alone for a confirmed shift. */
export function ShiftResponseButtons({
  isPrimary,
  shift,
}: Props): ReactElement {
  const confirmation = useConfirmShift(shift.id);
  const [isDeclining, setIsDeclining] = useState(false);

  async function confirmShift(): Promise<void> {
    try {
      await confirmation.mutateAsync();
      showToast('Shift confirmed');
    } catch (error) {
      showToast(getErrorMessage(error), 'negative');
    }
  }

  return (
    <>
      <Row gap="sm">
        <Button
          fill
          icon={X}
          label="Decline"
          onPress={() => setIsDeclining(true)}
          size="compact"
          variant="secondary"
        />
        {shift.confirmedAt === null && (
          <Button
            busy={confirmation.isPending}
            fill
            icon={Check}
            label="Confirm"
            onPress={confirmShift}
            size="compact"
            variant={isPrimary ? 'primary' : 'secondary'}
          />
        )}
      </Row>
      {isDeclining && (
        <DeclineSheet onClose={() => setIsDeclining(false)} shift={shift} />
      )}
    </>
  );
}
