import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  DateTile,
  ListRow,
  PagedList,
  Row,
  StatTile,
  StatusChip,
} from '@/components';
import type { Schema } from '@/data';
import type { ImportReport } from '@/hooks/imports';
import { useMembership } from '@/hooks/session';
import {
  formatCount,
  formatDate,
  formatMoney,
  formatNumber,
  formatTimeRange,
  joinDetails,
} from '@/utils';

import { RowErrorItem } from './RowErrorItem';

type Result = Schema<'ImportResult'>;

type ReportItem = { key: string; sectionTitle: string } & (
  | { booking: Schema<'ImportedBooking'> }
  | { error: Schema<'ImportRowError'> }
  | { location: Schema<'ImportedLocation'> }
);

interface Props {
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
  renderLocation: (location: Schema<'ImportedLocation'>) => ReactElement;
  report: ImportReport;
}

/** The refused rows, new locations and bookings of a preview or of a finished import. */
export function ReportList({
  header,
  onRefresh,
  renderLocation,
  report,
}: Props): ReactElement {
  const { createdAtMs, result } = report;
  const items = useMemo(() => listItems(result), [result]);

  function renderItem(item: ReportItem): ReactElement {
    if ('error' in item) {
      return <RowErrorItem error={item.error} />;
    }
    return 'location' in item ? (
      renderLocation(item.location)
    ) : (
      <BookingItem booking={item.booking} />
    );
  }

  return (
    <PagedList
      empty={<View />}
      getSectionTitle={({ sectionTitle }) => sectionTitle}
      header={header}
      items={items}
      keyExtractor={({ key }) => key}
      query={{
        data: result,
        dataUpdatedAt: createdAtMs,
        error: null,
        isFetching: false,
        refetch: onRefresh,
      }}
      renderItem={renderItem}
      skeleton={<View />}
    />
  );
}

export function CountTiles({ result }: { result: Result }): ReactElement {
  const tiles = [
    { count: result.createdCount, label: 'New', tone: 'positive' },
    { count: result.updatedCount, label: 'Changed', tone: 'accent' },
    { count: result.unchangedCount, label: 'Same', tone: 'default' },
    { count: result.errors.length, label: 'Skipped', tone: 'negative' },
  ] as const;

  return (
    <Row gap="sm">
      {tiles.map(({ count, label, tone }) => (
        <StatTile
          key={label}
          label={label}
          tone={count === 0 ? 'muted' : tone}
          value={formatNumber(count)}
        />
      ))}
    </Row>
  );
}

function BookingItem({
  booking,
}: {
  booking: Schema<'ImportedBooking'>;
}): ReactElement {
  const membership = useMembership();
  const { endsAt, startsAt, timezone } = booking;
  const schedule = `${formatDate(startsAt, timezone, 'monthDay')}, ${formatTimeRange(startsAt, endsAt, timezone, { compact: true })}`;
  const details = joinDetails(
    booking.locationName,
    formatMoney(booking.priceMinor, membership),
    formatCount(booking.crewNeeded, 'crew', 'crew'),
  );

  return (
    <ListRow
      leading={<DateTile date={startsAt} timeZone={timezone} />}
      subtitle={`${schedule}\n${details}`}
      title={booking.clientName}
      trailing={
        booking.status === 'cancelled' ? (
          <StatusChip label="Cancelled" tone="negative" />
        ) : (
          !booking.isNew && <StatusChip label="Changed" tone="accent" />
        )
      }
    />
  );
}

function listItems({
  bookings,
  createdCount,
  errors,
  newLocations,
  updatedCount,
}: Result): ReportItem[] {
  const bookingCount = createdCount + updatedCount;
  const errorsTitle = formatCount(errors.length, 'skipped row');
  const locationsTitle = formatCount(newLocations.length, 'new location');
  const bookingsTitle =
    bookings.length < bookingCount
      ? `First ${bookings.length} of ${formatCount(bookingCount, 'booking')}`
      : formatCount(bookingCount, 'booking');
  return [
    ...errors.map((error) => ({
      error,
      key: `error ${error.row}`,
      sectionTitle: errorsTitle,
    })),
    ...newLocations.map((location) => ({
      key: location.id,
      location,
      sectionTitle: locationsTitle,
    })),
    ...bookings.map((booking) => ({
      booking,
      key: `booking ${booking.externalId}`,
      sectionTitle: bookingsTitle,
    })),
  ];
}
