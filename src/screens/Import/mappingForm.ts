import { z } from 'zod';

import type { ColumnMapping } from '@/hooks/imports';

/** The value of a field that has no column. */
export const NO_COLUMN = '';

const requiredColumn = z.string().min(1, 'Every booking needs this.');

export const mappingSchema = z
  .object({
    clientName: requiredColumn,
    crewNeeded: z.string(),
    endsAt: z.string(),
    endTime: z.string(),
    externalId: requiredColumn,
    locationName: requiredColumn,
    price: z.string(),
    startsAt: requiredColumn,
    startTime: z.string(),
    status: z.string(),
    updatedAt: z.string(),
  })
  .refine(
    ({ endsAt, endTime }) => endsAt !== NO_COLUMN || endTime !== NO_COLUMN,
    {
      error: 'Choose the column that says when a booking ends.',
      path: ['endTime'],
    },
  );

export type MappingValues = z.infer<typeof mappingSchema>;

/** The form has one price field, for a column in either unit. */
export function convertToValues(mapping: ColumnMapping): MappingValues {
  return {
    clientName: mapping.clientName ?? NO_COLUMN,
    crewNeeded: mapping.crewNeeded ?? NO_COLUMN,
    endsAt: mapping.endsAt ?? NO_COLUMN,
    endTime: mapping.endTime ?? NO_COLUMN,
    externalId: mapping.externalId ?? NO_COLUMN,
    locationName: mapping.locationName ?? NO_COLUMN,
    price: mapping.priceMinor ?? mapping.price ?? NO_COLUMN,
    startsAt: mapping.startsAt ?? NO_COLUMN,
    startTime: mapping.startTime ?? NO_COLUMN,
    status: mapping.status ?? NO_COLUMN,
    updatedAt: mapping.updatedAt ?? NO_COLUMN,
  };
}

export function convertToMapping({
  price,
  ...values
}: MappingValues): ColumnMapping {
  const priceField = /^price[\W_]*minor$/i.test(price) ? 'priceMinor' : 'price';
  const entries = Object.entries({ ...values, [priceField]: price });
  return Object.fromEntries(
    entries.filter(([, header]) => header !== NO_COLUMN),
  );
}
