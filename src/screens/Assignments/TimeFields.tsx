import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components';
import { addDays, combineDateAndTime, formatDuration, getToday } from '@/utils';

import {
  adjustEndDate,
  computeEndForStart,
  getDurationMinutes,
  type ScheduleValues,
} from './scheduleSchema';

const DEFAULT_START_TIME = '17:00';

interface Props {
  disabled?: boolean;
  /** The end follows a new start, as in a calendar app. */
  keepsDuration?: boolean;
  startLocked?: boolean;
  timeZone: string;
}

/** The start and the end of the surrounding form. */
export function TimeFields({
  disabled = false,
  keepsDuration = true,
  startLocked = false,
  timeZone,
}: Props): ReactElement {
  const { control, setValue } = useFormContext<ScheduleValues>();
  const [startsAt, endsAt] = useWatch({
    control,
    name: ['startsAt', 'endsAt'],
  });
  const times = { endsAt, startsAt };
  const durationMinutes = getDurationMinutes(times) ?? 0;
  const defaultStart = combineDateAndTime(
    addDays(getToday(timeZone), 1),
    DEFAULT_START_TIME,
    timeZone,
  );

  function setEnd(instant: string): void {
    setValue('endsAt', instant, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <DateTimeField
        control={control}
        defaultInstant={defaultStart}
        disabled={disabled || startLocked}
        label="Start"
        name="startsAt"
        onChange={(instant) =>
          setEnd(keepsDuration ? computeEndForStart(instant, times) : endsAt)
        }
        timeZone={timeZone}
      />
      <DateTimeField
        control={control}
        defaultInstant={computeEndForStart(defaultStart, times)}
        disabled={disabled}
        hint={
          durationMinutes > 0
            ? `Lasts ${formatDuration(durationMinutes)}`
            : undefined
        }
        label="End"
        name="endsAt"
        onChange={(instant) => setEnd(adjustEndDate(instant, times, timeZone))}
        timeZone={timeZone}
      />
    </>
  );
}
