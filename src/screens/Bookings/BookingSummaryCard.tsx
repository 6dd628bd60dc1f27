import Calendar from 'lucide-react-native/icons/calendar';
import FileDown from 'lucide-react-native/icons/file-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { AppText, Card, IconTextRow, Row } from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { formatVenue } from '@/screens/shared';
import { formatDate, formatMoney, formatSchedule } from '@/utils';

import { SeatsChip } from './SeatsChip';

const SOURCE_LABELS = {
  api: 'From your booking software',
  csv: 'Imported from a file',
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
          {formatDate(startsAt, timezone, 'monthDay')}
        </AppText>
        <SeatsChip booking={booking} />
      </Row>
      <AppText role="heading" variant="title">
        {clientName}
      </AppText>
      <IconTextRow
        icon={Calendar}
        text={formatSchedule(startsAt, endsAt, timezone)}
      />
      <IconTextRow
        icon={MapPin}
        text={formatVenue({ address: locationAddress, name: locationName })}
      />
      <IconTextRow icon={Wallet} text={formatMoney(priceMinor, membership)} />
      {source !== 'manual' && (
        <IconTextRow
          icon={FileDown}
          text={SOURCE_LABELS[source]}
          tone="muted"
        />
      )}
    </Card>
  );
}
