import { useState, type ReactElement, type ReactNode } from 'react';

import {
  ConfirmationSheet,
  DateTimeInput,
  FieldFrame,
  SegmentedControl,
} from '@/components';
import { getErrorMessage, getServerNow } from '@/data';
import {
  formatDuration,
  formatTime,
  getFirstName,
  getMinutesBetween,
  resolveTimeZone,
  splitInstant,
  toIsoInstant,
} from '@/utils';

import { resolveArrivalTime } from './arrivalTime';

const DELAYS_IN_MINUTES = [0, 15, 30, 60];
const DEFAULT_DELAY_MINUTES = 30;

interface Props {
  busy: boolean;
  /** A notice below the time. */
  children?: ReactNode;
  /** The arrival must be before it. */
  endsAt: string;
  error: Error | null;
  memberName: string;
  onClose: () => void;
  onConfirm: (startsAt: string) => void;
  timeZone: string;
}

/** Asks when a member who is assigned after the start will arrive. Shown while mounted. */
export function ArrivalSheet({
  busy,
  children,
  endsAt,
  error,
  memberName,
  onClose,
  onConfirm,
  timeZone,
}: Props): ReactElement {
  const [now] = useState(() => getServerNow().startOf('minute'));
  const isBeforeEnd = (instant: string): boolean =>
    getMinutesBetween(instant, endsAt) > 0;
  const presets = DELAYS_IN_MINUTES.map((minutes) => ({
    instant: toIsoInstant(now.plus({ minutes })),
    minutes,
  })).filter(({ instant }) => isBeforeEnd(instant));
  const [arrivesAt, setArrivesAt] = useState(
    presets.find(({ minutes }) => minutes === DEFAULT_DELAY_MINUTES)?.instant ??
      toIsoInstant(now),
  );
  const isValid = isBeforeEnd(arrivesAt);

  return (
    <ConfirmationSheet
      busy={busy}
      confirmLabel={`Assign from ${formatTime(arrivesAt, timeZone)}`}
      errorMessage={error && getErrorMessage(error)}
      message="The shift has started. Theirs starts when they arrive, so they aren’t marked late."
      onClose={onClose}
      onConfirm={() => isValid && onConfirm(arrivesAt)}
      title={`When will ${getFirstName(memberName)} arrive?`}
      visible
    >
      <SegmentedControl
        label="Arrives in"
        onChange={setArrivesAt}
        options={presets.map(({ instant, minutes }) => ({
          label: minutes === 0 ? 'Now' : formatDuration(minutes),
          value: instant,
        }))}
        value={arrivesAt}
      />
      <FieldFrame
        error={
          isValid
            ? undefined
            : `Pick a time before the end at ${formatTime(endsAt, timeZone)}.`
        }
        label="Arrival time"
      >
        <DateTimeInput
          invalid={!isValid}
          label="Arrival time"
          mode="time"
          onChange={(time) =>
            setArrivesAt(
              resolveArrivalTime(time, now.setZone(resolveTimeZone(timeZone))),
            )
          }
          value={splitInstant(arrivesAt, timeZone).time}
        />
      </FieldFrame>
      {children}
    </ConfirmationSheet>
  );
}
