import type { Region } from 'react-native-maps';

import type { Coordinates } from '../types';

const METERS_PER_DEGREE = 111_195;
/** The visible span, in radii, which leaves a margin around the circle. */
const SPAN_IN_RADII = 3.2;

export const WORLD_REGION: Region = {
  latitude: 30,
  latitudeDelta: 100,
  longitude: -40,
  longitudeDelta: 100,
};

export function getRegionAround(
  { lat, lng }: Coordinates,
  radiusM: number,
): Region {
  const latitudeDelta = (radiusM * SPAN_IN_RADII) / METERS_PER_DEGREE;
  return {
    latitude: lat,
    latitudeDelta,
    longitude: lng,
    longitudeDelta: Math.min(
      180,
      latitudeDelta / Math.cos((lat * Math.PI) / 180),
    ),
  };
}
