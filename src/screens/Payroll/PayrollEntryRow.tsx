import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  AppText,
  Column,
  DateTile,
  Row,
  ROW_HIT_SLOP,
  StatusChip,
  Touchable,
} from '@/components';
import type { Schema } from '@/data';
import { useMembership } from '@/hooks/session';
import { formatEntryTimes, getEventTitle } from '@/screens/shared';
import {
  formatDate,
  formatDuration,
  formatHourlyRate,
  formatMoney,
  joinDetails,
  MISSING_VALUE,
  splitInstant,
} from '@/utils';

/** With less width than this for the event's name, the pay moves below it. */
const MIN_TITLE_WIDTH = 120;

type PayrollEntry = Schema<'PayrollEntry'>;

type Props = { entry: PayrollEntry; onPress: () => void };

export function PayrollEntryRow({ entry, onPress }: Props): ReactElement {
  const membership = useMembership();
  const { fontScale } = useWindowDimensions();
  const { actualMinutes, checkInAt, hourlyRateMinor, payMinor, timezone } =
    entry;
  const isDeferred =
    splitInstant(checkInAt, membership.timezone).date < entry.accountingDate;

  return (
    <Touchable hitSlop={ROW_HIT_SLOP} onPress={onPress}>
      <Row align="flex-start">
        <DateTile date={checkInAt} timeZone={timezone} />
        <Column fill gap="xs">
          <Row align="flex-start" gap="xs" wrap>
            <AppText
              numberOfLines={2}
              style={{ flexBasis: MIN_TITLE_WIDTH * fontScale, flexGrow: 1 }}
              variant="bodyStrong"
            >
              {getEventTitle(entry)}
            </AppText>
            <AppText tabular variant="bodyStrong">
              {payMinor === null
                ? MISSING_VALUE
                : formatMoney(payMinor, membership, { exact: true })}
            </AppText>
          </Row>
          <AppText tone="muted" variant="caption">
            {formatEntryTimes(entry, timezone)}
          </AppText>
          <Row gap="xs" justify="space-between" wrap>
            <AppText
              tone={hourlyRateMinor === 0 ? 'caution' : 'muted'}
              variant="caption"
            >
              {joinDetails(
                actualMinutes !== null && formatDuration(actualMinutes),
                hourlyRateMinor === 0
                  ? 'No rate'
                  : formatHourlyRate(hourlyRateMinor, membership),
              )}
            </AppText>
            <EntryStatusChip entry={entry} />
          </Row>
          {isDeferred && (
            <AppText tone="muted" variant="caption">
              Counted on{' '}
              {formatDate(entry.accountingDate, undefined, 'monthDay')}, because
              its own period was locked.
            </AppText>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

function EntryStatusChip({ entry }: { entry: PayrollEntry }): ReactElement {
  if (entry.checkOutAt === null) {
    return (
      <StatusChip icon={TimerOff} label="Not checked out" tone="negative" />
    );
  }
  return entry.approved ? (
    <StatusChip icon={Check} label="Approved" tone="positive" />
  ) : (
    <StatusChip icon={Hourglass} label="Not approved" tone="muted" />
  );
}
