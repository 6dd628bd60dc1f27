import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  AppText,
  Avatar,
  Button,
  EmptySeat,
  ListCard,
  ListRow,
  SectionHeader,
} from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly } from '@/hooks/session';
import { formatCount } from '@/utils';

import { BookingShiftRow } from './BookingShiftRow';
import { countNoShows, countOpenSeats } from './bookingState';

export function BookingCrew({
  booking,
}: {
  booking: Schema<'Booking'>;
}): ReactElement {
  const navigation = useNavigation();
  const canWrite = !useIsReadOnly();
  const { crew, declines, id: bookingId } = booking;
  // A no-show's row has its own "Find cover".
  const vacantSeatCount = Math.max(
    0,
    countOpenSeats(booking) - countNoShows(booking),
  );

  return (
    <>
      <SectionHeader title="Crew" />
      <ListCard>
        {crew.map((shift) => (
          <BookingShiftRow
            booking={booking}
            key={shift.shiftId}
            shift={shift}
          />
        ))}
        {vacantSeatCount > 0 && (
          <ListRow
            leading={<EmptySeat tone="caution" />}
            subtitle={formatCount(vacantSeatCount, 'open seat')}
            title="Needs crew"
            tone="caution"
            trailing={
              canWrite && (
                <Button
                  label="Find cover"
                  onPress={() =>
                    navigation.navigate('FindCover', { bookingId })
                  }
                  size="compact"
                  variant="secondary"
                />
              )
            }
          />
        )}
        {crew.length + vacantSeatCount === 0 && (
          <AppText tone="muted">Nobody is assigned.</AppText>
        )}
      </ListCard>
      {declines.length > 0 && (
        <>
          <SectionHeader title="Declined" />
          <ListCard>
            {declines.map(({ declineReason, displayName, shiftId }) => (
              <ListRow
                key={shiftId}
                leading={<Avatar name={displayName} />}
                onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
                subtitle={declineReason ? `“${declineReason}”` : undefined}
                title={displayName}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
