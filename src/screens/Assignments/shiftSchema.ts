import { z } from 'zod';

import { buildScheduleSchema, getDurationMinutes } from './scheduleSchema';

export const MAX_SHIFT_DAY_COUNT = 15;

export const shiftSchema = buildScheduleSchema(MAX_SHIFT_DAY_COUNT).safeExtend({
  /** The contracted minutes less the shift's length, so that they follow a change of its times. */
  contractedOffsetMinutes: z.number(),
  memberId: z.string().min(1, 'Choose who works it.'),
});

export type ShiftValues = z.infer<typeof shiftSchema>;

export function getContractedMinutes(
  values: Omit<ShiftValues, 'locationId' | 'memberId'>,
): number {
  return Math.max(
    0,
    (getDurationMinutes(values) ?? 0) + values.contractedOffsetMinutes,
  );
}
