import type { Coordinates } from '@/platform';

const EARTH_RADIUS_M = 6_371_008.8;
const MAX_ACCURACY_ALLOWANCE_M = 100;

/** A position with a larger accuracy radius proves nothing. */
export const MAX_ACCURACY_M = 200;

export interface Geofence extends Coordinates {
  radiusM: number;
}

export interface GeofenceEvaluation {
  /** From the pin to the position, in radians clockwise from north. */
  bearing: number;
  distanceM: number;
  outcome: 'inside' | 'outside' | 'too_imprecise';
}

/** The geofence test. The server runs the same one, against the same test vectors. */
export function evaluateGeofence(
  geofence: Geofence,
  position: Coordinates & { accuracy: number },
): GeofenceEvaluation {
  const distanceM = computeDistanceM(geofence, position);
  const bearing = computeBearing(geofence, position);
  if (position.accuracy > MAX_ACCURACY_M) {
    return { bearing, distanceM, outcome: 'too_imprecise' };
  }
  const allowanceM = Math.min(position.accuracy, MAX_ACCURACY_ALLOWANCE_M);
  const isInside = distanceM <= geofence.radiusM + allowanceM;
  return { bearing, distanceM, outcome: isInside ? 'inside' : 'outside' };
}

/** The haversine distance. */
function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function computeBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  return Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta),
  );
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
