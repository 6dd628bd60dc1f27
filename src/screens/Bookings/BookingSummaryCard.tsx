import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { AppText, Card, IconTextRow, NameHeading, Row } from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { formatVenue } from '@/screens/shared';
import { formatMoney, formatSchedule } from '@/utils';

import { SeatsChip } from './SeatsChip';

const SOURCE_LABELS: Record<Schema<'BookingSource'>, string> = {
  api: 'Synced',
  csv: 'Imported',
  manual: 'Added by hand',
};

export function BookingSummaryCard({
  booking,
}: {
  booking: Schema<'Booking'>;
}): ReactElement {
  const membership = useMembership();
  const {
    clientName,
    endsAt,
    locationAddress,
    locationName,
    priceMinor,
    source,
    startsAt,
    timezone,
  } = booking;

  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <AppText tone="muted" variant="overline">
          {SOURCE_LABELS[source]}
        </AppText>
        <SeatsChip booking={booking} />
      </Row>
      <NameHeading name={clientName} />
      <IconTextRow
        icon={Calendar}
        text={formatSchedule(startsAt, endsAt, timezone)}
      />
      <IconTextRow
        icon={MapPin}
        text={formatVenue({ address: locationAddress, name: locationName })}
      />
      <IconTextRow icon={Wallet} text={formatMoney(priceMinor, membership)} />
    </Card>
  );
}
