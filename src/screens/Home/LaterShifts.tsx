import { useNavigation } from '@react-navigation/native';
import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';

import {
  DateTile,
  ListCard,
  ListRow,
  SectionHeader,
  StatusChip,
} from '@/components';
import type { Schema } from '@/data';
import { needsConfirmation, SCHEDULE_DAY_COUNT } from '@/hooks/shifts';
import { getShiftTitle } from '@/screens/shared';
import {
  formatCount,
  formatDuration,
  formatTimeRange,
  joinDetails,
  parseDateTime,
} from '@/utils';

interface Props {
  now: DateTime;
  shifts: readonly Schema<'Shift'>[];
}

export function LaterShifts({ now, shifts }: Props): ReactElement {
  const navigation = useNavigation();
  const totalMinutes = shifts.reduce(
    (sum, shift) => sum + shift.contractedMinutes,
    0,
  );

  return (
    <>
      <SectionHeader
        detail={joinDetails(
          formatCount(shifts.length, 'shift'),
          formatDuration(totalMinutes),
        )}
        title={`Next ${SCHEDULE_DAY_COUNT} days`}
      />
      <ListCard>
        {shifts.map((shift) => {
          const { clientName, endsAt, id, location, startsAt } = shift;
          const isThisMonth = parseDateTime(
            startsAt,
            location.timezone,
          ).hasSame(now, 'month');
          return (
            <ListRow
              key={id}
              leading={
                <DateTile
                  caption={isThisMonth ? 'weekday' : 'month'}
                  date={startsAt}
                  timeZone={location.timezone}
                />
              }
              onPress={() =>
                navigation.navigate('ShiftDetail', { shiftId: id })
              }
              subtitle={joinDetails(
                formatTimeRange(startsAt, endsAt, location.timezone, {
                  compact: true,
                }),
                clientName && location.name,
              )}
              title={getShiftTitle(shift)}
              trailing={
                needsConfirmation(shift, now) && (
                  <StatusChip label="Confirm" tone="caution" />
                )
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
