import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/assets/theme';
import {
  AppText,
  Column,
  DateTile,
  Row,
  ROW_HIT_SLOP,
  Touchable,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import {
  FlagChips,
  formatRowTimes,
  getEventTitle,
  RowStateChip,
} from '@/screens/shared';
import { formatDuration, formatMoney } from '@/utils';

/** Below this window width, a state chip moves under the event's name. */
const MIN_WIDTH_FOR_CHIP = 375;

export function HoursRow({
  row,
}: {
  row: Schema<'TimesheetRow'>;
}): ReactElement {
  const navigation = useNavigation();
  const membership = useMembership();
  const { actualMinutes, lastEdit, payMinor, shiftId } = row;
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_CHIP;
  const isStacked = useIsLargeText() || (isNarrow && actualMinutes === null);
  const result =
    actualMinutes === null || payMinor === null ? (
      <RowStateChip row={row} />
    ) : (
      <Column align={isStacked ? 'flex-start' : 'flex-end'} gap="none">
        <AppText tabular variant="bodyStrong">
          {formatMoney(payMinor, membership, { exact: true })}
        </AppText>
        <AppText tabular tone="muted" variant="caption">
          {formatDuration(actualMinutes)}
        </AppText>
      </Column>
    );

  return (
    <Touchable
      hitSlop={ROW_HIT_SLOP}
      onPress={() => navigation.navigate('TimesheetDetail', { shiftId })}
    >
      <Column gap="sm">
        <Row>
          <DateTile date={row.startsAt} timeZone={row.timezone} />
          <Column fill gap="none">
            <AppText numberOfLines={2} variant="bodyStrong">
              {getEventTitle(row)}
            </AppText>
            <AppText tone="muted" variant="caption">
              {formatRowTimes(row)}
            </AppText>
          </Column>
          {!isStacked && result}
        </Row>
        {isStacked && <Row>{result}</Row>}
        <FlagChips flags={row.flags} />
        {lastEdit && (
          <AppText numberOfLines={3} tone="muted" variant="caption">
            {`${lastEdit.actorName}: “${lastEdit.note}”`}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}
