import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import {
  AppText,
  CardSkeleton,
  Column,
  EmptyState,
  NoticeBanner,
  PagedList,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import type { TimesheetFilter } from '@/hooks/timesheets';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { getEventTitle, TrialBanner } from '@/screens/shared';
import {
  formatDate,
  formatDateRange,
  formatDuration,
  formatList,
  formatMoney,
  joinDetails,
} from '@/utils';

import { TimesheetRowView } from './TimesheetRowView';

interface Props {
  filter: TimesheetFilter;
  onChooseRange: () => void;
  query: PagedQuery<Schema<'Timesheet'>>;
}

export function TimesheetList({
  filter,
  onChooseRange,
  query,
}: Props): ReactElement {
  // Placeholder rows belong to the previous range or filter.
  const data = query.isPlaceholderData ? undefined : query.data;
  const timesheet = data?.pages[0];

  return (
    <PagedList
      empty={
        <EmptyTimesheet
          filter={timesheet?.totals.rowCount === 0 ? 'all' : filter}
          onChooseRange={onChooseRange}
        />
      }
      getGroupKey={(row) => row.bookingId ?? row.shiftId}
      header={
        <>
          <TrialBanner />
          {timesheet && <RangeSummary filter={filter} timesheet={timesheet} />}
        </>
      }
      items={data && query.items}
      keyExtractor={(row) => row.shiftId}
      query={{ ...query, data }}
      renderGroupHeader={(row) => <EventHeading row={row} />}
      renderItem={(row) => <TimesheetRowView row={row} />}
      skeleton={<CardSkeleton count={4} leading="avatar" />}
    />
  );
}

function RangeSummary({
  filter,
  timesheet: { lockedRanges, totals },
}: {
  filter: TimesheetFilter;
  timesheet: Schema<'Timesheet'>;
}): ReactElement {
  const membership = useMembership();
  const lockedDates = lockedRanges.map((range) => formatDateRange(range));

  return (
    <>
      {lockedDates.length > 0 && (
        <NoticeBanner
          icon={Lock}
          message={`${formatList(lockedDates, 2)} ${lockedDates.length === 1 ? 'is' : 'are'} locked for payroll.`}
        />
      )}
      {filter === 'all' && totals.actualMinutes > 0 && (
        <AppText tabular tone="muted" variant="caption">
          {joinDetails(
            `${formatDuration(totals.actualMinutes)} worked`,
            `${formatMoney(totals.payMinor, membership)} in pay`,
          )}
        </AppText>
      )}
    </>
  );
}

function EventHeading({ row }: { row: Schema<'TimesheetRow'> }): ReactElement {
  return (
    <Column gap="none">
      <AppText numberOfLines={2} role="heading" variant="heading">
        {getEventTitle(row)}
      </AppText>
      <AppText numberOfLines={2} tone="muted" variant="caption">
        {joinDetails(
          formatDate(row.startsAt, row.timezone),
          row.clientName === null ? 'No booking' : row.locationName,
          row.status === 'cancelled' && 'Cancelled',
        )}
      </AppText>
    </Column>
  );
}

function EmptyTimesheet({
  filter,
  onChooseRange,
}: Omit<Props, 'query'>): ReactElement {
  const { role } = useMembership();

  switch (filter) {
    case 'all': {
      return (
        <EmptyState
          action={{ label: 'Choose other dates', onPress: onChooseRange }}
          icon={ClipboardList}
          message="Each shift appears here once it starts."
          title="No shifts on these dates"
        />
      );
    }
    case 'flagged': {
      return (
        <EmptyState
          icon={FlagOff}
          message="No late starts, no-shows or unusual hours on these dates."
          title="Nothing flagged"
          tone="positive"
        />
      );
    }
    case 'unapproved': {
      return (
        <EmptyState
          icon={CheckCheck}
          message={
            role === 'owner'
              ? 'Every finished shift on these dates is approved.'
              : 'Your crew’s finished shifts on these dates are approved. An owner approves the hours of leads.'
          }
          title="Nothing to approve"
          tone="positive"
        />
      );
    }
  }
}
