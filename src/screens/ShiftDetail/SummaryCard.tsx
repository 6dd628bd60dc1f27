import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';

import { Card, IconTextRow, NameHeading, Row, StatusChip } from '@/components';
import type { Schema } from '@/data';
import { getShiftTitle, ShiftFacts, ShiftStatusChip } from '@/screens/shared';

export function SummaryCard({
  shift,
}: {
  shift: Schema<'Shift'>;
}): ReactElement {
  const isScheduled = shift.status === 'scheduled';

  return (
    <Card>
      <Row gap="sm" wrap>
        <ShiftStatusChip shift={shift} />
        {isScheduled &&
          (shift.confirmedAt ? (
            <StatusChip icon={Check} label="Confirmed" tone="positive" />
          ) : (
            <StatusChip icon={Clock} label="Not confirmed" tone="caution" />
          ))}
      </Row>
      <NameHeading name={getShiftTitle(shift)} />
      <ShiftFacts shift={shift} />
      {shift.declineReason ? (
        <IconTextRow
          icon={MessageSquare}
          text={`Reason: ${shift.declineReason}`}
        />
      ) : null}
      {isScheduled && shift.location.lat === null && (
        <IconTextRow
          icon={MapPinOff}
          text="Check-in won’t work here until an owner places the pin."
          tone="negative"
        />
      )}
    </Card>
  );
}
