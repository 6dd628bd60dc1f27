import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { ListCard, Stepper } from '@/components';
import { formatDuration } from '@/utils';

import { getDurationMinutes } from './scheduleSchema';
import {
  getContractedMinutes,
  MAX_SHIFT_DAY_COUNT,
  type ShiftValues,
} from './shiftSchema';

const STEP_MINUTES = 15;

interface Props {
  control: Control<ShiftValues>;
  disabled: boolean;
}

export function ContractedField({ control, disabled }: Props): ReactElement {
  const { field } = useController({ control, name: 'contractedOffsetMinutes' });
  const [startsAt, endsAt] = useWatch({
    control,
    name: ['startsAt', 'endsAt'],
  });
  const durationMinutes = getDurationMinutes({ endsAt, startsAt }) ?? 0;

  return (
    <ListCard>
      <Stepper
        disabled={disabled || durationMinutes <= 0}
        formatValue={formatDuration}
        hint="For timesheets"
        label="Contracted"
        max={MAX_SHIFT_DAY_COUNT * 24 * 60}
        min={0}
        onChange={(minutes) => field.onChange(minutes - durationMinutes)}
        step={STEP_MINUTES}
        value={getContractedMinutes({
          contractedOffsetMinutes: field.value,
          endsAt,
          startsAt,
        })}
      />
    </ListCard>
  );
}
