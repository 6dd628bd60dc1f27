import { useNavigation } from '@react-navigation/native';
import type { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, DateTile, ListRow, Row } from '@/components';
import type { Schema } from '@/data';
import { needsConfirmation } from '@/hooks/shifts';
import { ConfirmShiftButton, getShiftTitle } from '@/screens/shared';
import {
  formatDate,
  formatTimeRange,
  joinDetails,
  parseDateTime,
} from '@/utils';

/** With less width than this for a shift's date and text, its button moves below. */
const MIN_ROW_WIDTH = 180;

interface Props {
  now: DateTime;
  shift: Schema<'Shift'>;
}

export function LaterShiftRow({ now, shift }: Props): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { clientName, endsAt, id, location, startsAt } = shift;
  const { timezone } = location;
  const title = getShiftTitle(shift);
  const isThisMonth = parseDateTime(startsAt, timezone).hasSame(now, 'month');
  const offersConfirmation = needsConfirmation(shift, now);

  // The button is beside the row, because a screen reader cannot reach one inside it.
  // Its key resets its pending state when the list recycles the cell.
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
          key={id}
          shiftId={id}
          variant="secondary"
        />
      )}
    </Row>
  );
}
