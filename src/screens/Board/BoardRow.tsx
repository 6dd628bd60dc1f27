import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement } from 'react';

import type { Tone } from '@/assets/theme';
import {
  AppText,
  Avatar,
  Button,
  Column,
  EmptySeat,
  ListRow,
  Row,
} from '@/components';
import type { Schema } from '@/data';
import { useIsReadOnly } from '@/hooks/session';
import { isCheckOutForgotten } from '@/hooks/shifts';
import type { RootStackParamList } from '@/navigation/types';
import { CallButton, ShiftStatusChip, TimeProgressBar } from '@/screens/shared';
import {
  formatCount,
  formatDate,
  formatTime,
  formatTimeRange,
  getToday,
  joinDetails,
  splitInstant,
} from '@/utils';

import type { BoardItem } from './buildBoardItems';
import { PlacePinAction } from './PlacePinAction';

type ItemProps<Type> = Extract<BoardItem, { type: Type }>;

function BoardRowContent({ item }: { item: BoardItem }): ReactElement {
  switch (item.type) {
    case 'event': {
      return <EventHeader item={item} />;
    }
    case 'seats': {
      return <UnfilledSeatsRow item={item} />;
    }
    case 'shift': {
      return <ShiftRow item={item} />;
    }
  }
}

/** Compares by value, because a refetch rebuilds every item and changes few. */
export const BoardRow = memo(
  BoardRowContent,
  (previous, next) =>
    replaceEqualDeep(previous.item, next.item) === previous.item,
);

function EventHeader({
  item: { event, timeZone, venue },
}: {
  item: ItemProps<'event'>;
}): ReactElement {
  const { clientName, endsAt, startsAt } = event;
  const isToday = splitInstant(startsAt, timeZone).date === getToday(timeZone);

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column fill gap="none">
          {venue && (
            <AppText numberOfLines={2} role="heading" variant="heading">
              {venue.name}
            </AppText>
          )}
          <AppText
            tone={venue ? 'muted' : 'default'}
            variant={venue ? 'caption' : 'captionStrong'}
          >
            {joinDetails(
              clientName,
              !isToday && formatDate(startsAt, timeZone, 'short'),
              formatTimeRange(startsAt, endsAt, timeZone),
            )}
          </AppText>
        </Column>
        {venue?.hasPin === false && <PlacePinAction location={venue} />}
      </Row>
      <TimeProgressBar
        endsAt={endsAt}
        label="Event progress"
        startsAt={startsAt}
      />
    </Column>
  );
}

function UnfilledSeatsRow({
  item: { bookingId, seatCount },
}: {
  item: ItemProps<'seats'>;
}): ReactElement {
  return (
    <Column gap="sm">
      <ListRow
        leading={<EmptySeat tone="caution" />}
        subtitle={`${formatCount(seatCount, 'seat')} to fill`}
        title="Needs crew"
        tone="caution"
      />
      <Row>
        <FindCoverButton target={{ bookingId }} />
      </Row>
    </Column>
  );
}

function ShiftRow({
  item: { isOverdue, needsCover, shift },
}: {
  item: ItemProps<'shift'>;
}): ReactElement {
  const navigation = useNavigation();
  const { id, memberName, memberPhone } = shift;
  const { text, tone } = describeAttendance(shift, isOverdue);
  const offersCall = memberPhone !== null && (needsCover || isOverdue);

  return (
    <Column gap="sm" testID={`board-shift-${id}`}>
      <ListRow
        leading={<Avatar name={memberName} />}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: id })}
        subtitle={text}
        subtitleTone={tone}
        title={memberName}
        trailing={<ShiftStatusChip shift={shift} />}
      />
      {(needsCover || offersCall) && (
        <Row gap="sm">
          {offersCall ? (
            <CallButton
              accessibilityLabel={`Call ${memberName}`}
              fill
              label="Call"
              phone={memberPhone}
              size="compact"
            />
          ) : null}
          {needsCover && (
            <FindCoverButton
              accessibilityLabel={`Find cover for ${memberName}`}
              target={{ shiftId: id }}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

function FindCoverButton({
  accessibilityLabel,
  target,
}: {
  accessibilityLabel?: string;
  target: RootStackParamList['FindCover'];
}): ReactElement {
  const navigation = useNavigation();

  return (
    <Button
      accessibilityLabel={accessibilityLabel}
      disabled={useIsReadOnly()}
      fill
      icon={UserPlus}
      label="Find cover"
      onPress={() => navigation.navigate('FindCover', target)}
      size="compact"
    />
  );
}

function describeAttendance(
  shift: Schema<'Shift'>,
  isOverdue: boolean,
): {
  text: string;
  tone?: Tone;
} {
  const { confirmedAt, declineReason, location, startsAt, status, timeEntry } =
    shift;
  const { timezone } = location;

  if (timeEntry?.checkOutAt) {
    return {
      text: formatTimeRange(
        timeEntry.checkInAt,
        timeEntry.checkOutAt,
        timezone,
      ),
    };
  }
  if (timeEntry) {
    const text = `In at ${formatTime(timeEntry.checkInAt, timezone)}`;
    return isCheckOutForgotten(shift)
      ? { text: joinDetails(text, 'No check-out'), tone: 'caution' }
      : { text };
  }
  if (declineReason) {
    return { text: `“${declineReason}”` };
  }
  const startTime = formatTime(startsAt, timezone);
  if (status === 'no_show') {
    return { text: `Due at ${startTime}` };
  }
  if (isOverdue) {
    return { text: `Was due at ${startTime}`, tone: 'caution' };
  }
  return confirmedAt
    ? { text: `Starts at ${startTime}` }
    : { text: joinDetails(startTime, 'Not confirmed'), tone: 'caution' };
}
