import type { ReactElement } from 'react';

import { Row, StatTile } from '@/components';
import type { Schema } from '@/data';

type Shift = Schema<'Shift'>;

const TILES = [
  {
    label: 'On time',
    matches: (shift: Shift) =>
      shift.timeEntry?.flags.includes('late') === false,
    tone: 'positive',
  },
  {
    label: 'Late',
    matches: (shift: Shift) => shift.timeEntry?.flags.includes('late') === true,
    tone: 'caution',
  },
  {
    label: 'No-show',
    matches: (shift: Shift) => shift.status === 'no_show',
    tone: 'negative',
  },
  {
    label: 'To come',
    matches: (shift: Shift) => shift.status === 'scheduled',
    tone: 'accent',
  },
] as const;

export function AttendanceTiles({
  board,
}: {
  board: Schema<'Board'>;
}): ReactElement {
  const shifts = board.locations.flatMap((location) => location.shifts);

  return (
    <Row gap="sm" testID="attendance">
      {TILES.map(({ label, matches, tone }) => {
        const count = shifts.filter((shift) => matches(shift)).length;
        return (
          <StatTile
            key={label}
            label={label}
            tone={count > 0 ? tone : 'muted'}
            value={count}
          />
        );
      })}
    </Row>
  );
}
