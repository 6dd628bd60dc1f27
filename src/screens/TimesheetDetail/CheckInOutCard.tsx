import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';

import { ListCard, ListRow, SectionHeader } from '@/components';
import type { Schema } from '@/data';
import { formatDateTime, formatDistance } from '@/utils';

export function CheckInOutCard({
  row: { canEdit, timeEntry, timezone },
}: {
  row: Schema<'TimesheetRow'>;
}): ReactElement {
  if (!timeEntry) {
    return (
      <ListCard>
        <ListRow
          icon={BatteryWarning}
          subtitle={
            canEdit
              ? 'If they were there with a dead phone or no signal, add their times.'
              : 'A lead or an owner can add the times for a dead phone or no signal.'
          }
          title="No check-in"
        />
      </ListCard>
    );
  }
  const { checkInAt, checkOutAt, note, radiusM } = timeEntry;

  return (
    <>
      <SectionHeader
        detail={
          radiusM === null ? undefined : `${formatDistance(radiusM)} radius`
        }
        title="Check-in and out"
      />
      <ListCard>
        <ListRow
          icon={LogIn}
          subtitle={`In · ${formatPosition(timeEntry.checkInDistanceM)}`}
          title={formatDateTime(checkInAt, timezone)}
        />
        {checkOutAt === null ? (
          <ListRow icon={LogOut} title="Not checked out" />
        ) : (
          <ListRow
            icon={LogOut}
            subtitle={`Out · ${formatPosition(timeEntry.checkOutDistanceM)}`}
            subtitleTone={timeEntry.checkOutOutside ? 'caution' : 'muted'}
            title={formatDateTime(checkOutAt, timezone)}
          />
        )}
        {note ? (
          <ListRow
            icon={MessageSquareText}
            subtitle={`“${note}”`}
            title="Note at check-out"
          />
        ) : null}
      </ListCard>
    </>
  );
}

function formatPosition(distanceM: null | number): string {
  return distanceM === null
    ? 'No position'
    : `${formatDistance(distanceM)} from the pin`;
}
