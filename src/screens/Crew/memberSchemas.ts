import { z } from 'zod';

import { buildMoneySchema } from '@/utils';

const MAX_HOURLY_RATE_MINOR = 1_000_000_000;

export const accessSchema = z
  .object({
    locationIds: z.array(z.string()).nullable(),
    role: z.enum(['crew', 'lead', 'owner']),
  })
  .refine(
    ({ locationIds, role }) => role !== 'lead' || locationIds?.length !== 0,
    'Choose at least one location.',
  );

/** A role, and a lead's locations. Null is all locations, including new ones. */
export type Access = z.infer<typeof accessSchema>;

export function buildRateSchema(
  currencyDigits: number,
): z.ZodType<number, string> {
  return buildMoneySchema(currencyDigits).refine(
    (rateMinor) => rateMinor <= MAX_HOURLY_RATE_MINOR,
    'That rate is too high.',
  );
}
