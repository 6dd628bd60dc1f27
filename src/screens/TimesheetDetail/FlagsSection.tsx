import type { ReactElement } from 'react';

import { IconTile, ListCard, ListRow, SectionHeader } from '@/components';
import type { Schema } from '@/data';
import { FLAG_APPEARANCES } from '@/screens/shared';
import { formatDistance, formatDuration, getMinutesBetween } from '@/utils';

type TimesheetRow = Schema<'TimesheetRow'>;

export function FlagsSection({
  row,
}: {
  row: TimesheetRow;
}): null | ReactElement {
  const entry = row.timeEntry;
  if (!entry || row.flags.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Flags" />
      <ListCard>
        {row.flags.map((flag) => {
          const { icon, label, tone } = FLAG_APPEARANCES[flag];
          return (
            <ListRow
              key={flag}
              leading={<IconTile icon={icon} tone={tone} />}
              subtitle={explainFlag(flag, row, entry)}
              title={label}
            />
          );
        })}
      </ListCard>
    </>
  );
}

function explainFlag(
  flag: Schema<'FlagKind'>,
  row: TimesheetRow,
  entry: Schema<'TimeEntry'>,
): string {
  switch (flag) {
    case 'early_leave': {
      const minutes = getMinutesBetween(
        entry.checkOutAt ?? row.endsAt,
        row.endsAt,
      );
      return `Checked out ${formatDuration(minutes)} before the end.`;
    }
    case 'edited': {
      return `${row.lastEdit?.actorName ?? 'A lead or an owner'} set the times by hand.`;
    }
    case 'late': {
      const minutes = getMinutesBetween(row.startsAt, entry.checkInAt);
      return `Checked in ${formatDuration(minutes)} after the start.`;
    }
    case 'missing_checkout': {
      return entry.checkOutAt === null
        ? 'There’s no pay for this shift until it has an end time.'
        : 'The end time was entered long after the shift.';
    }
    case 'mock_location': {
      return 'The phone reported that an app was setting its position.';
    }
    case 'outside_checkout': {
      return entry.checkOutDistanceM === null
        ? 'Checked out without a position.'
        : `The phone was about ${formatDistance(entry.checkOutDistanceM)} from the pin.`;
    }
    case 'over_hours': {
      const minutes = (row.actualMinutes ?? 0) - row.contractedMinutes;
      return `Worked ${formatDuration(Math.max(minutes, 0))} more than contracted.`;
    }
  }
}
