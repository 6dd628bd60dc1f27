import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  CardSkeleton,
  Column,
  Divider,
  IconTextRow,
  NoticeBanner,
  ProgressRing,
  QueryContent,
  StackScreen,
} from '@/components';
import {
  hasEntry,
  hasOpenEntry,
  useShift,
  type ShiftWithEntry,
} from '@/hooks/shifts';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import {
  CheckOutButton,
  EntryStats,
  formatVenue,
  getShiftTitle,
  ShiftStatusChip,
  ShiftTimer,
} from '@/screens/shared';
import { formatDuration, parseDateTime } from '@/utils';

import { WorkedSummary } from './WorkedSummary';

const RING_INTERVAL_MS = 30_000;

export function OnShiftScreen({
  navigation,
  route,
}: ScreenProps<'OnShift'>): ReactElement {
  const query = useShift(route.params.shiftId);
  const shift = query.data;
  const footer =
    shift &&
    (hasOpenEntry(shift) ? (
      <CheckOutButton shift={shift} />
    ) : (
      <Button label="Done" onPress={() => navigation.goBack()} />
    ));

  return (
    <StackScreen footer={footer} onRefresh={query.refetch} title="On shift">
      <QueryContent
        query={query}
        skeleton={
          <Column>
            <ProgressRing progress={0}>{null}</ProgressRing>
            <CardSkeleton count={1} />
          </Column>
        }
      >
        {(loaded) =>
          hasEntry(loaded) && hasOpenEntry(loaded) ? (
            <RunningShift shift={loaded} />
          ) : (
            <WorkedSummary shift={loaded} />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

function RunningShift({ shift }: { shift: ShiftWithEntry }): ReactElement {
  return (
    <Column gap="xl">
      <TimerRing shift={shift} />
      <Column>
        {shift.status === 'cancelled' && (
          <NoticeBanner
            message="This booking was cancelled. Check out, and you’ll be paid for the time you worked."
            tone="caution"
          />
        )}
        {shift.timeEntry.flags.includes('mock_location') && (
          <NoticeBanner
            message="Your phone reported a simulated location, so this check-in is flagged for review."
            tone="caution"
          />
        )}
        <Card>
          <AppText variant="section">{getShiftTitle(shift)}</AppText>
          <EntryStats shift={shift} />
          <Divider />
          <IconTextRow icon={MapPin} text={formatVenue(shift.location)} />
          {shift.crewNotes ? (
            <IconTextRow icon={StickyNote} text={shift.crewNotes} />
          ) : null}
        </Card>
        <AppText align="center" tone="muted" variant="caption">
          Your position is read only when you tap.
        </AppText>
      </Column>
    </Column>
  );
}

function TimerRing({ shift }: { shift: ShiftWithEntry }): ReactElement {
  const { checkInAt } = shift.timeEntry;
  const elapsedMinutes = useNow(RING_INTERVAL_MS)
    .diff(parseDateTime(checkInAt))
    .as('minutes');
  const progress = elapsedMinutes / shift.contractedMinutes;

  return (
    <ProgressRing
      progress={progress}
      tone={progress > 1 ? 'caution' : 'positive'}
    >
      <ShiftStatusChip shift={shift} />
      <ShiftTimer checkInAt={checkInAt} />
      <AppText tone="muted">{`of ${formatDuration(shift.contractedMinutes)}`}</AppText>
    </ProgressRing>
  );
}
