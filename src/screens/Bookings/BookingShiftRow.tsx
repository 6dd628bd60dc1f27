import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import {
  Avatar,
  Button,
  Column,
  IconButton,
  ListRow,
  Row,
  StatusChip,
} from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly } from '@/hooks/session';
import {
  ExcuseNoShowSheet,
  RemoveShiftSheet,
  ShiftStatusChip,
} from '@/screens/shared';
import { formatTimeRange } from '@/utils';

import { countOpenSeats } from './bookingState';

type BookingShift = Schema<'BookingShift'>;

interface Props {
  booking: Schema<'Booking'>;
  shift: BookingShift;
}

export function BookingShiftRow({ booking, shift }: Props): ReactElement {
  const navigation = useNavigation();
  const canWrite = !useIsReadOnly();
  const [openSheet, setOpenSheet] = useState<'excuse' | 'remove'>();
  const { displayName, endsAt, shiftId, startsAt, status } = shift;
  const sheetProps = {
    onClose: () => setOpenSheet(undefined),
    shift: { id: shiftId, memberName: displayName },
  };

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column fill>
          <ListRow
            leading={<Avatar name={displayName} />}
            onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
            subtitle={formatTimeRange(startsAt, endsAt, booking.timezone, {
              compact: true,
            })}
            title={displayName}
            trailing={<BookingShiftChip shift={shift} />}
          />
        </Column>
        {canWrite && status === 'scheduled' && (
          <IconButton
            icon={UserMinus}
            label={`Remove ${displayName}`}
            onPress={() => setOpenSheet('remove')}
            tone="muted"
            variant="raised"
          />
        )}
      </Row>
      {canWrite && status === 'no_show' && (
        <Row gap="sm">
          <Button
            accessibilityLabel={`Excuse ${displayName}`}
            fill
            label="Excuse"
            onPress={() => setOpenSheet('excuse')}
            size="compact"
            variant="secondary"
          />
          {countOpenSeats(booking) > 0 && (
            <Button
              accessibilityLabel={`Find cover for ${displayName}`}
              fill
              icon={UserPlus}
              label="Find cover"
              onPress={() => navigation.navigate('FindCover', { shiftId })}
              size="compact"
              variant="secondary"
            />
          )}
        </Row>
      )}
      {openSheet === 'remove' && <RemoveShiftSheet {...sheetProps} />}
      {openSheet === 'excuse' && <ExcuseNoShowSheet {...sheetProps} />}
    </Column>
  );
}

function BookingShiftChip({ shift }: { shift: BookingShift }): ReactElement {
  if (shift.status !== 'scheduled') {
    return <ShiftStatusChip shift={shift} />;
  }
  return shift.confirmed ? (
    <StatusChip icon={Check} label="Confirmed" tone="positive" />
  ) : (
    <StatusChip icon={Clock} label="Unconfirmed" tone="accent" />
  );
}
