import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';

import {
  AppText,
  Avatar,
  Card,
  DetailRow,
  Divider,
  IconTextRow,
  Row,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { DurationStats, hasDurationFlag, RowStateChip } from '@/screens/shared';
import {
  formatDate,
  formatHourlyRate,
  formatMoney,
  formatRelativeDate,
  formatTimeRange,
  splitInstant,
} from '@/utils';

interface Props {
  row: Schema<'TimesheetRow'>;
}

export function SummaryCard({ row }: Props): ReactElement {
  const { endsAt, startsAt, timezone } = row;

  return (
    <Card>
      <Row>
        <Avatar name={row.memberName} />
        <Row fill gap="sm" justify="space-between" wrap>
          <AppText role="heading" variant="heading">
            {row.memberName}
          </AppText>
          <RowStateChip row={row} />
        </Row>
      </Row>
      {row.clientName !== null && (
        <IconTextRow icon={Ticket} text={row.clientName} />
      )}
      <IconTextRow
        icon={Calendar}
        text={`${formatRelativeDate(startsAt, timezone, 'short')}, ${formatTimeRange(startsAt, endsAt, timezone)}`}
      />
      <IconTextRow icon={MapPin} text={row.locationName} />
      <Divider />
      <DurationStats
        actualMinutes={row.actualMinutes}
        contractedMinutes={row.contractedMinutes}
        isFlagged={hasDurationFlag(row)}
      />
      <PayRows row={row} />
    </Card>
  );
}

function PayRows({ row }: Props): null | ReactElement {
  const membership = useMembership();
  const { hourlyRateMinor, payMinor, timeEntry } = row;
  if (!timeEntry || hourlyRateMinor === null || payMinor === null) {
    return null;
  }
  const isDeferred =
    splitInstant(timeEntry.checkInAt, membership.timezone).date < row.date;

  return (
    <>
      <Divider />
      <DetailRow
        label={`Pay at ${formatHourlyRate(hourlyRateMinor, membership)}`}
        value={formatMoney(payMinor, membership, { exact: true })}
      />
      {isDeferred && (
        <AppText tone="muted" variant="caption">
          {`Counted on ${formatDate(row.date)}, because the pay period was already locked.`}
        </AppText>
      )}
    </>
  );
}
