import { useNavigation } from '@react-navigation/native';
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
  type ListRowProps,
} from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly } from '@/hooks/session';
import {
  ExcuseNoShowSheet,
  RemoveShiftSheet,
  ShiftStatusChip,
} from '@/screens/shared';
import { formatTimeRange, joinDetails } from '@/utils';

import { countOpenSeats } from './bookingState';
import { ConfirmationAvatar } from './ConfirmationAvatar';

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
  const times = formatTimeRange(startsAt, endsAt, booking.timezone, {
    compact: true,
  });
  const sheetProps = {
    onClose: () => setOpenSheet(undefined),
    shift: { id: shiftId, memberName: displayName },
  };

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column fill>
          <ListRow
            {...(status === 'scheduled'
              ? buildScheduledRow(shift, times)
              : buildStartedRow(shift, times))}
            onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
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

function buildScheduledRow(
  { confirmed, displayName }: BookingShift,
  times: string,
): ListRowProps {
  return {
    leading: <ConfirmationAvatar confirmed={confirmed} name={displayName} />,
    subtitle: joinDetails(confirmed ? 'Confirmed' : 'Not confirmed', times),
    subtitleTone: confirmed ? 'positive' : 'muted',
    title: displayName,
    // The remove button takes the chevron's place.
    control: false,
  };
}

function buildStartedRow(shift: BookingShift, times: string): ListRowProps {
  return {
    leading: <Avatar name={shift.displayName} />,
    subtitle: times,
    title: shift.displayName,
    trailing: <ShiftStatusChip shift={shift} />,
  };
}
