import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  AvatarStack,
  Button,
  DateTile,
  EmptySeat,
  ListRow,
} from '@/components';
import type { Schema } from '@/data';
import {
  formatCount,
  formatList,
  formatTimeRange,
  getFirstName,
  joinDetails,
} from '@/utils';

export function BookingHeader({
  booking,
}: {
  booking: Schema<'Booking'>;
}): ReactElement {
  const navigation = useNavigation();
  const { clientName, endsAt, id, locationName, startsAt, timezone } = booking;

  return (
    <ListRow
      leading={<DateTile date={startsAt} timeZone={timezone} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
      subtitle={joinDetails(
        formatTimeRange(startsAt, endsAt, timezone, { compact: true }),
        locationName,
      )}
      title={clientName}
    />
  );
}

export function AssignedCrewRow({ names }: { names: string[] }): ReactElement {
  return (
    <ListRow
      leading={<AvatarStack names={names} />}
      subtitle="Already assigned"
      title={formatList(names.map((name) => getFirstName(name)))}
    />
  );
}

type UnfilledSeatsProps = {
  onSuggest: (() => void) | undefined;
  seats: Schema<'UnfilledSeats'>;
};

export function UnfilledSeatsRow({
  onSuggest,
  seats,
}: UnfilledSeatsProps): ReactElement {
  return (
    <ListRow
      leading={<EmptySeat tone="caution" />}
      subtitle={seats.reason}
      title={joinDetails(
        'Needs crew',
        seats.seatCount > 1 && formatCount(seats.seatCount, 'seat'),
      )}
      tone="caution"
      trailing={
        onSuggest && seats.eligibleCount > 0 ? (
          <Button
            label="Suggest"
            onPress={onSuggest}
            size="compact"
            variant="secondary"
          />
        ) : undefined
      }
    />
  );
}
