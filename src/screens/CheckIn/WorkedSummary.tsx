import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';

import {
  AppText,
  Card,
  Column,
  Divider,
  EmptyState,
  IconTextRow,
  IconTile,
  ProgressRing,
} from '@/components';
import type { Schema } from '@/data';
import { hasEntry } from '@/hooks/shifts';
import { EntryStats, formatVenue, getShiftTitle } from '@/screens/shared';

import { Headline } from './Headline';

/** The result of a shift whose timer is not running. */
export function WorkedSummary({
  shift,
}: {
  shift: Schema<'Shift'>;
}): ReactElement {
  if (!hasEntry(shift)) {
    return (
      <EmptyState
        icon={TimerOff}
        message="Check in from Home when you’re on site."
        title="You haven’t checked in"
        tone="muted"
      />
    );
  }
  const { note } = shift.timeEntry;

  return (
    <Column gap="lg">
      <ProgressRing progress={1} size="medium">
        <IconTile icon={CheckCheck} size="large" tone="positive" />
      </ProgressRing>
      <Headline
        message="Your time is saved under Hours."
        title="You’re checked out"
      />
      <Card>
        <AppText variant="section">{getShiftTitle(shift)}</AppText>
        <EntryStats shift={shift} />
        <Divider />
        <IconTextRow icon={MapPin} text={formatVenue(shift.location)} />
        {note ? <IconTextRow icon={StickyNote} text={note} /> : null}
      </Card>
    </Column>
  );
}
