import ClockAlert from 'lucide-react-native/icons/clock-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ComponentProps, ReactElement } from 'react';

import { Row, StatusChip } from '@/components';
import type { Schema } from '@/data';

export const FLAG_APPEARANCES = {
  early_leave: { icon: DoorOpen, label: 'Left early', tone: 'caution' },
  edited: { icon: Pencil, label: 'Edited', tone: 'accent' },
  late: { icon: ClockAlert, label: 'Late', tone: 'caution' },
  missing_checkout: { icon: TimerOff, label: 'No check-out', tone: 'negative' },
  mock_location: {
    icon: LocateOff,
    label: 'Simulated position',
    tone: 'negative',
  },
  outside_checkout: {
    icon: MapPinOff,
    label: 'Off-site check-out',
    tone: 'caution',
  },
  over_hours: { icon: Timer, label: 'Over hours', tone: 'caution' },
} satisfies Record<Schema<'FlagKind'>, ComponentProps<typeof StatusChip>>;

export function FlagChips({
  flags,
}: {
  flags: readonly Schema<'FlagKind'>[];
}): null | ReactElement {
  return flags.length === 0 ? null : (
    <Row gap="xs" wrap>
      {flags.map((flag) => (
        <StatusChip key={flag} {...FLAG_APPEARANCES[flag]} />
      ))}
    </Row>
  );
}
