import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import { AppText, AvatarStack, IconTextRow, Row } from '@/components';
import type { Schema } from '@/data';
import { formatList, formatSchedule, getFirstName } from '@/utils';

import { formatVenue } from './shiftText';

interface Props {
  maxNoteLines?: number;
  shift: Schema<'Shift'>;
}

/** The rows of a card that say when, where and with whom a shift is. */
export function ShiftFacts({ maxNoteLines, shift }: Props): ReactElement {
  const { crewNotes, endsAt, location, startsAt, teammateNames } = shift;

  return (
    <>
      <IconTextRow
        icon={Calendar}
        text={formatSchedule(startsAt, endsAt, location.timezone)}
      />
      <IconTextRow icon={MapPin} text={formatVenue(location)} />
      {crewNotes ? (
        <IconTextRow
          icon={StickyNote}
          numberOfLines={maxNoteLines}
          text={crewNotes}
        />
      ) : null}
      {teammateNames.length > 0 && (
        <Row>
          <AvatarStack maxCount={3} names={teammateNames} />
          <AppText fill tone="muted">
            {`With ${formatList(teammateNames.map((name) => getFirstName(name)))}`}
          </AppText>
        </Row>
      )}
    </>
  );
}
