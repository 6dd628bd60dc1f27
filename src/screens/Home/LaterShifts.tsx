import { useNavigation } from '@react-navigation/native';
import type { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Button,
  Column,
  DateTile,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { needsConfirmation } from '@/hooks/shifts';
import { ConfirmShiftButton, getShiftTitle } from '@/screens/shared';
import {
  addDays,
  formatCount,
  formatDate,
  formatDuration,
  formatTimeRange,
  getToday,
  joinDetails,
  parseDateTime,
  splitInstant,
} from '@/utils';

const LISTED_DAY_COUNT = 30;
/** With less width than this for a shift's date and text, its button moves below. */
const MIN_ROW_WIDTH = 180;

type Shift = Schema<'Shift'>;

interface Props {
  now: DateTime;
  shifts: readonly Shift[];
}

/** The shifts of the next 30 days, and on request those after them. */
export function LaterShifts({ now, shifts }: Props): ReactElement {
  const { timezone } = useMembership();
  const [isExpanded, setIsExpanded] = useState(false);
  const lastDate = addDays(getToday(timezone), LISTED_DAY_COUNT);
  const listedShifts = shifts.filter(
    ({ startsAt }) => splitInstant(startsAt, timezone).date <= lastDate,
  );
  const remainingShifts = shifts.slice(listedShifts.length);

  return (
    <>
      {listedShifts.length > 0 && (
        <ShiftSection
          now={now}
          shifts={listedShifts}
          title={`Next ${LISTED_DAY_COUNT} days`}
        />
      )}
      {remainingShifts.length > 0 &&
        (isExpanded ? (
          <ShiftSection now={now} shifts={remainingShifts} title="Later" />
        ) : (
          <Button
            label={`Show ${formatCount(remainingShifts.length, 'later shift')}`}
            onPress={() => setIsExpanded(true)}
            variant="link"
          />
        ))}
    </>
  );
}

function ShiftSection({
  now,
  shifts,
  title,
}: Props & { title: string }): ReactElement {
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
        title={title}
      />
      <ListCard>
        {shifts.map((shift) => (
          <ShiftRow key={shift.id} now={now} shift={shift} />
        ))}
      </ListCard>
    </>
  );
}

function ShiftRow({
  now,
  shift,
}: {
  now: DateTime;
  shift: Shift;
}): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { clientName, endsAt, id, location, startsAt } = shift;
  const { timezone } = location;
  const title = getShiftTitle(shift);
  const isThisMonth = parseDateTime(startsAt, timezone).hasSame(now, 'month');
  const offersConfirmation = needsConfirmation(shift, now);

  // The button is beside the row, because a screen reader cannot reach one inside it.
  return (
    <Row gap="sm" justify="flex-end" wrap>
      <Column
        style={{
          flexBasis: MIN_ROW_WIDTH * fontScale,
          flexGrow: 1,
          flexShrink: 1,
        }}
      >
        <ListRow
          control={offersConfirmation ? false : undefined}
          leading={
            <DateTile
              caption={isThisMonth ? 'weekday' : 'month'}
              date={startsAt}
              timeZone={timezone}
            />
          }
          onPress={() => navigation.navigate('ShiftDetail', { shiftId: id })}
          subtitle={joinDetails(
            formatTimeRange(startsAt, endsAt, timezone, { compact: true }),
            clientName && location.name,
          )}
          title={title}
        />
      </Column>
      {offersConfirmation && (
        <ConfirmShiftButton
          accessibilityLabel={`Confirm ${title} on ${formatDate(startsAt, timezone, 'monthDay')}`}
          shiftId={id}
          variant="secondary"
        />
      )}
    </Row>
  );
}
