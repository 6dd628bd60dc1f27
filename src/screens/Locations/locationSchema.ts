import { z } from 'zod';

import type { Schema } from '@/data';
import type { Coordinates } from '@/platform';
import { buildNameSchema } from '@/screens/shared';

import { formatCoordinates, isLink, parseCoordinates } from './coordinates';

type Location = Schema<'Location'>;

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 1000;
const DEFAULT_RADIUS_M = 100;
const MAX_ADDRESS_LENGTH = 300;

export const locationSchema = z.object({
  address: z
    .string()
    .trim()
    .max(MAX_ADDRESS_LENGTH, `Use at most ${MAX_ADDRESS_LENGTH} characters.`),
  /** Empty for a draft. */
  coordinates: z
    .string()
    .trim()
    .refine((text) => text === '' || parseCoordinates(text) !== null, {
      error: ({ input }) =>
        isLink(String(input))
          ? 'This link has no coordinates. In your map app, touch and hold the spot and copy the numbers.'
          : 'Enter a latitude and a longitude, such as 40.7128, -74.0060.',
    }),
  name: buildNameSchema('Enter the location’s name.'),
  radiusM: z.number().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  timezone: z.string(),
});

export type LocationValues = z.infer<typeof locationSchema>;

export function getPin({ lat, lng }: Location): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function buildLocationValues(
  location: Location | undefined,
  defaultTimeZone: string,
): LocationValues {
  const pin = location && getPin(location);
  return {
    address: location?.address ?? '',
    coordinates: pin ? formatCoordinates(pin) : '',
    name: location?.name ?? '',
    radiusM: location?.radiusM ?? DEFAULT_RADIUS_M,
    timezone: location?.timezone ?? defaultTimeZone,
  };
}
