import type { Coordinates } from '@/platform';

export const METERS_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

export function moveNorth(
  { lat, lng }: Coordinates,
  meters: number,
): Coordinates {
  return { lat: lat + meters / METERS_PER_DEGREE, lng };
}
