import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { Button, Row } from '@/components';
import type { Schema } from '@/data';

import { ConfirmShiftButton } from './ConfirmShiftButton';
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
  const [isDeclining, setIsDeclining] = useState(false);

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
          <ConfirmShiftButton
            fill
            icon={Check}
            shiftId={shift.id}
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
